import { useEffect, useState } from "react";

import { getServices } from "@/platform/services";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

/** "05:30", in the phone's time zone. */
export function formatTime(timeMs: number): string {
  const date = new Date(timeMs);
  return [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, "0")).join(":");
}

export function formatWeekday(timeMs: number): string {
  return WEEKDAYS[new Date(timeMs).getDay()] ?? "";
}

export function isSameDay(firstMs: number, secondMs: number): boolean {
  return new Date(firstMs).toDateString() === new Date(secondMs).toDateString();
}

/** "today", "12 May", or "12 May 2025" in another year. */
export function formatDate(timeMs: number, nowMs = getServices().clock.now()): string {
  if (isSameDay(timeMs, nowMs)) return "today";
  const date = new Date(timeMs);
  const year = date.getFullYear() === new Date(nowMs).getFullYear() ? "" : ` ${date.getFullYear()}`;
  return `${date.getDate()} ${MONTHS[date.getMonth()]}${year}`;
}

/** The clock's time, refreshed every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock } = getServices();
  const [nowMs, setNowMs] = useState(clock.now);
  // The delay counts from `nowMs`, so a value that is already out of date is replaced at once.
  useEffect(() => {
    const delayMs = Math.min(intervalMs, Math.max(0, nowMs + intervalMs - clock.now()));
    return clock.setTimer(() => setNowMs(clock.now()), delayMs);
  }, [clock, intervalMs, nowMs]);
  return nowMs;
}
