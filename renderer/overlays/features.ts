import type { OverlayShape } from "@/chart/messages";
import type { Feature, Geometry } from "geojson";
import { toLngLat, unwrapBounds } from "../coordinates";
import { PIN_RADII_PT, type OverlaySymbol } from "../images/overlaySymbols";
import { resolveColor } from "../style/colors";
import { createCircleRing, unwrapPath } from "./geometry";

export type GridShape = Extract<OverlayShape, { kind: "grid" }>;
export type PathShape = Extract<OverlayShape, { kind: "line" | "circle" | "box" }>;
export type PointShape = Exclude<OverlayShape, GridShape | PathShape>;

const DEFAULT_LINE_WIDTH_PT = 4;
const OUTLINE_WIDTH_PT = 2;

export function isPointShape(shape: OverlayShape): shape is PointShape {
  return "position" in shape;
}

export function isPathShape(shape: OverlayShape): shape is PathShape {
  return shape.kind !== "grid" && !isPointShape(shape);
}

/** Each feature carries the colour of both themes, so that a theme change leaves the source untouched. */
function createFeature(shape: OverlayShape, geometry: Geometry, properties: object): Feature {
  const colors = { dayColor: resolveColor(shape.color, "day"), nightColor: resolveColor(shape.color, "night") };
  return { type: "Feature", geometry, properties: { shapeId: shape.id, kind: shape.kind, ...colors, ...properties } };
}

function getSymbol(shape: PointShape): OverlaySymbol {
  const { color } = shape;
  switch (shape.kind) {
    case "pin":
      return { kind: "pin", color, size: shape.size ?? "normal", icon: shape.icon, text: shape.text };
    case "dot":
      return { kind: "dot", color, isHollow: shape.isHollow ?? false };
    case "label":
      return { kind: "pill", color };
    case "arrow":
    case "ring":
      return { kind: shape.kind, color };
    default:
      return { kind: shape.kind, color, hasHeading: shape.headingDeg !== undefined };
  }
}

export function createPointFeature(shape: PointShape): Feature {
  const properties: Record<string, string | number> = { symbol: JSON.stringify(getSymbol(shape)) };
  if (shape.kind === "label") properties.text = shape.text;
  if (shape.kind === "pin") properties.radiusPt = PIN_RADII_PT[shape.size ?? "normal"];
  if ("label" in shape && shape.label) properties.label = shape.label;
  if ("headingDeg" in shape && shape.headingDeg !== undefined) properties.headingDeg = shape.headingDeg;
  if ("opacity" in shape && shape.opacity !== undefined) properties.opacity = shape.opacity;
  return createFeature(shape, { type: "Point", coordinates: toLngLat(shape.position) }, properties);
}

export function createPathFeature(shape: PathShape): Feature {
  if (shape.kind === "line") {
    const { widthPt = DEFAULT_LINE_WIDTH_PT, isDashed = false, opacity = 1 } = shape;
    return createFeature(
      shape,
      { type: "LineString", coordinates: unwrapPath(shape.positions) },
      { widthPt, isDashed, opacity },
    );
  }
  const isDashed = shape.kind === "circle" && shape.isDashed === true;
  const ring = shape.kind === "circle" ? createCircleRing(shape.center, shape.radiusM) : createBoxRing(shape);
  return createFeature(
    shape,
    { type: "Polygon", coordinates: [ring] },
    { widthPt: OUTLINE_WIDTH_PT, isDashed, opacity: 1 },
  );
}

function createBoxRing({ bounds }: Extract<PathShape, { kind: "box" }>): number[][] {
  const [west, south, east, north] = unwrapBounds(bounds);
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}
