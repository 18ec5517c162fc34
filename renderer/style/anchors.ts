import type { LayerSpecification } from "maplibre-gl";

/** Invisible layers, from bottom to top, for use as the `beforeId` of `addLayer`. */
export const ANCHORS = {
  /** Above the depth areas; below drying areas and land. */
  waterFills: "anchor-water-fills",
  /** Above the chart's contours; below land and the safety contour. */
  waterLines: "anchor-water-lines",
  /** Above every fill and line of the chart; below its text and symbols. */
  rasters: "anchor-rasters",
  /** Text that gives way to soundings and names. */
  waterLabels: "anchor-water-labels",
  /** Text that wins over soundings and names, and gives way to hazards and aids to navigation. */
  overlayLabels: "anchor-overlay-labels",
} as const;

export function createAnchorLayer(id: (typeof ANCHORS)[keyof typeof ANCHORS]): LayerSpecification {
  return { id, type: "background", layout: { visibility: "none" } };
}
