import Pause from "lucide-react-native/icons/pause";
import { StyleSheet, View } from "react-native";

import { RecorderButtons } from "@/tracks/components/RecorderButtons";
import { RecordingNotices } from "@/tracks/components/RecordingNotices";
import { RecordingStats } from "@/tracks/components/RecordingStats";
import { pauseRecording, useRecorder } from "@/tracks/recorder";
import { FloatingCard } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";

export function RecordingCard() {
  const { recording } = useRecorder();
  if (!recording) return null;
  const isPaused = recording.state === "paused";
  return (
    <FloatingCard>
      <View style={styles.row}>
        <RecordingStats recording={recording} />
        {!isPaused && (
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
