import { HOUR_MS } from "@/ui/time";

/** From `startMs` up to, but not including, `endMs`. */
export type TimeSpan = { startMs: number; endMs: number };

/** Returns the calendar day `dayOffset` days after that of `timeMs`, in the phone's time zone. It has 23 to 25 hours. */
export function getLocalDay(timeMs: number, dayOffset = 0): TimeSpan {
  const date = new Date(timeMs);
  const getMidnightMs = (offset: number) =>
    new Date(date.getFullYear(), date.getMonth(), date.getDate() + offset).getTime();
  return { startMs: getMidnightMs(dayOffset), endMs: getMidnightMs(dayOffset + 1) };
}

export function containsTime({ startMs, endMs }: TimeSpan, timeMs: number): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

export function floorToHour(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS) * HOUR_MS;
}
