import type { TrailPoint } from "@/anchor/trail";
import type { AnchorCircle } from "@/anchor/watch";
import type { OverlayShape, ShapeColor } from "@/chart/messages";
import type { Position } from "@/geo/position";

export function createCircleShapes(
  { lat, lon, radiusM }: AnchorCircle,
  boat: Position | null,
  options: { color: ShapeColor; isDraggable?: boolean },
): OverlayShape[] {
  const center = { lat, lon };
  const { color, isDraggable } = options;
  const shapes: OverlayShape[] = [
    { id: "circle", kind: "circle", color, center, radiusM, isDashed: true },
    { id: "anchor", kind: "pin", color, position: center, icon: "anchor", isDraggable },
  ];
  if (boat)
    shapes.push({
      id: "rode",
      kind: "line",
      color,
      positions: [center, { lat: boat.lat, lon: boat.lon }],
      widthPt: 1.5,
    });
  return shapes;
}

export function createTrailShapes(trail: readonly TrailPoint[]): OverlayShape[] {
  if (trail.length < 2) return [];
  const positions = trail.map(({ lat, lon }) => ({ lat, lon }));
  return [{ id: "trail", kind: "line", color: "track", positions, widthPt: 2, opacity: 0.55 }];
}
