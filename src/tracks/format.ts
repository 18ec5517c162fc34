import type { TrackSummary } from "@/records/types";
import { formatDate, formatTime } from "@/ui/time";

/** "42:18" below an hour, then "1:05:09". */
export function formatElapsedTime(elapsedMs: number): string {
  const totalS = Math.floor(elapsedMs / 1000);
  const padPart = (part: number) => String(part).padStart(2, "0");
  const [hours, minutes, seconds] = [Math.floor(totalS / 3600), Math.floor(totalS / 60) % 60, totalS % 60];
  return hours > 0 ? `${hours}:${padPart(minutes)}:${padPart(seconds)}` : `${minutes}:${padPart(seconds)}`;
}

/** "12 May · 05:30–11:48". An imported track may have no times. */
export function describeTrackTime({ startedAt, endedAt, createdAt }: TrackSummary): string {
  if (!startedAt) return `added ${formatDate(Date.parse(createdAt))}`;
  const times = [startedAt, endedAt].flatMap((time) => (time ? formatTime(Date.parse(time)) : []));
  return `${formatDate(Date.parse(startedAt))} · ${times.join("–")}`;
}
