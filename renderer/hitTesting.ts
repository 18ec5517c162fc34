import { wrapLongitude, type Position } from "@/geo/position";
import type { MapGeoJSONFeature, MapLibreMap, Point } from "maplibre-gl";
import { getBoxAround, projectPosition } from "./coordinates";

export type PointHit = { feature: MapGeoJSONFeature; position: Position; distancePt: number };

export function queryFeaturesNear(
  map: MapLibreMap,
  layerIds: string[],
  point: Point,
  radiusPt: number,
): MapGeoJSONFeature[] {
  return map.queryRenderedFeatures(getBoxAround(point, radiusPt), { layers: layerIds });
}

/** Returns the drawn point features within `radiusPt` of `point`, nearest first. */
export function findPointsNear(map: MapLibreMap, layerIds: string[], point: Point, radiusPt: number): PointHit[] {
  const hits: PointHit[] = [];
  for (const feature of queryFeaturesNear(map, layerIds, point, radiusPt)) {
    if (feature.geometry.type !== "Point") continue;
    const [lon = 0, lat = 0] = feature.geometry.coordinates;
    const position = { lat, lon: wrapLongitude(lon) };
    const distancePt = projectPosition(map, position).dist(point);
    if (distancePt <= radiusPt) hits.push({ feature, position, distancePt });
  }
  return hits.sort((a, b) => a.distancePt - b.distancePt);
}
