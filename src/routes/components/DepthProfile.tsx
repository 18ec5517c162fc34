import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";

import type { Schemas } from "@/api/client";
import { toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { useSettings } from "@/settings/state";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

const WIDTH = 1000;
const HEIGHT = 56;

type Props = { samples: readonly Schemas["DepthSample"][]; shallowestM: number | undefined };

/** The least charted depth along a route, against the safety depth. */
export function DepthProfile({ samples, shallowestM }: Props) {
  const { colors } = useTheme();
  const { safetyM } = useSettings();
  const { formatDepth, formatLength } = useFormatters();
  const lengthM = samples.at(-1)?.distanceM || 1;
  const deepestM = Math.max(safetyM * 1.5, ...samples.map(({ depthM }) => depthM ?? 0));
  // The square root leaves room for the shallows, which matter most.
  const toY = (depthM = 0) => 1 + Math.sqrt(Math.max(0, depthM) / deepestM) * (HEIGHT - 3);
  const steps = samples
    .map(({ distanceM, depthM }) => `H${((distanceM / lengthM) * WIDTH).toFixed(1)}V${toY(depthM).toFixed(1)}`)
    .join("");
  const bottom = `M0 ${toY(samples[0]?.depthM)}${steps}`;
  const shallowest =
    shallowestM === undefined ? "unknown" : shallowestM < 0 ? "dries" : toText(formatDepth(shallowestM));

  return (
    <>
      <Svg aria-hidden width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Path d={`${bottom}V0H0z`} fill={colors.waterShallow} />
        <Path
          d={bottom}
          fill="none"
          stroke={colors.safetyContour}
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
        <Line
          x1={0}
          x2={WIDTH}
          y1={toY(safetyM)}
          y2={toY(safetyM)}
          stroke={colors.danger}
          strokeWidth={1}
          strokeDasharray="12 9"
        />
      </Svg>
      <View style={styles.legend}>
        <Text variant="secondary">
          Shallowest{" "}
          <Text variant="label" color={(shallowestM ?? 0) < safetyM ? "danger" : "text"}>
            {shallowest}
          </Text>
        </Text>
        <Text variant="label" color="accent">{`Safety depth ${toText(formatLength(safetyM))}`}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12 },
});
