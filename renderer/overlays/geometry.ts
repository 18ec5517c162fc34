import { toDegrees, toRadians } from "@/geo/angles";
import { EARTH_RADIUS_M } from "@/geo/distance";
import { unwrapLongitude, type Position } from "@/geo/position";

const CIRCLE_SEGMENT_COUNT = 96;

/** Returns GeoJSON coordinates whose longitudes continue past 180, so that each leg takes the short way. */
export function unwrapPath(positions: readonly Position[]): number[][] {
  let previousLon = positions[0]?.lon ?? 0;
  return positions.map(({ lat, lon }) => {
    previousLon = unwrapLongitude(lon, previousLon);
    return [previousLon, lat];
  });
}

/** Returns the closed ring of points that are `radiusM` from `center` on the sphere. */
export function createCircleRing(center: Position, radiusM: number): number[][] {
  const { sin, cos, asin, atan2 } = Math;
  const centerLat = toRadians(center.lat);
  const arc = radiusM / EARTH_RADIUS_M;
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const bearing = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    const lat = asin(sin(centerLat) * cos(arc) + cos(centerLat) * sin(arc) * cos(bearing));
    const lonOffset = atan2(sin(bearing) * sin(arc) * cos(centerLat), cos(arc) - sin(centerLat) * sin(lat));
    return [center.lon + toDegrees(lonOffset), toDegrees(lat)];
  });
}
