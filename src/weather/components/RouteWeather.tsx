import CloudOff from "lucide-react-native/icons/cloud-off";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import type { Position } from "@/geo/position";
import { toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { useSettings } from "@/settings/state";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { formatTime, formatWeekday, isSameDay } from "@/ui/time";
import { ForecastCaption, ForecastNotice } from "@/weather/components/ForecastNotice";
import { WindArrow } from "@/weather/components/WindArrow";
import { describeQuantity, formatCompassPoint, useWeatherFormatters } from "@/weather/format";
import { getConditionsAlongRoute, type SampleConditions } from "@/weather/routeConditions";
import { useRouteForecast } from "@/weather/routeForecast";

type Props = { points: readonly Position[]; speedKn: number; departureMs: number };

/** A Card with the weather along a route. */
export function RouteWeather({ points, speedKn, departureMs }: Props) {
  const status = useRouteForecast(points);
  if (status.samples.length === 0) return null;
  if (!status.entry) return <ForecastNotice status={status} />;

  const { forecast } = status.entry;
  const conditions = getConditionsAlongRoute(forecast, status.samples, departureMs, speedKn);
  if (conditions.every(({ windKn }) => windKn === null)) {
    return (
      <Notice icon={CloudOff} title="No forecast for this departure" detail="Choose a time in the next five days." />
    );
  }
  const hasDistantWaves = forecast.series.some(({ waveSourceDistanceM }) => waveSourceDistanceM !== null);
  return (
    <Card style={styles.card}>
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.fill}>
        <View role="list" aria-label="Weather along the route" style={[styles.fill, styles.samples]}>
          {conditions.map((sample, index) => (
            <SampleWeather
              key={index}
              sample={sample}
              departureMs={departureMs}
              showsDistance={index > 0 && conditions.length > 2}
            />
          ))}
        </View>
      </ScrollView>
      <ForecastCaption status={status} note={hasDistantWaves ? "Waves from the nearest open water" : undefined} />
    </Card>
  );
}

type SampleProps = { sample: SampleConditions; departureMs: number; showsDistance: boolean };

function SampleWeather({ sample, departureMs, showsDistance }: SampleProps) {
  const { timeMs, distanceM, windKn, windDirDeg, waveM } = sample;
  const { windLimitKn, waveLimitM } = useSettings();
  const { formatDistance } = useFormatters();
  const { formatWind, formatWave } = useWeatherFormatters();
  const [wind, wave] = [formatWind(windKn), formatWave(waveM)];
  const isWindOver = (windKn ?? 0) > windLimitKn;
  const isWaveOver = (waveM ?? 0) > waveLimitM;
  const time = (isSameDay(timeMs, departureMs) ? "" : `${formatWeekday(timeMs)} `) + formatTime(timeMs);
  const heading = showsDistance ? `${time} · ${toText(formatDistance(distanceM)).replace(/\.0+ /, " ")}` : time;
  const label = [
    heading,
    describeQuantity(windDirDeg === null ? "wind" : `wind ${formatCompassPoint(windDirDeg)}`, wind),
    describeQuantity("waves", wave),
    ...(isWindOver || isWaveOver ? ["over your limits"] : []),
  ];
  return (
    <View accessible role="listitem" aria-label={label.join(", ")} style={styles.sample}>
      {windDirDeg !== null && <WindArrow windDirDeg={windDirDeg} size={20} />}
      <View>
        <Text variant="caption">{heading}</Text>
        <Text variant="headline" color={isWindOver ? "danger" : "text"}>
          {wind ? toText(wind) : "No forecast"}
          {wave && (
            <Text variant="secondary" color={isWaveOver ? "danger" : undefined} style={!isWaveOver && styles.quiet}>
              {` · ${toText(wave)}`}
            </Text>
          )}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  fill: { flexGrow: 1 },
  samples: { flexDirection: "row", justifyContent: "space-between", gap: 16 },
  sample: { flexDirection: "row", alignItems: "center", gap: 6 },
  quiet: { fontWeight: "400" },
});
