import { computeDestinationPoint, getDistance, getGreatCircleBearing } from "geolib";

import { getLonScale } from "@/geo/angles";
import { type Position, wrapLongitude } from "@/geo/position";

export const EARTH_RADIUS_M = 6_371_000;
/** Of latitude, and of longitude at the equator. */
export const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;
export const METERS_PER_NAUTICAL_MILE = 1852;
export const METERS_PER_SECOND_PER_KNOT = 0.5144;

const GEOLIB_EARTH_RADIUS_M = 6_378_137;
const GEOLIB_ACCURACY_M = 1e-6;

/** Haversine distance on a sphere of EARTH_RADIUS_M. */
export function getDistanceM(from: Position, to: Position): number {
  return getDistance(from, to, GEOLIB_ACCURACY_M) * (EARTH_RADIUS_M / GEOLIB_EARTH_RADIUS_M);
}

/** Initial great-circle bearing in degrees true, in [0, 360). */
export function getBearingDeg(from: Position, to: Position): number {
  return getGreatCircleBearing(from, to);
}

export function getDestination(from: Position, distanceM: number, bearingDeg: number): Position {
  const { latitude, longitude } = computeDestinationPoint(from, distanceM, bearingDeg, EARTH_RADIUS_M);
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

export type Leg = { from: Position; to: Position; lengthM: number; bearingDeg: number };

export function getLegs(positions: readonly Position[]): Leg[] {
  return positions.slice(1).map((to, index) => {
    const from = positions[index] ?? to;
    return { from, to, lengthM: getDistanceM(from, to), bearingDeg: getBearingDeg(from, to) };
  });
}

export function getPathLengthM(positions: readonly Position[]): number {
  let lengthM = 0;
  let previous: Position | undefined;
  for (const position of positions) {
    if (previous) lengthM += getDistanceM(previous, position);
    previous = position;
  }
  return lengthM;
}

export function getMidpoint(from: Position, to: Position): Position {
  return getDestination(from, getDistanceM(from, to) / 2, getBearingDeg(from, to));
}

export function getTravelTimeS(lengthM: number, speedKn: number): number {
  return lengthM / (speedKn * METERS_PER_SECOND_PER_KNOT);
}

/**
 * Returns a function that gives the flat-earth distance from `origin`.
 * It is many times cheaper than getDistanceM, and is for ordering thousands of positions, never for display.
 */
export function createDistanceEstimator(origin: Position): (position: Position) => number {
  const lonScale = getLonScale(origin.lat);
  return ({ lat, lon }) => {
    const lonDelta = lon > origin.lon ? lon - origin.lon : origin.lon - lon;
    const east = (lonDelta > 180 ? 360 - lonDelta : lonDelta) * lonScale;
    const north = lat - origin.lat;
    return Math.sqrt(east * east + north * north) * METERS_PER_DEGREE;
  };
}
