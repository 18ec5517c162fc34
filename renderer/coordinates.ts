import { type Bounds, type Position, unwrapEast, wrapLongitude } from "@/geo/position";
import { Point, type MapLibreMap } from "maplibre-gl";

export const MAX_MERCATOR_LATITUDE = 85.05;

export function toLngLat({ lat, lon }: Position): [number, number] {
  return [lon, lat];
}

/** Returns `bounds` with east above 180 where the box crosses longitude 180. */
export function unwrapBounds(bounds: Bounds): [number, number, number, number] {
  const [west, south, , north] = bounds;
  return [west, south, unwrapEast(bounds), north];
}

export function unprojectPoint(map: MapLibreMap, point: Point): Position {
  const { lat, lng } = map.unproject(point);
  return { lat, lon: wrapLongitude(lng) };
}

/** Returns the page point of the copy of `position` that is nearest to the map's centre. */
export function projectPosition(map: MapLibreMap, { lat, lon }: Position): Point {
  const centerLon = map.getCenter().lng;
  return map.project([centerLon + wrapLongitude(lon - centerLon), lat]);
}

export function getBoxAround(point: Point, radiusPt: number): [Point, Point] {
  const offset = new Point(radiusPt, radiusPt);
  return [point.sub(offset), point.add(offset)];
}
