import { StyleSheet, View } from "react-native";

import { toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import type { ColorRole } from "@/ui/palette";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

type Props = { distanceM: number | null; radiusM: number; color: ColorRole };

export function GaugeBar({ distanceM, radiusM, color }: Props) {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, (distanceM ?? 0) / radiusM) * 100);
  return (
    <View
      role="progressbar"
      aria-label="Distance to the edge of the circle"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.separator }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

export function DistanceGauge(props: Props) {
  const { formatLength } = useFormatters();
  const distance = props.distanceM === null ? null : formatLength(props.distanceM, 0);
  return (
    <>
      <View style={styles.figures}>
        <View accessible role="group" aria-label={`Distance from anchor ${distance ? toText(distance) : "unknown"}`}>
          <Text
            variant="value"
            color={props.color === "danger" ? "danger" : "text"}
            maxFontSizeMultiplier={1.3}
            style={styles.distance}
          >
            {distance?.value ?? "–"}
            <Text variant="secondary" maxFontSizeMultiplier={1.3} style={styles.unit}>
              {distance && `\u2009${distance.unit}`}
            </Text>
          </Text>
        </View>
        <Text variant="secondary">Alarm beyond {toText(formatLength(props.radiusM, 0))}</Text>
      </View>
      <GaugeBar {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
  distance: { fontSize: 56, letterSpacing: -1.5 },
  unit: { fontSize: 22, fontWeight: "400", letterSpacing: 0 },
  bar: { height: 10, borderRadius: 5 },
});
