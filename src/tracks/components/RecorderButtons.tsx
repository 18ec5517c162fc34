import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";

import { startOrResumeRecording, stopAndOpenTrack } from "@/tracks/components/recorderCommands";
import { pauseRecording, useRecorder } from "@/tracks/recorder";
import { Button, ButtonRow } from "@/ui/Button";

export function RecorderButtons() {
  const { recording, isSaving } = useRecorder();
  const toggleAction =
    recording?.state === "paused"
      ? { icon: Play, label: "Resume", onPress: startOrResumeRecording }
      : { icon: Pause, label: "Pause", onPress: () => void pauseRecording() };
  return (
    <ButtonRow>
      <Button variant="secondary" isDisabled={isSaving} {...toggleAction} />
      <Button label="Stop and save" isBusy={isSaving} onPress={() => void stopAndOpenTrack()} />
    </ButtonRow>
  );
}
