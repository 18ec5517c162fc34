import { getDestination, getLegs, getTravelTimeS, METERS_PER_NAUTICAL_MILE } from "@/geo/distance";
import type { Position } from "@/geo/position";

const SAMPLE_SPACING_M = 5 * METERS_PER_NAUTICAL_MILE;
/** A sample this close to the destination would repeat it. */
const MIN_END_GAP_M = 0.1 * METERS_PER_NAUTICAL_MILE;
/** The server's limit for one request. */
const MAX_SAMPLE_COUNT = 200;

export type RouteSample = { position: Position; distanceM: number };

/** Returns the start, a point every 5 NM and the destination. Beyond about 1,000 NM the spacing is a multiple of 5 NM. */
export function sampleRoute(points: readonly Position[]): RouteSample[] {
  const [start, destination] = [points[0], points.at(-1)];
  if (!start || !destination) return [];
  const legs = getLegs(points);
  const lengthM = legs.reduce((sum, leg) => sum + leg.lengthM, 0);
  const spacingM = SAMPLE_SPACING_M * Math.max(1, Math.ceil(lengthM / SAMPLE_SPACING_M / (MAX_SAMPLE_COUNT - 1)));

  const samples = [{ position: { lat: start.lat, lon: start.lon }, distanceM: 0 }];
  let legStartM = 0;
  for (const leg of legs) {
    const limitM = Math.min(legStartM + leg.lengthM, lengthM - MIN_END_GAP_M);
    for (let distanceM = samples.length * spacingM; distanceM <= limitM; distanceM += spacingM) {
      samples.push({ position: getDestination(leg.from, distanceM - legStartM, leg.bearingDeg), distanceM });
    }
    legStartM += leg.lengthM;
  }
  return [...samples, { position: { lat: destination.lat, lon: destination.lon }, distanceM: lengthM }];
}

export function getTravelTimeMs(distanceM: number, speedKn: number): number {
  return getTravelTimeS(distanceM, speedKn) * 1000;
}
