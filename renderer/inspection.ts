import type { ChartInspection } from "@/chart/messages";
import type { MapLibreMap, Point } from "maplibre-gl";
import { unprojectPoint } from "./coordinates";
import type { Relief } from "./relief";

export async function inspectChart(map: MapLibreMap, relief: Relief, point: Point): Promise<ChartInspection> {
  const position = unprojectPoint(map, point);
  const interpolatedDepthM = await relief.getInterpolatedDepthM(position);
  return {
    position,
    object: null,
    surface: "uncharted",
    depthRangeM: null,
    nearestSoundingM: null,
    interpolatedDepthM,
  };
}
