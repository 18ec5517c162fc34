import { formatDate, formatTime, formatWeekday, DAY_MS, isSameDay } from "@/ui/time";

/** A departure in the past means now. */
export function resolveDepartureMs(departureMs: number | null, nowMs: number): number {
  return Math.max(departureMs ?? nowMs, nowMs);
}

/** "now", "today 05:30", "Sat 05:30" or "12 May 05:30". */
export function formatDeparture(departureMs: number, nowMs: number): string {
  if (departureMs <= nowMs) return "now";
  const isThisWeek = !isSameDay(departureMs, nowMs) && departureMs - nowMs < 6 * DAY_MS;
  return `${isThisWeek ? formatWeekday(departureMs) : formatDate(departureMs, nowMs)} ${formatTime(departureMs)}`;
}
