import Pause from "lucide-react-native/icons/pause";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RecorderButtons } from "@/tracks/components/RecorderButtons";
import { RecordingNotices } from "@/tracks/components/RecordingNotices";
import { RecordingStats } from "@/tracks/components/RecordingStats";
import { pauseRecording, useRecorder } from "@/tracks/recorder";
import { FloatingCard } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";

/** In a narrower window the figures need the whole row, and Pause is in the recorder sheet only. */
const MIN_WIDTH_FOR_PAUSE_BUTTON = 370;

export function RecordingCard() {
  const { width } = useWindowDimensions();
  const { recording } = useRecorder();
  if (!recording) return null;
  const isPaused = recording.state === "paused";
  return (
    <FloatingCard>
      <View style={styles.row}>
        <RecordingStats recording={recording} />
        {!isPaused && width >= MIN_WIDTH_FOR_PAUSE_BUTTON && (
          <IconButton
            icon={Pause}
            label="Pause recording"
            background="accentTint"
            onPress={() => void pauseRecording()}
          />
        )}
      </View>
      <RecordingNotices recording={recording} />
      {isPaused && <RecorderButtons />}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center", gap: 6 } });
