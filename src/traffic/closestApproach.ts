import { toRadians } from "@/geo/angles";
import { getBearingDeg, getDistanceM, METERS_PER_SECOND_PER_KNOT } from "@/geo/distance";
import type { Position } from "@/geo/position";

/** A position at `timeMs`, with the velocity over ground. */
export type Motion = Position & { timeMs: number; speedKn: number | null; courseDeg: number | null };

export type ClosestApproach =
  | { kind: "closing"; distanceM: number; timeS: number }
  /** The distance is constant or growing. */
  | { kind: "opening" }
  /** A speed or a course is not available. */
  | { kind: "unknown" };

type Vector = { east: number; north: number };

/** Below this speed a vessel without a course counts as stationary. */
const MAX_STATIONARY_SPEED_KN = 0.5;
const MIN_RELATIVE_SPEED_MPS = 0.05;

function toVector(length: number, bearingDeg: number): Vector {
  const bearingRad = toRadians(bearingDeg);
  return { east: length * Math.sin(bearingRad), north: length * Math.cos(bearingRad) };
}

function getVelocity({ speedKn, courseDeg }: Motion): Vector | null {
  if (speedKn === null) return null;
  if (courseDeg === null) return speedKn <= MAX_STATIONARY_SPEED_KN ? { east: 0, north: 0 } : null;
  return toVector(speedKn * METERS_PER_SECOND_PER_KNOT, courseDeg);
}

/** Assumes that both hold their course and speed, from the time of each report, on a plane around `own`. */
export function getClosestApproach(own: Motion, other: Motion, nowMs: number): ClosestApproach {
  const [ownVelocity, otherVelocity] = [getVelocity(own), getVelocity(other)];
  if (!ownVelocity || !otherVelocity) return { kind: "unknown" };
  const reportedOffset = toVector(getDistanceM(own, other), getBearingDeg(own, other));
  const [ownAgeS, otherAgeS] = [(nowMs - own.timeMs) / 1000, (nowMs - other.timeMs) / 1000];
  const getOffsetM = (axis: keyof Vector) =>
    reportedOffset[axis] + otherVelocity[axis] * otherAgeS - ownVelocity[axis] * ownAgeS;
  const offset = { east: getOffsetM("east"), north: getOffsetM("north") };
  const velocity = { east: otherVelocity.east - ownVelocity.east, north: otherVelocity.north - ownVelocity.north };

  const relativeSpeedMps = Math.hypot(velocity.east, velocity.north);
  if (relativeSpeedMps < MIN_RELATIVE_SPEED_MPS) return { kind: "opening" };
  const timeS = -(offset.east * velocity.east + offset.north * velocity.north) / relativeSpeedMps ** 2;
  if (timeS <= 0) return { kind: "opening" };
  const distanceM = Math.hypot(offset.east + velocity.east * timeS, offset.north + velocity.north * timeS);
  return { kind: "closing", distanceM, timeS };
}

const CLOSE_DISTANCE_M = 185;
const CLOSE_TIME_S = 600;

/** True when the vessel will pass within 0.1 NM in the next ten minutes. */
export function isClosePass(approach: ClosestApproach): boolean {
  return approach.kind === "closing" && approach.distanceM <= CLOSE_DISTANCE_M && approach.timeS <= CLOSE_TIME_S;
}
