import type { Fix } from "@/platform/location";

const MAX_ACCURACY_M = 50;
/** Below this speed, the course that a receiver reports is noise. */
const MIN_COURSE_SPEED_KN = 0.8;
/** A fix further than this before its predecessor means that the clock was set back. */
const MAX_REORDERING_MS = 30_000;

export function isAccurate(fix: Fix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

/** Returns the course over ground, or null while the boat is not under way. */
export function getCourseDeg({ speedKn, courseDeg }: Pick<Fix, "speedKn" | "courseDeg">): number | null {
  return speedKn !== null && speedKn >= MIN_COURSE_SPEED_KN ? courseDeg : null;
}

/** Returns `fixes` in time order, without those that repeat or closely precede an earlier delivery. */
export function selectNewFixes(fixes: readonly Fix[], latestTimeMs: number): Fix[] {
  const newFixes: Fix[] = [];
  for (const fix of [...fixes].sort((a, b) => a.timeMs - b.timeMs)) {
    const lagMs = (newFixes.at(-1)?.timeMs ?? latestTimeMs) - fix.timeMs;
    if (lagMs < 0 || lagMs > MAX_REORDERING_MS) newFixes.push(fix);
  }
  return newFixes;
}
