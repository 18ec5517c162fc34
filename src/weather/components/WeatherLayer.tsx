import Slider from "@react-native-community/slider";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useSettledViewport } from "@/chart/camera";
import type { Viewport } from "@/chart/messages";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { toText } from "@/geo/units";
import { setLayerEnabled, useSettings } from "@/settings/state";
import { FloatingCard } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { TOUCH_TARGET, useTheme } from "@/ui/theme";
import { HOUR_MS } from "@/ui/time";
import { ForecastCaption, ForecastNotice } from "@/weather/components/ForecastNotice";
import { OverlayLegend } from "@/weather/components/OverlayLegend";
import { formatDayAndTime, useWeatherFormatters } from "@/weather/format";
import { useGridForecast, type WeatherLayerName } from "@/weather/gridForecast";
import { sampleFrame } from "@/weather/overlayGrid";
import { buildOverlayShapes } from "@/weather/overlayShapes";

const LAYER_TITLES = { wind: "Wind", waves: "Waves", rain: "Rain" };
const HALF_FRAME_INTERVAL_MS = 1.5 * HOUR_MS;

/** Draws the overlay. What it renders (legend, time slider) appears above the toolbar. */
export function WeatherLayer() {
  const { layers, weatherLayer } = useSettings();
  const viewport = useSettledViewport();
  return layers.weather && viewport ? <WeatherOverlay layer={weatherLayer} viewport={viewport} /> : null;
}

function WeatherOverlay({ layer, viewport }: { layer: WeatherLayerName; viewport: Viewport }) {
  const { name: theme, colors } = useTheme();
  const { formatWind, formatWave, formatRain } = useWeatherFormatters();
  const status = useGridForecast(layer, viewport);
  const forecast = status.entry?.forecast;
  // The choice is a time, not an index, so that it survives a newer forecast with other frames.
  const [chosenMs, setChosenMs] = useState(0);
  const frames = forecast?.frames.filter(({ time }) => Date.parse(time) + HALF_FRAME_INTERVAL_MS > status.nowMs) ?? [];
  const frame = frames.find(({ time }) => Date.parse(time) + HALF_FRAME_INTERVAL_MS > chosenMs) ?? frames.at(-1);
  const shapes = forecast && frame ? buildOverlayShapes(forecast, frame, viewport, theme) : [];
  useChartOverlay("weather", shapes, { zIndex: Z_INDEX.weather });

  const formatValue = { wind: formatWind, waves: formatWave, rain: formatRain }[layer];
  const centerValue =
    forecast && frame && formatValue(sampleFrame(forecast.area, frame, viewport.center)?.value ?? null);
  const frameTime = frame && formatDayAndTime(Date.parse(frame.time), status.nowMs);
  const title = LAYER_TITLES[layer] + (centerValue ? ` ${toText(centerValue)}` : "");
  return (
    <FloatingCard style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="headline" maxFontSizeMultiplier={1.3}>
            {frame ? `${title} · ${frameTime}` : title}
          </Text>
          {frame && <ForecastCaption status={status} />}
        </View>
        <IconButton
          icon={X}
          label="Hide weather overlay"
          color="text"
          background="separator"
          onPress={() => setLayerEnabled("weather", false)}
        />
      </View>
      {frame ? (
        <>
          {/* Slider passes its props to a native view, which reads only the accessibility* names. */}
          <Slider
            accessibilityLabel="Forecast time"
            accessibilityValue={{ text: frameTime }}
            aria-valuenow={frames.indexOf(frame)}
            style={styles.slider}
            step={1}
            maximumValue={Math.max(1, frames.length - 1)}
            disabled={frames.length < 2}
            tapToSeek
            value={frames.indexOf(frame)}
            onValueChange={(index) => setChosenMs(Date.parse((frames[index] ?? frame).time))}
            thumbTintColor={colors.accent}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.separator}
          />
          <OverlayLegend layer={layer} formatValue={formatValue} />
        </>
      ) : (
        <ForecastNotice status={{ ...status, entry: undefined, staleReason: null }} />
      )}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 6, paddingBottom: 14 },
  heading: { flexDirection: "row", alignItems: "center", marginRight: -8 },
  titles: { flex: 1 },
  slider: { height: TOUCH_TARGET, marginVertical: -4 },
});
