import type { ChartAppearance } from "@/chart/messages";
import type { LayerSpecification } from "maplibre-gl";
import { ANCHORS, createAnchorLayer } from "./anchors";
import { createLandLayers, createOverviewLayers, createWaterLayers } from "./areaLayers";
import {
  createAnnotationLayers,
  createMarkLayers,
  createNameLayers,
  createPoiLayers,
  createSoundingLayers,
} from "./symbolLayers";

/** Returns the chart's layers from bottom to top. Every appearance gives the same ids in the same order. */
export function createChartLayers(appearance: ChartAppearance): LayerSpecification[] {
  return [
    ...createOverviewLayers(appearance),
    ...createWaterLayers(appearance),
    ...createLandLayers(appearance),
    createAnchorLayer(ANCHORS.rasters),
    createAnchorLayer(ANCHORS.waterLabels),
    ...createSoundingLayers(appearance),
    ...createNameLayers(appearance),
    ...createAnnotationLayers(appearance),
    ...createPoiLayers(appearance),
    createAnchorLayer(ANCHORS.overlayLabels),
    ...createMarkLayers(appearance),
  ];
}
