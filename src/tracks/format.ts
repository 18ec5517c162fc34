import { formatDuration, type Quantity } from "@/geo/units";
import type { TrackSummary } from "@/records/types";
import { formatDate, formatTime, HOUR_MS, MINUTE_MS } from "@/ui/time";

/** "42:18" below an hour, then "1:05 h". */
export function formatElapsedTime(elapsedMs: number): Quantity {
  const minuteCount = Math.floor(elapsedMs / MINUTE_MS);
  if (elapsedMs >= HOUR_MS) return formatDuration(minuteCount * 60);
  return { value: `${minuteCount}:${String(Math.floor(elapsedMs / 1000) % 60).padStart(2, "0")}`, unit: "" };
}

/** "Recorded 12 May, 05:30–11:48". An imported track may have no times. */
export function describeTrackTime({ startedAt, endedAt, createdAt }: TrackSummary): string {
  if (!startedAt) return `Added ${formatDate(Date.parse(createdAt))}`;
  const times = [startedAt, endedAt].flatMap((time) => (time ? formatTime(Date.parse(time)) : []));
  return `Recorded ${formatDate(Date.parse(startedAt))}, ${times.join("–")}`;
}
