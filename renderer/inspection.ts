import type { ChartInspection, ChartObject } from "@/chart/messages";
import type { Position } from "@/geo/position";
import { LngLat, type MapGeoJSONFeature, type MapLibreMap, type Point } from "maplibre-gl";
import { unprojectPoint } from "./coordinates";
import { findPointsNear, queryFeaturesNear } from "./hitTesting";
import type { Relief } from "./relief";
import { BASE_SOURCE_ID } from "./tiles/baseSource";

type DepthRange = ChartInspection["depthRangeM"];

const SYMBOL_LAYER_IDS = ["pois", "aids", "hazards", "drying_rocks", "deep_hazards", "bridge_labels"];
const SYMBOL_HIT_RADIUS_PT = 22;
const BRIDGE_LAYER_IDS = ["bridge_areas", "bridge_lines", "overhead_lines"];
const BRIDGE_HIT_RADIUS_PT = 10;
const MAX_SOUNDING_DISTANCE_M = 100;

function findFeatureAt(map: MapLibreMap, point: Point, ...layers: string[]): MapGeoJSONFeature | undefined {
  return map.queryRenderedFeatures(point, { layers })[0];
}

function findObject(map: MapLibreMap, point: Point, position: Position): ChartObject | null {
  const [symbol] = findPointsNear(map, SYMBOL_LAYER_IDS, point, SYMBOL_HIT_RADIUS_PT);
  const feature =
    symbol?.feature ??
    queryFeaturesNear(map, BRIDGE_LAYER_IDS, point, BRIDGE_HIT_RADIUS_PT)[0] ??
    findFeatureAt(map, point, "hazard_areas");
  if (!feature) return null;
  const { sourceLayer, properties } = feature;
  // A POI carries its exact position; tile geometry is rounded.
  const objectPosition = sourceLayer === "pois" ? { lat: properties.lat, lon: properties.lon } : symbol?.position;
  const layer = sourceLayer === "hazard_areas" ? "hazards" : (sourceLayer ?? "");
  return { layer, position: objectPosition ?? position, properties: { ...properties } };
}

function findDepthRange(map: MapLibreMap, point: Point): DepthRange {
  const { minM, maxM } = findFeatureAt(map, point, "depth_areas")?.properties ?? {};
  return typeof minM === "number" ? [minM, maxM ?? null] : null;
}

/** A sounding outside `range` lies across a contour, and says nothing about `position`. */
function findNearestSoundingM(map: MapLibreMap, position: Position, range: DepthRange): number | null {
  if (!range) return null;
  const origin = new LngLat(position.lon, position.lat);
  let nearest = { depthM: null, distanceM: MAX_SOUNDING_DISTANCE_M };
  for (const { geometry, properties } of map.querySourceFeatures(BASE_SOURCE_ID, { sourceLayer: "soundings" })) {
    const { depthM } = properties;
    if (geometry.type !== "Point" || depthM < range[0] || depthM > (range[1] ?? Infinity)) continue;
    const [lon = 0, lat = 0] = geometry.coordinates;
    const distanceM = origin.distanceTo(new LngLat(lon, lat));
    if (distanceM < nearest.distanceM) nearest = { depthM, distanceM };
  }
  return nearest.depthM;
}

function findSurface(map: MapLibreMap, point: Point): ChartInspection["surface"] {
  if (findFeatureAt(map, point, "land")) return "land";
  return findFeatureAt(map, point, "coverage") ? "water" : "uncharted";
}

/** Describes what the drawn chart holds at `point`. */
export async function inspectChart(map: MapLibreMap, relief: Relief, point: Point): Promise<ChartInspection> {
  const position = unprojectPoint(map, point);
  const object = findObject(map, point, position);
  const surface = findSurface(map, point);
  const depthRangeM = surface === "water" ? findDepthRange(map, point) : null;
  const nearestSoundingM = findNearestSoundingM(map, position, depthRangeM);
  const interpolatedDepthM = surface === "water" ? await relief.getInterpolatedDepthM(position) : null;
  return { position, object, surface, depthRangeM, nearestSoundingM, interpolatedDepthM };
}
