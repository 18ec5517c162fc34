import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { viewportState } from "@/chart/camera";
import { getScale } from "@/chart/scale";
import { useChartSummary } from "@/chart/summary";
import { useSettings } from "@/settings/state";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

const MAX_BAR_WIDTH = 84;

/** The scale, the depth unit and the chart's source. */
export function ScaleBar() {
  const { colors } = useTheme();
  const { units, depthUnit } = useSettings();
  const source = useChartSummary()?.isSample ? "Sample data" : "NOAA";
  const metersPerPoint = useSnapshot(viewportState).viewport?.metersPerPoint;
  if (!metersPerPoint) return null;

  const { label, lengthM } = getScale(MAX_BAR_WIDTH * metersPerPoint, units, depthUnit);
  return (
    <View style={[styles.container, { backgroundColor: `${colors.card}D0` }]}>
      <Text variant="caption" color="text" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <View style={[styles.bar, { width: lengthM / metersPerPoint, borderColor: colors.text }]} />
      <Text variant="caption" color="text" maxFontSizeMultiplier={1.2} style={styles.credit}>
        {`Depths in ${depthUnit === "ft" ? "feet" : "metres"} · ${source}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: "100%", paddingHorizontal: 8, paddingVertical: 5, borderRadius: 10, pointerEvents: "none" },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, marginBottom: 3 },
  credit: { fontSize: 12, fontWeight: "400" },
});
