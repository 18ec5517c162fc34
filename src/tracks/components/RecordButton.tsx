import CircleDot from "lucide-react-native/icons/circle-dot";

import { startOrResumeRecording } from "@/tracks/components/recorderCommands";
import { RecorderSheet } from "@/tracks/components/RecorderSheet";
import { useRecorder } from "@/tracks/recorder";
import { openSheet } from "@/ui/sheets";
import { ToolbarButton } from "@/ui/ToolbarButton";

export function RecordButton() {
  const hasRecording = useRecorder().recording !== null;
  return (
    <ToolbarButton
      icon={CircleDot}
      label="Record"
      color={hasRecording ? "danger" : "text"}
      onPress={hasRecording ? () => openSheet(<RecorderSheet />) : startOrResumeRecording}
    />
  );
}
