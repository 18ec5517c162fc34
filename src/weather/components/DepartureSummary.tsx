import type { Position } from "@/geo/position";
import { toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { containsTime } from "@/tides/calendar";
import { describeTide } from "@/tides/describeTide";
import { useDaylightSpans, useTide } from "@/tides/hooks";
import { Notice } from "@/ui/Notice";
import { formatTime, formatWeekday, isSameDay } from "@/ui/time";
import { RATING_STYLES } from "@/weather/components/ratingStyles";
import type { Departure } from "@/weather/departures";
import { formatDayAndTime, useWeatherFormatters } from "@/weather/format";

const TONES = { good: "success", marginal: "warning", overLimit: "danger", unknown: "info" } as const;

/** The chosen departure in words. */
export function DepartureSummary({
  departure,
  start,
  nowMs,
}: {
  departure: Departure;
  start: Position;
  nowMs: number;
}) {
  const { departureMs, returnMs, rating } = departure;
  const formatters = useFormatters();
  const { formatWind, formatWave } = useWeatherFormatters();
  const tide = useTide(start, { startMs: departureMs, endMs: departureMs });
  const daylightSpans = useDaylightSpans(start, { startMs: returnMs, endMs: returnMs + 1 });
  const [wind, gust, wave] = [
    formatWind(departure.maxWindKn),
    formatWind(departure.maxGustKn),
    formatWave(departure.maxWaveM),
  ];
  const returnDay = isSameDay(returnMs, departureMs) ? "" : `${formatWeekday(returnMs)} `;
  const isReturnInDaylight = daylightSpans.some((daylight) => containsTime(daylight, returnMs));
  const sentences = [
    wind && `Wind up to ${toText(wind)}${gust ? `, gusts ${toText(gust)}` : ""}.`,
    wind && (wave ? `Waves up to ${toText(wave)}.` : "No wave forecast, so this rates wind only."),
    `Back ${returnDay}${formatTime(returnMs)}${isReturnInDaylight ? "" : ", in the dark"}.`,
    tide && `Tide at ${tide.station.name} as you leave: ${describeTide(tide.prediction, departureMs, formatters)}.`,
  ];
  return (
    <Notice
      tone={TONES[rating]}
      title={`${formatDayAndTime(departureMs, nowMs)} · ${RATING_STYLES[rating].label}`}
      detail={sentences.filter(Boolean).join(" ")}
    />
  );
}
