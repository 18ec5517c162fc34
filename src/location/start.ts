import { AppState, type NativeEventSubscription } from "react-native";

import { refreshAnchorWatch, restoreAnchorWatch } from "@/anchor/actions";
import { anchorState } from "@/anchor/state";
import { createLocationState, locationState } from "@/location/state";
import { type LocationNeed, restoreLocationNeeds, setIsForeground } from "@/location/updates";
import { removeOrphanedPoints } from "@/tracks/actions";
import { recorderState, restoreRecording } from "@/tracks/recorder";
import { loadShownTracks } from "@/tracks/shownTracks";
import { showError } from "@/ui/toast";

let appStateSubscription: NativeEventSubscription | undefined;

/** Restores the recording and the anchor watch, and starts location updates if one needs them. */
export async function startLocationFeatures(): Promise<void> {
  Object.assign(locationState, createLocationState());
  await Promise.all([
    restoreAnchorWatch().catch((error) => showError("Your anchor watch could not be restored. Set it again.", error)),
    restoreRecording().catch((error) => showError("Your unfinished recording could not be read.", error)),
  ]);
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
  await Promise.all([restoreLocationNeeds(needs), loadShownTracks(), removeOrphanedPoints()]);
}
