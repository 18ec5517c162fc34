import Pause from "lucide-react-native/icons/pause";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { RecorderButtons } from "@/tracks/components/RecorderButtons";
import { RecordingNotices } from "@/tracks/components/RecordingNotices";
import { RecordingStats } from "@/tracks/components/RecordingStats";
import { pauseRecording, useRecorder } from "@/tracks/recorder";
import { FloatingCard } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { useWindowClass } from "@/ui/layout";

/** In a narrower card, or with large text, the figures need the whole row, and Pause is in the recorder sheet only. */
const MIN_ROW_WIDTH_FOR_PAUSE_BUTTON = 314;

export function RecordingCard() {
  const { hasLargeText } = useWindowClass();
  const [rowWidth, setRowWidth] = useState(0);
  const { recording } = useRecorder();
  if (!recording) return null;
  const isPaused = recording.state === "paused";
  return (
    <FloatingCard>
      <View style={styles.row} onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}>
        <RecordingStats recording={recording} />
        {!isPaused && !hasLargeText && rowWidth >= MIN_ROW_WIDTH_FOR_PAUSE_BUTTON && (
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
