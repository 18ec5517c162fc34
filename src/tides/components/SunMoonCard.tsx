import Fish from "lucide-react-native/icons/fish";
import MoonStar from "lucide-react-native/icons/moon-star";
import Sunrise from "lucide-react-native/icons/sunrise";
import { memo } from "react";

import type { Position } from "@/geo/position";
import { getMoonPhase, getSunEvents, listDaylightSpans, listSolunarPeriods } from "@/tides/astronomy";
import { getLocalDay, type TimeSpan } from "@/tides/calendar";
import { RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { formatTime } from "@/ui/time";

const MOON_PHASE_NAMES = [
  "New moon",
  "Waxing crescent",
  "First quarter",
  "Waxing gibbous",
  "Full moon",
  "Waning gibbous",
  "Last quarter",
  "Waning crescent",
];

function describeSun(position: Position, day: TimeSpan): string {
  const { sunriseMs, sunsetMs } = getSunEvents(position, day);
  if (sunriseMs === null && sunsetMs === null) {
    return listDaylightSpans(position, day).length > 0 ? "The sun stays up all day" : "The sun doesn’t rise";
  }
  const sunrise = sunriseMs === null ? "No sunrise" : `Sunrise ${formatTime(sunriseMs)}`;
  return `${sunrise} · ${sunsetMs === null ? "no sunset" : `sunset ${formatTime(sunsetMs)}`}`;
}

function describePeriods(periods: readonly TimeSpan[]): string {
  // Word joiners keep each range on one line.
  const ranges = periods.map(({ startMs, endMs }) => `${formatTime(startMs)}\u2060–\u2060${formatTime(endMs)}`);
  return ranges.join(", ") || "none";
}

export const SunMoonCard = memo(function SunMoonCard({ position, dayMs }: { position: Position; dayMs: number }) {
  const day = getLocalDay(dayMs);
  const periods = listSolunarPeriods(position, day);
  const { octant, illuminatedFraction } = getMoonPhase(day);
  const majors = describePeriods(periods.filter(({ isMajor }) => isMajor));
  const minors = describePeriods(periods.filter(({ isMajor }) => !isMajor));
  return (
    <RowGroup footnote="Times are in your phone’s time zone.">
      <Row icon={Fish} title={`Solunar ${majors}`} subtitle={`Minor ${minors}`} />
      <Row icon={Sunrise} title={describeSun(position, day)} />
      <Row
        icon={MoonStar}
        title={MOON_PHASE_NAMES[octant] ?? ""}
        value={`${Math.round(illuminatedFraction * 100)}% lit`}
      />
    </RowGroup>
  );
});
