import { getDistanceM } from "@/geo/distance";
import type { Position } from "@/geo/position";
import type { Fix } from "@/platform/location";

const MIN_INTERVAL_MS = 10_000;
const MIN_STEP_M = 2;
/** At least two hours of swing. */
const MAX_POINT_COUNT = 720;

export type TrailPoint = Position & { timeMs: number };

/** Returns `trail` itself when `fix` adds nothing to it. */
export function extendTrail(trail: readonly TrailPoint[], { lat, lon, timeMs }: Fix): readonly TrailPoint[] {
  const last = trail.at(-1);
  if (last && (Math.abs(timeMs - last.timeMs) < MIN_INTERVAL_MS || getDistanceM(last, { lat, lon }) < MIN_STEP_M)) {
    return trail;
  }
  return [...trail, { lat, lon, timeMs }].slice(-MAX_POINT_COUNT);
}
