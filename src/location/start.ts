import { AppState, type NativeEventSubscription } from "react-native";

import { refreshAnchorWatch, restoreAnchorWatch } from "@/anchor/actions";
import { anchorState } from "@/anchor/state";
import { restoration } from "@/location/handleFixes";
import { locationState } from "@/location/state";
import { type LocationNeed, restoreLocationNeeds, setIsForeground } from "@/location/updates";
import { recorderState, restoreRecording } from "@/tracks/recorder";
import { showError } from "@/ui/toast";

let appStateSubscription: NativeEventSubscription | undefined;

/** Starts the location task if the watch or the recording needs it, and stops it otherwise. */
function resumeLocationUpdates(): Promise<void> {
  const needs: LocationNeed[] = [];
  if (anchorState.watch) needs.push("anchorWatch");
  if (recorderState.recording?.state === "recording") needs.push("recording");
  locationState.isForeground = AppState.currentState !== "background";

  appStateSubscription?.remove();
  appStateSubscription = AppState.addEventListener("change", (status) => {
    // iOS is "inactive" under a permission prompt, and on its way to either other state.
    if (status === "inactive") return;
    void setIsForeground(status === "active");
    if (status === "active") void refreshAnchorWatch();
  });
  return restoreLocationNeeds(needs);
}

/** Restores the anchor watch and its location updates. It depends on no other feature, and never rejects. */
export async function startAnchorWatch(): Promise<void> {
  restoration.anchorWatch = restoreAnchorWatch().catch((error) =>
    showError("Your anchor watch could not be restored. Set it again.", error),
  );
  await restoration.anchorWatch;
  // Without a watch the task is left as it is, because a recording may still need it.
  if (anchorState.watch) await resumeLocationUpdates();
}

/**
 * Restores the recording once `recordsLoaded` has settled, since the track store shows whether it was already saved.
 * Must be called after startAnchorWatch. Never rejects.
 */
export async function startRecorder(recordsLoaded?: Promise<unknown>): Promise<void> {
  restoration.recording = Promise.allSettled([recordsLoaded])
    .then(restoreRecording)
    .catch((error) => showError("Your unfinished recording could not be read.", error));
  await Promise.all([restoration.anchorWatch, restoration.recording]);
  await resumeLocationUpdates();
}
