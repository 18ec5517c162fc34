/** The rules of the anchor watch, as pure functions from one immutable state to the next. */
import { getDistanceM } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { isAccurate } from "@/location/fix";
import type { Fix } from "@/platform/location";

export const MIN_RADIUS_M = 10;
export const MAX_RADIUS_M = 500;
export const GPS_TIMEOUT_MS = 60_000;
export const DRAG_SNOOZE_MS = 2 * 60_000;
export const GPS_LOST_SNOOZE_MS = 5 * 60_000;
const OUTSIDE_FIX_COUNT_TO_ALARM = 2;
const MAX_GAP_COUNT = 20;

export type AlarmCause = "drag" | "gpsLost";
export type AnchorCircle = Position & { radiusM: number };
/** A period of at least GPS_TIMEOUT_MS without an accurate fix. */
export type Gap = { fromMs: number; toMs: number };

export type AnchorWatch = AnchorCircle & {
  id: string;
  startedAt: string;
  /** Non-null while alarming. It stays set until the user acknowledges it. */
  alarmCause: AlarmCause | null;
  /** The latest accurate fix. */
  boat: Fix | null;
  /** When `boat` arrived, or when the watch started. Deadlines use the phone's clock, never a fix's time. */
  lastFixAtMs: number;
  outsideFixCount: number;
  gpsDeadlineMs: number;
  dragSnoozedUntilMs: number;
  /** True from a restart until the next accurate fix. */
  isRestarting: boolean;
  gaps: readonly Gap[];
};

export type WatchStatus = "holding" | "outside" | "waiting" | "gpsLost";

function clampRadiusM(radiusM: number): number {
  return Math.min(MAX_RADIUS_M, Math.max(MIN_RADIUS_M, radiusM));
}

export function createWatch(id: string, { lat, lon, radiusM }: AnchorCircle, nowMs: number): AnchorWatch {
  return {
    id,
    lat,
    lon,
    radiusM: clampRadiusM(radiusM),
    startedAt: new Date(nowMs).toISOString(),
    alarmCause: null,
    boat: null,
    lastFixAtMs: nowMs,
    outsideFixCount: 0,
    gpsDeadlineMs: nowMs + GPS_TIMEOUT_MS,
    dragSnoozedUntilMs: 0,
    isRestarting: false,
    gaps: [],
  };
}

export function isOutside(circle: AnchorCircle, position: Position): boolean {
  return getDistanceM(circle, position) > circle.radiusM;
}

export function applyFix(watch: AnchorWatch, fix: Fix, nowMs: number): AnchorWatch {
  if (!isAccurate(fix)) return watch;
  const outsideFixCount = isOutside(watch, fix) ? watch.outsideFixCount + 1 : 0;
  const dragSnoozedUntilMs = outsideFixCount === 0 ? 0 : watch.dragSnoozedUntilMs;
  const isDragging = outsideFixCount >= OUTSIDE_FIX_COUNT_TO_ALARM && nowMs >= dragSnoozedUntilMs;
  const hasGap = nowMs - watch.lastFixAtMs >= GPS_TIMEOUT_MS;
  return {
    ...watch,
    alarmCause: isDragging ? "drag" : watch.alarmCause,
    boat: fix,
    lastFixAtMs: nowMs,
    outsideFixCount,
    gpsDeadlineMs: nowMs + GPS_TIMEOUT_MS,
    dragSnoozedUntilMs,
    isRestarting: false,
    gaps: hasGap ? [...watch.gaps, { fromMs: watch.lastFixAtMs, toMs: nowMs }].slice(-MAX_GAP_COUNT) : watch.gaps,
  };
}

export function applyDeadline(watch: AnchorWatch, nowMs: number): AnchorWatch {
  return watch.alarmCause === null && nowMs >= watch.gpsDeadlineMs ? { ...watch, alarmCause: "gpsLost" } : watch;
}

/** Gives the receiver time for a first fix: once per gap, so that repeated restarts cannot postpone the alarm. */
export function applyRestart(watch: AnchorWatch, nowMs: number): AnchorWatch {
  if (watch.isRestarting) return watch;
  return { ...watch, isRestarting: true, gpsDeadlineMs: Math.max(watch.gpsDeadlineMs, nowMs + GPS_TIMEOUT_MS) };
}

/** Ends the alarm. It sounds again after a snooze if its cause remains. */
export function applyAcknowledgement(watch: AnchorWatch, nowMs: number): AnchorWatch {
  const isDragSnoozed = watch.alarmCause === "drag" && watch.outsideFixCount > 0;
  return {
    ...watch,
    alarmCause: null,
    dragSnoozedUntilMs: isDragSnoozed ? nowMs + DRAG_SNOOZE_MS : watch.dragSnoozedUntilMs,
    gpsDeadlineMs: nowMs >= watch.gpsDeadlineMs ? nowMs + GPS_LOST_SNOOZE_MS : watch.gpsDeadlineMs,
  };
}

export function applyCircle(watch: AnchorWatch, { lat, lon, radiusM }: AnchorCircle): AnchorWatch {
  return { ...watch, lat, lon, radiusM: clampRadiusM(radiusM), outsideFixCount: 0 };
}

export function getWatchStatus(watch: AnchorWatch, nowMs: number): WatchStatus {
  if (watch.isRestarting && nowMs < watch.gpsDeadlineMs) return "waiting";
  if (nowMs - watch.lastFixAtMs >= GPS_TIMEOUT_MS) return "gpsLost";
  if (!watch.boat) return "waiting";
  return isOutside(watch, watch.boat) ? "outside" : "holding";
}
