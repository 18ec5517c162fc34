import { StyleSheet, View } from "react-native";

import { type DepthUnit, formatLength, METERS_PER_DEPTH_UNIT } from "@/geo/units";
import { getShadingColors, listReliefBands, listSafeBands, type ShadingBand } from "@/layers/shading";
import { useHasPremium } from "@/premium/entitlement";
import { useSettings } from "@/settings/state";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

const MAX_BAND_COUNT = 7;
const RELIEF_BAND_COUNT = 6;
const BAND_WIDTH = 22;
const PADDING = 8;

function BandScale({ bands, unit }: { bands: readonly ShadingBand[]; unit: DepthUnit }) {
  return (
    <View style={styles.row}>
      {bands.map(({ fromM, color }) => (
        <View key={color} style={styles.band}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption" color="text" maxFontSizeMultiplier={1} style={styles.tick}>
            {formatLength(fromM, unit, fromM / METERS_PER_DEPTH_UNIT[unit] < 6 ? 1 : 0).value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The legend of the Premium depth layers, above the scale bar. */
export function LayerLegend() {
  const { name: theme, colors } = useTheme();
  const { layers, depthUnit, palette, shallowM, safetyM, highlightRangeM } = useSettings();
  const hasPremium = useHasPremium();
  if (!hasPremium || !(layers.relief || layers.bathy || layers.shading)) return null;

  const { shallow, caution, highlight } = getShadingColors({ theme, palette });
  const shadingBands = [
    ...(shallowM > 0 ? [{ fromM: 0, color: shallow }] : []),
    ...(shallowM < safetyM ? [{ fromM: shallowM, color: caution }] : []),
    ...listSafeBands({ theme, palette, depthUnit, safetyM }),
  ].slice(0, MAX_BAND_COUNT);
  const reliefBands = listReliefBands({ theme, depthUnit }).slice(0, RELIEF_BAND_COUNT);
  return (
    <View style={[styles.container, { backgroundColor: `${colors.card}E6` }]}>
      <Text variant="caption" color="text" maxFontSizeMultiplier={1.2}>
        Interpolated depths
      </Text>
      {(layers.shading || layers.relief) && (
        <BandScale bands={layers.shading ? shadingBands : reliefBands} unit={depthUnit} />
      )}
      {layers.shading && highlightRangeM && (
        <View style={[styles.row, styles.highlight]}>
          <View style={[styles.dot, { backgroundColor: highlight }]} />
          <Text variant="caption" color="text" maxFontSizeMultiplier={1.2}>
            {`${highlightRangeM.map((depthM) => formatLength(depthM, depthUnit).value).join("–")} ${depthUnit}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen the legend is wider than its column, and extends above the row of buttons.
  container: {
    minWidth: MAX_BAND_COUNT * BAND_WIDTH + 2 * PADDING,
    gap: 3,
    paddingHorizontal: PADDING,
    paddingVertical: 5,
    borderRadius: 10,
    pointerEvents: "none",
  },
  row: { flexDirection: "row" },
  band: { flexGrow: 1, width: BAND_WIDTH },
  swatch: { height: 7 },
  tick: { fontSize: 11, fontWeight: "400" },
  highlight: { alignItems: "center", gap: 5 },
  dot: { width: 10, height: 10, borderRadius: 3 },
});
