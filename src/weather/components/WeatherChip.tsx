import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Waves from "lucide-react-native/icons/waves";
import Wind from "lucide-react-native/icons/wind";
import { StyleSheet, View } from "react-native";

import { useSettledViewport } from "@/chart/camera";
import type { Position } from "@/geo/position";
import { toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { getLocalDay } from "@/tides/calendar";
import { describeTide } from "@/tides/describeTide";
import { useTide } from "@/tides/hooks";
import { Icon } from "@/ui/Icon";
import { openSheet } from "@/ui/sheets";
import { Text } from "@/ui/Text";
import { useFloatingStyle } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { WeatherSheet } from "@/weather/components/WeatherSheet";
import { formatCompassPoint, useWeatherFormatters } from "@/weather/format";
import { findWeatherPoint, usePointForecast } from "@/weather/pointForecast";

/** Further out, the chart centre does not stand for the view. */
const MIN_ZOOM = 7;
const MAX_FONT_SCALE = 1.2;

/** The wind and tide chip at the top right of the chart. */
export function WeatherChip() {
  const viewport = useSettledViewport();
  return viewport && viewport.zoom >= MIN_ZOOM ? <PositionChip position={viewport.center} /> : null;
}

function PositionChip({ position }: { position: Position }) {
  const floatingStyle = useFloatingStyle();
  const formatters = useFormatters();
  const { formatWind } = useWeatherFormatters();
  const { entry, staleReason, nowMs } = usePointForecast(position, "chip");
  const tide = useTide(position, getLocalDay(nowMs));
  const point = entry && findWeatherPoint(entry.forecast, nowMs);
  const wind = formatWind(point?.windKn ?? null);
  const windText = wind && toText(wind);
  const tideText = tide && describeTide(tide.prediction, nowMs, formatters);
  if (!windText && !tideText) return null;

  const qualifier = staleReason ? "stale" : entry?.forecast.origin.isSample ? "sample" : null;
  const label = [
    point && `Wind ${formatCompassPoint(point.windDirDeg)} ${windText}${qualifier ? ` (${qualifier})` : ""}`,
    tideText && `Tide ${tideText}`,
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => openSheet(<WeatherSheet />)}
      style={[floatingStyle, styles.chip]}
    >
      {windText && (
        <View style={styles.part}>
          <Icon glyph={staleReason ? TriangleAlert : Wind} color={staleReason ? "warning" : "accent"} size={19} />
          <View>
            <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {windText}
            </Text>
            {qualifier && (
              <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.qualifier}>
                {qualifier}
              </Text>
            )}
          </View>
        </View>
      )}
      {tideText && (
        <View style={[styles.part, styles.shrinking]}>
          <Icon glyph={Waves} size={19} />
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.shrinking}>
            {tideText}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, minHeight: 48, flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 14 },
  part: { flexDirection: "row", alignItems: "center", gap: 6 },
  shrinking: { flexShrink: 1 },
  qualifier: { fontSize: 11, marginTop: -2 },
});
