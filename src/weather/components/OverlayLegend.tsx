import { StyleSheet, View } from "react-native";

import type { Quantity } from "@/geo/units";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { getRampColor, RAMP_STOPS } from "@/weather/colorRamps";
import type { WeatherLayerName } from "@/weather/gridForecast";

type Props = { layer: WeatherLayerName; formatValue(value: number): Quantity | null };

/** A stop that is round in one unit is not in another: 0.39 becomes 0.4. */
function roundLabel(value: number): string {
  return String(value < 1 ? Number(value.toPrecision(1)) : value);
}

/** The ramp's colours over deep water, as the chart shows them. */
export function OverlayLegend({ layer, formatValue }: Props) {
  const { name, colors } = useTheme();
  const stops = RAMP_STOPS[layer];
  const labels = stops.map((stop) => roundLabel(Number(formatValue(stop)?.value)));
  const unit = formatValue(0)?.unit;
  return (
    <View accessible role="img" aria-label={`Colour scale from 0 to ${labels.at(-1)} ${unit}`} style={styles.legend}>
      <View style={[styles.ramp, { backgroundColor: colors.waterDeepest }]}>
        {stops.map((stop, index) => (
          <View key={stop} style={[styles.swatch, { backgroundColor: getRampColor(layer, stop, name) }]}>
            <Text variant="caption" color="text" maxFontSizeMultiplier={1.2}>
              {labels[index]}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", alignItems: "center", gap: 8 },
  ramp: { flex: 1, flexDirection: "row", borderRadius: 6, overflow: "hidden" },
  swatch: { flex: 1, alignItems: "center", paddingVertical: 2 },
});
