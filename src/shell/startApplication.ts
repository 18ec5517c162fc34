import { noticeState } from "@/about/noticeState";
import { startAccount } from "@/account/start";
import { anchorState } from "@/anchor/state";
import { apiClient } from "@/api/client";
import { startNetworkMonitor } from "@/api/networkState";
import { startChart } from "@/chart/start";
import { startDevices } from "@/devices/start";
import { startGpx } from "@/gpx/start";
import { startAnchorWatch, startRecorder } from "@/location/start";
import { startOfflineRegions } from "@/offline/start";
import { provideServices, type Services } from "@/platform/services";
import { startBilling } from "@/premium/startBilling";
import { persistState } from "@/records/persistState";
import { loadRecords } from "@/records/stores";
import { loadNavigation } from "@/routes/navigation";
import { startPlaceCache } from "@/search/placeCache";
import { loadSettings } from "@/settings/state";
import { startThemeSchedule } from "@/settings/themeSchedule";
import { startSync } from "@/sync/start";
import { removeOrphanedPoints } from "@/tracks/actions";
import { recorderState } from "@/tracks/recorder";
import { loadShownTracks } from "@/tracks/shownTracks";
import { showError } from "@/ui/toast";
import { startWeather } from "@/weather/start";

/** One failing feature must not keep the others from starting. */
async function startFeatures(startFunctions: (() => Promise<void>)[]): Promise<void> {
  const results = await Promise.allSettled(startFunctions.map((startFeature) => startFeature()));
  for (const result of results) {
    if (result.status === "rejected")
      showError("Part of Leadline didn’t start. Close the app and open it again.", result.reason);
  }
}

/** The points of an import that is not recovered yet have no track, and would count as orphaned. */
async function repairRecords(): Promise<void> {
  await startGpx();
  await removeOrphanedPoints();
}

/**
 * Restores stored state and starts the features. When settings or records cannot be read it rejects, with only
 * the anchor watch and the recording started, and may be called again.
 */
export async function restoreApplication(): Promise<void> {
  // Storage serves reads in order, so the watch goes first. A retry leaves a running watch or recording untouched.
  const watchStarted = anchorState.watch ? null : startAnchorWatch();
  const dataLoaded = Promise.all([loadSettings(), loadRecords(), persistState("notice", noticeState)]);
  const recorderStarted = recorderState.recording ? null : startRecorder(dataLoaded);
  await Promise.all([watchStarted, recorderStarted]);
  await dataLoaded;
  await startFeatures([startAccount, repairRecords, startChart, loadShownTracks]);
  await startFeatures([loadNavigation, startOfflineRegions, startDevices, startWeather, startPlaceCache]);
  await startFeatures([startSync, startBilling]);
}

/** Called once by each entry point. It needs no UI, and settles as restoreApplication does. */
export async function startApplication(services: Services): Promise<void> {
  provideServices(services);
  apiClient.defaults.baseURL = services.apiUrl;
  const restored = restoreApplication();
  startNetworkMonitor();
  startThemeSchedule();
  await restored;
}
