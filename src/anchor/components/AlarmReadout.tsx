import { StyleSheet, View } from "react-native";

import { useWatchSummary } from "@/anchor/useWatchSummary";
import type { AnchorWatch } from "@/anchor/watch";
import { getBearingDeg } from "@/geo/distance";
import { formatBearing, toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import type { ColorRole } from "@/ui/palette";
import { Text } from "@/ui/Text";
import { formatTime } from "@/ui/time";

/** Where the boat is now, which can differ from where it was when the alarm started. */
export function AlarmReadout({ watch, color }: { watch: AnchorWatch; color: ColorRole }) {
  const { status, boat, distanceM } = useWatchSummary(watch);
  const { formatLength } = useFormatters();
  if (!boat || distanceM === null) {
    return (
      <Text variant="headline" color={color} style={[styles.readout, styles.centered]}>
        No position since {formatTime(watch.lastFixAtMs)}
      </Text>
    );
  }
  const recoveryText = watch.alarmCause === "gpsLost" ? "GPS is back" : "Back inside the circle";
  return (
    <View style={styles.readout}>
      <Text variant="value" color={color} maxFontSizeMultiplier={1} style={styles.distance}>
        {toText(formatLength(distanceM, 0))}
      </Text>
      <Text variant="headline" color={color} maxFontSizeMultiplier={1.5} style={styles.centered}>
        from the anchor · limit {toText(formatLength(watch.radiusM, 0))}
      </Text>
      <Text color={color} maxFontSizeMultiplier={1.5} style={styles.centered}>
        {status === "holding" ? recoveryText : `The anchor bears ${toText(formatBearing(getBearingDeg(boat, watch)))}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { marginTop: 12, alignItems: "center", gap: 4 },
  distance: { fontSize: 72, letterSpacing: -2 },
  centered: { textAlign: "center" },
});
