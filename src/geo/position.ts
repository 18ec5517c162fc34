/** A WGS 84 position in degrees. */
export type Position = { lat: number; lon: number };

/** West, south, east, north in degrees. West exceeds east when the box crosses longitude 180. */
export type Bounds = readonly [west: number, south: number, east: number, north: number];

/** Returns the equivalent of `lon` in [-180, 180). */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** Returns the equivalent of `lon` within 180 degrees of `referenceLon`, so that a line takes the short way. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** Returns the box from `west` to `east`, which may lie beyond longitude 180, as Bounds. */
export function wrapBounds(west: number, south: number, east: number, north: number): Bounds {
  return east - west >= 360 ? [-180, south, 180, north] : [wrapLongitude(west), south, wrapLongitude(east), north];
}

/** Returns the east edge, above 180 where the box crosses longitude 180. */
export function unwrapEast([west, , east]: Bounds): number {
  return east < west ? east + 360 : east;
}

export function getLonSpanDeg(bounds: Bounds): number {
  return unwrapEast(bounds) - bounds[0];
}

/** Returns the box around the path through `positions`, which must not be empty. */
export function getBounds(positions: readonly Position[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  let lon = positions[0]?.lon ?? 0;
  for (const position of positions) {
    lon = unwrapLongitude(position.lon, lon);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, position.lat);
    north = Math.max(north, position.lat);
  }
  return wrapBounds(west, south, east, north);
}

export function containsPosition([west, south, east, north]: Bounds, { lat, lon }: Position): boolean {
  const containsLon = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return containsLon && lat >= south && lat <= north;
}
