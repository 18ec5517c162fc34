import { useSnapshot } from "valtio";

import { LocationProblemNotice } from "@/location/components/LocationProblemNotice";
import { isAccurate } from "@/location/fix";
import { locationState, useFreshFix } from "@/location/state";
import { dismissInterruption, useRecorder } from "@/tracks/recorder";
import type { Recording } from "@/tracks/recording";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { formatTime } from "@/ui/time";

export function RecordingNotices({ recording: { state, interruptedAtMs } }: { recording: Recording }) {
  const { hasStorageError } = useRecorder();
  const { access } = useSnapshot(locationState);
  const fix = useFreshFix();
  const isRecording = state === "recording";
  return (
    <>
      {isRecording && <LocationProblemNotice subject="Recording" />}
      {isRecording && access === "granted" && !(fix && isAccurate(fix)) && (
        <Text role="status" variant="secondary" color="warning">
          {fix ? "GPS is too weak to record. Waiting for a better signal." : "Waiting for GPS…"}
        </Text>
      )}
      {hasStorageError && (
        <Notice
          tone="danger"
          title="Your track isn’t being saved"
          detail="Free up some space before you close Leadline."
        />
      )}
      {interruptedAtMs !== null && (
        <Notice
          tone="warning"
          title={`Recording was interrupted at ${formatTime(interruptedAtMs)}`}
          detail={`Everything up to then is kept. ${isRecording ? "It is running again." : "Resume it, or save it."}`}
          action={isRecording ? { label: "OK", onPress: () => void dismissInterruption() } : undefined}
        />
      )}
    </>
  );
}
