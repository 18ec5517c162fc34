import { runWithLocationAccess } from "@/location/components/LocationAccessSheet";
import { getServices } from "@/platform/services";
import { TrackDetailSheet } from "@/tracks/components/TrackDetailSheet";
import { recorderState, resumeRecording, startRecording, stopRecording } from "@/tracks/recorder";
import { closeAllSheets, openSheet } from "@/ui/sheets";
import { showSaveError, showToast } from "@/ui/toast";

export function startOrResumeRecording(): void {
  void runWithLocationAccess("recording", () => void (recorderState.recording ? resumeRecording() : startRecording()));
}

export async function stopAndOpenTrack(): Promise<void> {
  try {
    const trackId = await stopRecording();
    if (trackId) {
      getServices().system.playHaptic("success");
      openSheet(<TrackDetailSheet trackId={trackId} />);
    } else {
      closeAllSheets();
      showToast("Nothing to save: there was no GPS position.");
    }
  } catch (error) {
    showSaveError(error);
  }
}
