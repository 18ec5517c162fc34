import { StyleSheet, View } from "react-native";

import { isAccurate } from "@/location/fix";
import { useFreshFix } from "@/location/state";
import { useFormatters } from "@/settings/formatters";
import { formatElapsedTime } from "@/tracks/format";
import { getElapsedMs, type Recording } from "@/tracks/recording";
import { Stat, StatRow } from "@/ui/Stat";
import { useTheme } from "@/ui/theme";
import { useNow } from "@/ui/time";

export function RecordingStats({ recording }: { recording: Recording }) {
  const { colors } = useTheme();
  const { formatDistance, formatSpeed } = useFormatters();
  const nowMs = useNow(1000);
  const fix = useFreshFix();
  const isPaused = recording.state === "paused";
  const speedKn = !isPaused && fix && isAccurate(fix) ? fix.speedKn : null;
  return (
    <StatRow>
      <Stat
        label={isPaused ? "Paused" : "Recording"}
        isLabelOptional={!isPaused}
        labelPrefix={
          <View style={[styles.dot, { backgroundColor: isPaused ? colors.secondaryText : colors.danger }]} />
        }
        quantity={formatElapsedTime(getElapsedMs(recording, nowMs))}
      />
      <Stat isLabelOptional label="Distance" quantity={formatDistance(recording.distanceM)} />
      <Stat isLabelOptional label="Speed" quantity={speedKn === null ? null : formatSpeed(speedKn)} />
    </StatRow>
  );
}

const styles = StyleSheet.create({ dot: { width: 9, height: 9, borderRadius: 5 } });
