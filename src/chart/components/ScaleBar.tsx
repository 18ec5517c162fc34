import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { viewportState } from "@/chart/camera";
import { getScale } from "@/chart/scale";
import { useChartSummary } from "@/chart/summary";
import { useSettings } from "@/settings/state";
import { useWindowClass } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

const MAX_BAR_WIDTH = 72;

/** The scale, the depth unit and the chart's source. */
export function ScaleBar() {
  const { colors } = useTheme();
  const { units, depthUnit } = useSettings();
  const source = useChartSummary()?.isSample ? "Sample data" : "NOAA";
  const metersPerPoint = useSnapshot(viewportState).viewport?.metersPerPoint;
  const { isWide, isShort } = useWindowClass();
  if (!metersPerPoint) return null;

  // On a small phone the row of buttons leaves about 90 pt.
  const isBesideButtonRow = isShort && !isWide;
  const unitName = depthUnit === "ft" ? "feet" : "metres";
  const { label, lengthM } = getScale(MAX_BAR_WIDTH * metersPerPoint, units, depthUnit);
  return (
    <View style={[styles.container, { backgroundColor: `${colors.card}D0` }]}>
      <Text variant="caption" color="text" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <View style={[styles.bar, { width: lengthM / metersPerPoint, borderColor: colors.text }]} />
      <Text variant="caption" color="text" maxFontSizeMultiplier={1.2} style={styles.credit}>
        {isBesideButtonRow ? `Depths in ${depthUnit}\n${source}` : `Depths in ${unitName} · ${source}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: "100%", paddingHorizontal: 8, paddingVertical: 5, borderRadius: 10, pointerEvents: "none" },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, marginBottom: 3 },
  credit: { fontSize: 12, fontWeight: "400" },
});
