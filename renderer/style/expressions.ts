import type { ChartAppearance } from "@/chart/messages";
import { MAX_DECIMAL_DEPTH_M, METERS_PER_DEPTH_UNIT } from "@/geo/units";
import type { ExpressionSpecification } from "maplibre-gl";
import { BASE_SOURCE_ID } from "../tiles/baseSource";

/** Keeps a value such as 2.3 m, which a float stores slightly low, from rounding down a whole step. */
const ROUNDING_TOLERANCE = 1e-3;

export const IS_POINT: ExpressionSpecification = ["==", ["geometry-type"], "Point"];
export const IS_LINE: ExpressionSpecification = ["==", ["geometry-type"], "LineString"];
export const IS_POLYGON: ExpressionSpecification = ["==", ["geometry-type"], "Polygon"];
export const IS_DANGEROUS: ExpressionSpecification = ["to-boolean", ["get", "isDangerous"]];

/** Returns the fields that bind the style layer `id` to a layer of the base tiles. */
export function bindLayer(id: string, sourceLayer = id) {
  return { id, source: BASE_SOURCE_ID, "source-layer": sourceLayer };
}

export function matchKind(...kinds: string[]): ExpressionSpecification {
  return ["in", ["get", "kind"], ["literal", kinds]];
}

/** `stops` alternate zoom and value. */
export function interpolateByZoom(...stops: (number | string | ExpressionSpecification)[]): ExpressionSpecification {
  return ["interpolate", ["linear"], ["zoom"], ...stops] as ExpressionSpecification;
}

/** Formats the `property`, in metres, in `unit`. Depths and clearances round down, to the safe side. */
export function formatRoundedDown(property: string, unit: ChartAppearance["depthUnit"]): ExpressionSpecification {
  const valueM: ExpressionSpecification = ["get", property];
  const countSteps = (stepM: number): ExpressionSpecification => [
    "floor",
    ["+", ["/", valueM, stepM], ROUNDING_TOLERANCE],
  ];
  if (unit === "ft") return ["to-string", countSteps(METERS_PER_DEPTH_UNIT.ft)];
  return ["to-string", ["case", ["<", valueM, MAX_DECIMAL_DEPTH_M], ["/", countSteps(0.1), 10], countSteps(1)]];
}
