import { LinearGradient } from "expo-linear-gradient";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { listReliefBands } from "@/layers/shading";
import { buildReliefPaths, RELIEF_SIZE, sampleGradient, SHORE_LEVEL } from "@/premium/reliefShapes";
import { useTheme } from "@/ui/theme";

/** Fills its parent with a seabed lit from the north-west, which fades into the screen's background. */
export const ReliefPicture = memo(function ReliefPicture() {
  const { name, colors } = useTheme();
  const [paths] = useState(buildReliefPaths);
  const depthColors = listReliefBands({ theme: name, depthUnit: "m" }).map(({ color }) => color);
  const getWaterColor = (level: number) => sampleGradient(depthColors, 0.85 * (1 - level / SHORE_LEVEL));
  const [lightColor, shadowColor] = name === "day" ? [colors.card, colors.text] : [colors.accent, colors.waterDeepest];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: getWaterColor(0) }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${RELIEF_SIZE.width} ${RELIEF_SIZE.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {paths.map((path, level) => (
          <G key={level}>
            <Path d={path} transform="translate(3.5 4)" fill={shadowColor} fillOpacity={0.16} />
            <Path d={path} transform="translate(-0.8 -0.9)" fill={lightColor} fillOpacity={0.3} />
            {level < SHORE_LEVEL ? (
              <Path d={path} fill={getWaterColor(level)} />
            ) : (
              <Path d={path} fill={colors.land} stroke={colors.coastline} strokeWidth={0.8} />
            )}
          </G>
        ))}
      </Svg>
      <LinearGradient colors={[`${colors.background}00`, colors.background]} locations={[0, 0.9]} style={styles.fade} />
    </View>
  );
});

const styles = StyleSheet.create({ fade: { position: "absolute", left: 0, right: 0, bottom: -1, height: "42%" } });
