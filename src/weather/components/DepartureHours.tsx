import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";

import type { Position } from "@/geo/position";
import { useFormatters } from "@/settings/formatters";
import { containsTime, floorToHour } from "@/tides/calendar";
import { TideCurve } from "@/tides/components/TideCurve";
import { describeTide } from "@/tides/describeTide";
import { useDaylightSpans, useTide } from "@/tides/hooks";
import { Icon } from "@/ui/Icon";
import { HOUR_MS } from "@/ui/time";
import { HourColumns, type HourRow } from "@/weather/components/HourColumns";
import { RATING_STYLES } from "@/weather/components/ratingStyles";
import type { Departure } from "@/weather/departures";
import { describeQuantity, useWeatherFormatters } from "@/weather/format";

const CURVE_HEIGHT = 44;

type Props = {
  /** The consecutive departure hours of one day; not empty. */
  departures: readonly Departure[];
  start: Position;
  selectedMs: number;
  onSelect(departureMs: number): void;
};

/** Each departure hour with the worst conditions of its trip, and the daylight and tide at the start. */
export function DepartureHours({ departures, start, selectedMs, onSelect }: Props) {
  const formatters = useFormatters();
  const { formatWind, formatWave } = useWeatherFormatters();
  const firstHourMs = floorToHour(departures[0]?.departureMs ?? 0);
  // Each hour is at the middle of its column.
  const span = { startMs: firstHourMs - HOUR_MS / 2, endMs: firstHourMs + (departures.length - 0.5) * HOUR_MS };
  const prediction = useTide(start, span)?.prediction;
  const daylightSpans = useDaylightSpans(start, span);
  const isDaylight = ({ departureMs }: Departure) =>
    daylightSpans.some((daylight) => containsTime(daylight, departureMs));
  const selectedIndex = departures.findIndex(({ departureMs }) => floorToHour(departureMs) === floorToHour(selectedMs));

  const rows: HourRow<Departure>[] = [
    {
      label: "Trip",
      render: ({ rating }) => <Icon glyph={RATING_STYLES[rating].icon} color={RATING_STYLES[rating].color} size={18} />,
      getTint: ({ rating }) => RATING_STYLES[rating].tint,
    },
    { label: "Wind", render: ({ maxWindKn }) => formatWind(maxWindKn)?.value },
    { label: "Gust", render: ({ maxGustKn }) => formatWind(maxGustKn)?.value },
    { label: "Waves", render: ({ maxWaveM }) => formatWave(maxWaveM)?.value },
    {
      label: "Light",
      render: (departure) =>
        isDaylight(departure) ? (
          <Icon glyph={Sun} color="warning" size={15} />
        ) : (
          <Icon glyph={Moon} color="secondaryText" size={14} />
        ),
    },
  ];
  const describeDeparture = (departure: Departure) =>
    [
      RATING_STYLES[departure.rating].label,
      describeQuantity("wind", formatWind(departure.maxWindKn)),
      describeQuantity("waves", formatWave(departure.maxWaveM)),
      isDaylight(departure) ? "daylight" : "dark",
      ...(prediction ? [`tide ${describeTide(prediction, departure.departureMs, formatters)}`] : []),
    ].join(", ");
  const renderCurve = (width: number) => (
    <TideCurve
      prediction={prediction}
      span={span}
      daylightSpans={daylightSpans}
      markedMs={selectedMs}
      width={width}
      height={CURVE_HEIGHT}
    />
  );

  return (
    <HourColumns
      label="Departure time"
      items={departures}
      rows={rows}
      getTimeMs={({ departureMs }) => departureMs}
      describeItem={describeDeparture}
      selectedIndex={selectedIndex}
      initialIndex={Math.max(0, (selectedIndex >= 0 ? selectedIndex : departures.findIndex(isDaylight)) - 1)}
      onSelect={({ departureMs }) => onSelect(departureMs)}
      footer={prediction && { label: "Tide", height: CURVE_HEIGHT, render: renderCurve }}
    />
  );
}
