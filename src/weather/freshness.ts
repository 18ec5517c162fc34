import { formatDate, formatTime, HOUR_MS, isSameDay } from "@/ui/time";
import type { CacheEntry, Forecast } from "@/weather/forecastCache";

export const STALE_AGE_MS = 3 * HOUR_MS;

/** Why the latest request brought no forecast. */
export type ForecastProblem = "offline" | "noForecast" | "serverError";

export type StaleReason = ForecastProblem | "oldModelRun" | "age";

/** An outdated model run counts from when it ran, not from when the phone received it. */
export function getUpdatedMs({ receivedAtMs, forecast: { origin } }: CacheEntry<Forecast>): number {
  return origin.isOutdated ? Date.parse(origin.modelRunAt) : receivedAtMs;
}

/** Returns null for a fresh forecast. */
export function getStaleReason(
  entry: CacheEntry<Forecast>,
  problem: ForecastProblem | null,
  nowMs: number,
): StaleReason | null {
  if (problem) return problem;
  if (entry.forecast.origin.isOutdated) return "oldModelRun";
  return nowMs - entry.receivedAtMs > STALE_AGE_MS ? "age" : null;
}

/** "Updated 09:12", with the date when that was not today. */
export function describeUpdate(entry: CacheEntry<Forecast>, nowMs: number): string {
  const updatedMs = getUpdatedMs(entry);
  const date = isSameDay(updatedMs, nowMs) ? "" : `, ${formatDate(updatedMs, nowMs)}`;
  return `Updated ${formatTime(updatedMs)}${date}`;
}
