import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useSnapshot } from "valtio";

import { moveCamera, viewportState, zoomBy } from "@/chart/camera";
import { IconButton } from "@/ui/IconButton";
import { useFloatingStyle, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

export function ZoomControl({ isRow }: { isRow: boolean }) {
  return (
    <View style={[useFloatingStyle(), styles.zoom, isRow && styles.zoomRow]}>
      <IconButton icon={Plus} label="Zoom in" color="text" onPress={() => zoomBy(1)} />
      <IconButton icon={Minus} label="Zoom out" color="text" onPress={() => zoomBy(-1)} />
    </View>
  );
}

/** Shown while the chart is not north-up. */
export function CompassButton() {
  const { colors } = useTheme();
  const floatingStyle = useFloatingStyle();
  const bearingDeg = Math.round(useSnapshot(viewportState).viewport?.bearingDeg ?? 0);
  if (bearingDeg % 360 === 0) return null;
  return (
    <Touchable
      aria-label="Turn the chart north-up"
      onPress={() => moveCamera({ bearingDeg: 0 })}
      style={[floatingStyle, styles.compass]}
    >
      <Svg width={28} height={28} viewBox="0 0 28 28" style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
        <Path d="M14 1l5 13H9z" fill={colors.danger} />
        <Path d="M14 27l5-13H9z" fill={colors.secondaryText} />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  zoom: { padding: 2 },
  zoomRow: { flexDirection: "row-reverse" },
  compass: { width: 48, height: 48, alignItems: "center", justifyContent: "center" },
});
