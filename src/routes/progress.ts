import { toRadians } from "@/geo/angles";
import { getBearingDeg, getDistanceM, getPathLengthM } from "@/geo/distance";
import type { Position } from "@/geo/position";

/** Small, because turning early in a narrow channel cuts the corner. */
const ARRIVAL_RADIUS_M = 15;
/** Within this distance of a leg, the boat is on that leg. */
const ON_LEG_DISTANCE_M = 150;

type LegOffset = { alongM: number; crossM: number; lengthM: number; distanceM: number };

/** `crossM` is positive to the right of the leg. `distanceM` is to the nearest point of the leg. */
function getLegOffset(from: Position, to: Position, boat: Position): LegOffset {
  const lengthM = getDistanceM(from, to);
  const rangeM = getDistanceM(from, boat);
  const angleRad = toRadians(getBearingDeg(from, boat) - getBearingDeg(from, to));
  const alongM = rangeM * Math.cos(angleRad);
  const crossM = rangeM * Math.sin(angleRad);
  const distanceM = alongM < 0 ? rangeM : alongM > lengthM ? getDistanceM(to, boat) : Math.abs(crossM);
  return { alongM, crossM, lengthM, distanceM };
}

/** The offset from the leg that ends at `points[index]`; undefined for the first point and past the last. */
function getOffsetTo(points: readonly Position[], index: number, boat: Position): LegOffset | undefined {
  const [from, to] = [points[index - 1], points[index]];
  return from && to ? getLegOffset(from, to, boat) : undefined;
}

function hasReached(points: readonly Position[], index: number, boat: Position): boolean {
  const target = points[index];
  if (!target) return false;
  const distanceM = getDistanceM(boat, target);
  if (distanceM <= ARRIVAL_RADIUS_M) return true;
  if (distanceM > ON_LEG_DISTANCE_M) return false;
  const leg = getOffsetTo(points, index, boat);
  const nextLeg = getOffsetTo(points, index + 1, boat);
  const isAbeam = leg !== undefined && leg.alongM >= leg.lengthM;
  // The margin keeps a route that doubles back on itself from advancing before its turning point.
  const hasTurned =
    nextLeg !== undefined && nextLeg.alongM > 0 && nextLeg.distanceM + ARRIVAL_RADIUS_M < (leg?.distanceM ?? distanceM);
  return isAbeam || hasTurned;
}

/** Returns the end index of the nearest leg after `nextIndex` that the boat is on; the earlier of two that overlap. */
function findJoinedLeg(points: readonly Position[], nextIndex: number, boat: Position): number {
  let best = { index: nextIndex, distanceM: ON_LEG_DISTANCE_M };
  for (let index = nextIndex + 1; index < points.length; index++) {
    const distanceM = getOffsetTo(points, index, boat)?.distanceM ?? Infinity;
    if (distanceM < best.distanceM - 1) best = { index, distanceM };
  }
  return best.index;
}

/** Returns the index of the point to steer for; `points.length` once the boat has arrived. It never goes back. */
export function advanceNextIndex(points: readonly Position[], nextIndex: number, boat: Position): number {
  const target = points[nextIndex];
  if (!target) return nextIndex;
  const offLegM = getOffsetTo(points, nextIndex, boat)?.distanceM ?? getDistanceM(boat, target);
  let index = offLegM > ON_LEG_DISTANCE_M ? findJoinedLeg(points, nextIndex, boat) : nextIndex;
  while (hasReached(points, index, boat)) index++;
  return index;
}

export type Guidance = {
  bearingDeg: number;
  distanceM: number;
  /** Positive when the boat is to the right of the leg; null on the way to the first point. */
  crossTrackM: number | null;
  remainingM: number;
};

export function getGuidance(points: readonly Position[], nextIndex: number, boat: Position): Guidance | null {
  const target = points[nextIndex];
  if (!target) return null;
  const distanceM = getDistanceM(boat, target);
  return {
    bearingDeg: getBearingDeg(boat, target),
    distanceM,
    crossTrackM: getOffsetTo(points, nextIndex, boat)?.crossM ?? null,
    remainingM: distanceM + getPathLengthM(points.slice(nextIndex)),
  };
}
