import { useEffect, useEffectEvent } from "react";

import { sendToRenderer } from "@/chart/bridge";
import type { OverlayOptions, OverlayShape, ShapeReference } from "@/chart/messages";
import type { Position } from "@/geo/position";

/** The drawing order of the overlays. */
export const Z_INDEX = {
  weather: 10,
  track: 20,
  anchor: 30,
  route: 40,
  waypoints: 50,
  traffic: 60,
  discover: 70,
  boat: 80,
  tool: 90,
  selection: 100,
};

export type ShapeHandlers = {
  onTap?(shapeId: string): void;
  onDrag?(shapeId: string, position: Position, phase: "move" | "end"): void;
};

type Overlay = { options: OverlayOptions; shapes: Map<string, OverlayShape> };

const overlays = new Map<string, Overlay>();
const handlersByOverlayId = new Map<string, ShapeHandlers>();

/** Sends a change to the renderer, and keeps the result so that a reloaded page can be restored. */
export function patchOverlay(
  overlayId: string,
  options: OverlayOptions,
  upserts: readonly OverlayShape[],
  removedIds: readonly string[] = [],
): void {
  const shapes = overlays.get(overlayId)?.shapes ?? new Map<string, OverlayShape>();
  overlays.set(overlayId, { options, shapes });
  const existingRemovedIds = removedIds.filter((id) => shapes.delete(id));
  for (const shape of upserts) shapes.set(shape.id, shape);
  if (upserts.length === 0 && existingRemovedIds.length === 0) return;
  sendToRenderer({ type: "patchOverlay", overlayId, options, upserts, removedIds: existingRemovedIds });
}

/** Makes `shapes` the overlay's content, sending only those that differ. A shape with the same identity is not compared. */
function setOverlay(overlayId: string, options: OverlayOptions, shapes: readonly OverlayShape[]): void {
  const previousShapes = overlays.get(overlayId)?.shapes ?? new Map<string, OverlayShape>();
  const ids = new Set(shapes.map((shape) => shape.id));
  const changedShapes = shapes.filter((shape) => {
    const previous = previousShapes.get(shape.id);
    return previous !== shape && JSON.stringify(previous) !== JSON.stringify(shape);
  });
  patchOverlay(
    overlayId,
    options,
    changedShapes,
    [...previousShapes.keys()].filter((id) => !ids.has(id)),
  );
}

export function removeOverlay(overlayId: string): void {
  if (overlays.delete(overlayId)) sendToRenderer({ type: "removeOverlay", overlayId });
}

export function resendOverlays(): void {
  for (const [overlayId, { options, shapes }] of overlays) {
    sendToRenderer({ type: "patchOverlay", overlayId, options, upserts: [...shapes.values()], removedIds: [] });
  }
}

export function getShape({ overlayId, shapeId }: ShapeReference): OverlayShape | undefined {
  return overlays.get(overlayId)?.shapes.get(shapeId);
}

export function getShapeHandlers(overlayId: string): ShapeHandlers | undefined {
  return handlersByOverlayId.get(overlayId);
}

export function useShapeHandlers(overlayId: string, { onTap, onDrag }: ShapeHandlers): void {
  const handleTap = useEffectEvent((shapeId: string) => onTap?.(shapeId));
  const handleDrag = useEffectEvent<NonNullable<ShapeHandlers["onDrag"]>>((...drag) => onDrag?.(...drag));
  useEffect(() => {
    handlersByOverlayId.set(overlayId, {
      onTap: (shapeId) => handleTap(shapeId),
      onDrag: (...drag) => handleDrag(...drag),
    });
    return () => void handlersByOverlayId.delete(overlayId);
  }, [overlayId]);
}

/** Draws `shapes` on the chart while the component is mounted. */
export function useChartOverlay(
  overlayId: string,
  shapes: readonly OverlayShape[],
  { zIndex, isClustered, ...handlers }: Omit<OverlayOptions, "isTappable"> & ShapeHandlers,
): void {
  const isTappable = handlers.onTap !== undefined;
  useShapeHandlers(overlayId, handlers);
  useEffect(
    () => setOverlay(overlayId, { zIndex, isClustered, isTappable }, shapes),
    [overlayId, zIndex, isClustered, isTappable, shapes],
  );
  useEffect(() => () => removeOverlay(overlayId), [overlayId]);
}
