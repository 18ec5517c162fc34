import { StyleSheet, View } from "react-native";

import { toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { useSettings } from "@/settings/state";
import { floorToHour, getLocalDay } from "@/tides/calendar";
import { Card } from "@/ui/Card";
import { useWindowClass } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Stat, StatRow } from "@/ui/Stat";
import { Text } from "@/ui/Text";
import { HOUR_MS } from "@/ui/time";
import { HourColumns, type HourRow } from "@/weather/components/HourColumns";
import { RATING_STYLES } from "@/weather/components/ratingStyles";
import { WindArrow } from "@/weather/components/WindArrow";
import { rateValue } from "@/weather/departures";
import { describeQuantity, formatCompassPoint, useWeatherFormatters } from "@/weather/format";
import { findWeatherPoint, type PointForecast, type WeatherPoint } from "@/weather/pointForecast";

/** Late in the evening, today's table runs on into tomorrow. */
const MIN_TODAY_DURATION_MS = 12 * HOUR_MS;

type Props = { forecast: PointForecast; selectedMs: number; nowMs: number; onSelect(timeMs: number): void };

function getTimeMs({ time }: WeatherPoint): number {
  return Date.parse(time);
}

function listDayPoints({ points }: PointForecast, selectedMs: number, nowMs: number): WeatherPoint[] {
  const day = getLocalDay(selectedMs);
  const startMs = Math.max(day.startMs, floorToHour(nowMs));
  const endMs = startMs < day.endMs ? Math.max(day.endMs, startMs + MIN_TODAY_DURATION_MS) : startMs;
  return points.filter((point) => getTimeMs(point) >= startMs && getTimeMs(point) < endMs);
}

/** The selected hour in large figures, above the hours of its day. */
export function HourlyForecast({ forecast, selectedMs, nowMs, onSelect }: Props) {
  const { windLimitKn, depthUnit } = useSettings();
  const { formatDistance } = useFormatters();
  const { formatWind, formatWave, formatPeriod, formatAir, formatRain, formatPressure } = useWeatherFormatters();
  const { hasLargeText } = useWindowClass();
  const points = listDayPoints(forecast, selectedMs, nowMs);
  const selected = findWeatherPoint({ ...forecast, points }, selectedMs) ?? points[0];
  if (!selected) {
    return (
      <Notice
        title="No forecast for this day"
        detail="Forecasts reach five days ahead. Tide, sun and moon are below."
      />
    );
  }

  const rainRow: HourRow<WeatherPoint> = { label: "Rain", render: (point) => formatRain(point.precipitationMm)?.value };
  const rows: HourRow<WeatherPoint>[] = [
    { label: "", render: (point) => <WindArrow windDirDeg={point.windDirDeg} /> },
    {
      label: "Wind",
      render: (point) => formatWind(point.windKn)?.value,
      getTint: (point) => RATING_STYLES[rateValue(point.windKn, windLimitKn)].tint,
    },
    { label: "Gust", render: (point) => formatWind(point.gustKn)?.value },
    { label: "Waves", render: (point) => formatWave(point.waveM)?.value },
    { label: "Period", render: (point) => formatPeriod(point.wavePeriodS)?.value },
    { label: "Air", render: (point) => formatAir(point.tempC)?.value },
    ...(points.some(({ precipitationMm }) => precipitationMm) ? [rainRow] : []),
    { label: "hPa", render: (point) => formatPressure(point.pressureHpa)?.value },
  ];
  const describePoint = (point: WeatherPoint) =>
    [
      describeQuantity(`wind ${formatCompassPoint(point.windDirDeg)}`, formatWind(point.windKn)),
      describeQuantity("gusts", formatWind(point.gustKn)),
      describeQuantity("waves", formatWave(point.waveM)),
      describeQuantity("period", formatPeriod(point.wavePeriodS)),
      describeQuantity("air", formatAir(point.tempC)),
      describeQuantity("rain", formatRain(point.precipitationMm)),
      describeQuantity("pressure", formatPressure(point.pressureHpa)),
    ].join(", ");
  const period = formatPeriod(selected.wavePeriodS);
  const stats = [
    { label: `Wind ${formatCompassPoint(selected.windDirDeg)}`, quantity: formatWind(selected.windKn) },
    { label: "Gusts", quantity: formatWind(selected.gustKn) },
    { label: period ? `Waves ${toText(period)}` : "Waves", quantity: formatWave(selected.waveM) },
    { label: "Air", quantity: formatAir(selected.tempC) },
  ];
  const notes = [
    forecast.waveSourceDistanceM !== null &&
      `Waves are for open water ${toText(formatDistance(forecast.waveSourceDistanceM))} away.`,
    points.every(({ waveM }) => waveM === null) && "No wave forecast for this water.",
    rows.includes(rainRow) && `Rain is in ${depthUnit === "ft" ? "inches" : "millimetres"} an hour.`,
  ].filter(Boolean);

  return (
    <>
      <Card>
        <StatRow>
          {stats.map((stat, index) => (
            <View key={index} style={hasLargeText && styles.halfRow}>
              <Stat {...stat} />
            </View>
          ))}
        </StatRow>
      </Card>
      <Card>
        <HourColumns
          key={getLocalDay(selectedMs).startMs}
          label="Hourly forecast"
          items={points}
          rows={rows}
          getTimeMs={getTimeMs}
          describeItem={describePoint}
          selectedIndex={points.indexOf(selected)}
          initialIndex={points.indexOf(selected)}
          onSelect={(point) => onSelect(getTimeMs(point))}
        />
        {notes.length > 0 && (
          <Text variant="caption" maxFontSizeMultiplier={1.5} style={styles.note}>
            {notes.join(" ")}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ halfRow: { width: "46%" }, note: { fontWeight: "400" } });
