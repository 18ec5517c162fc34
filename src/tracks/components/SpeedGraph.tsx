import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";

import { toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

const WIDTH = 320;
const HEIGHT = 72;
const TOP_MARGIN = 4;

type Props = { speedsKn: readonly number[]; maxSpeedKn: number };

export function SpeedGraph({ speedsKn, maxSpeedKn }: Props) {
  const { colors } = useTheme();
  const { formatSpeed } = useFormatters();
  const getY = (speedKn: number) => HEIGHT - (speedKn / Math.max(1, maxSpeedKn)) * (HEIGHT - TOP_MARGIN);
  const line = speedsKn
    .map((speedKn, index) => `${index === 0 ? "M" : "L"}${(index / (speedsKn.length - 1)) * WIDTH} ${getY(speedKn)}`)
    .join("");
  const topSpeedText = `Top ${toText(formatSpeed(maxSpeedKn))}`;
  return (
    <View accessible role="img" aria-label={`Speed graph. ${topSpeedText}`} style={styles.graph}>
      <View style={styles.titles}>
        <Text variant="label">Speed</Text>
        <Text variant="secondary">{topSpeedText}</Text>
      </View>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Path d={`${line}V${HEIGHT}H0Z`} fill={colors.track} fillOpacity={0.16} />
        <Line
          x2={WIDTH}
          y1={getY(maxSpeedKn)}
          y2={getY(maxSpeedKn)}
          stroke={colors.secondaryText}
          strokeOpacity={0.5}
          strokeDasharray="3 4"
        />
        <Path d={line} fill="none" stroke={colors.track} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { gap: 6 },
  titles: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
