/** The rules of a recording, as pure functions from one immutable state to the next. */
import { getDistanceM } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { isAccurate } from "@/location/fix";
import type { Fix } from "@/platform/location";

const POINT_INTERVAL_MS = 5000;
const POINT_SPACING_M = 10;
/** A receiver's first fix can come from its cache, with a time and a position from long before the start. */
const MAX_FIRST_FIX_AGE_MS = 30_000;
/** A restart within this time continues the segment. */
const MAX_SEAMLESS_GAP_MS = 60_000;
/** After a longer interruption the trip is probably over, so the user decides. */
const MAX_AUTOMATIC_RESUME_GAP_MS = 60 * 60_000;

export type RecordedPoint = Position & { timeMs: number; speedKn: number | null; startsSegment: boolean };

export type Recording = {
  trackId: string;
  state: "recording" | "paused";
  startedAtMs: number;
  distanceM: number;
  pointCount: number;
  /** The recorded time before `resumedAtMs`. */
  earlierElapsedMs: number;
  resumedAtMs: number;
  /** When the latest point was added, or `resumedAtMs`. */
  lastActiveAtMs: number;
  /** Null until the current segment has a point. */
  segmentEnd: RecordedPoint | null;
  /** When the app was ended in mid-recording; null once the user has seen that. */
  interruptedAtMs: number | null;
};

export function createRecording(trackId: string, nowMs: number): Recording {
  return {
    trackId,
    state: "recording",
    startedAtMs: nowMs,
    distanceM: 0,
    pointCount: 0,
    earlierElapsedMs: 0,
    resumedAtMs: nowMs,
    lastActiveAtMs: nowMs,
    segmentEnd: null,
    interruptedAtMs: null,
  };
}

export function getElapsedMs({ state, earlierElapsedMs, resumedAtMs }: Recording, nowMs: number): number {
  return earlierElapsedMs + (state === "recording" ? Math.max(0, nowMs - resumedAtMs) : 0);
}

/** Returns `recording` itself when `fix` is dropped; otherwise the new point is the result's `segmentEnd`. */
export function applyFix(recording: Recording, fix: Fix, nowMs: number): Recording {
  if (recording.state !== "recording" || !isAccurate(fix)) return recording;
  const previous = recording.segmentEnd;
  const stepM = previous ? getDistanceM(previous, fix) : 0;
  const isDue = previous
    ? Math.abs(fix.timeMs - previous.timeMs) >= POINT_INTERVAL_MS || stepM >= POINT_SPACING_M
    : fix.timeMs >= recording.resumedAtMs - MAX_FIRST_FIX_AGE_MS;
  if (!isDue) return recording;
  const speedKn = fix.speedKn === null ? null : roundTo(fix.speedKn, 2);
  return {
    ...recording,
    distanceM: recording.distanceM + stepM,
    pointCount: recording.pointCount + 1,
    lastActiveAtMs: nowMs,
    segmentEnd: {
      lat: roundTo(fix.lat, 7),
      lon: roundTo(fix.lon, 7),
      timeMs: fix.timeMs,
      speedKn,
      startsSegment: !previous,
    },
  };
}

export function applyPause(recording: Recording, nowMs: number): Recording {
  return { ...recording, state: "paused", earlierElapsedMs: getElapsedMs(recording, nowMs), segmentEnd: null };
}

export function applyResume(recording: Recording, nowMs: number): Recording {
  if (recording.state === "recording") return recording;
  return { ...recording, state: "recording", resumedAtMs: nowMs, lastActiveAtMs: nowMs, interruptedAtMs: null };
}

/** The time for which the app was not running adds neither distance nor elapsed time. */
export function applyRestart(recording: Recording, nowMs: number): Recording {
  const gapMs = nowMs - recording.lastActiveAtMs;
  if (recording.state === "paused" || gapMs <= MAX_SEAMLESS_GAP_MS) return recording;
  const paused = applyPause(recording, recording.lastActiveAtMs);
  const restarted = gapMs <= MAX_AUTOMATIC_RESUME_GAP_MS ? applyResume(paused, nowMs) : paused;
  return { ...restarted, interruptedAtMs: recording.lastActiveAtMs };
}

export function getSegmentStarts(points: readonly RecordedPoint[]): number[] {
  return points.flatMap(({ startsSegment }, index) => (startsSegment || index === 0 ? [index] : []));
}

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
