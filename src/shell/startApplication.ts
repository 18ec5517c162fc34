import { noticeState } from "@/about/noticeState";
import { startAccount } from "@/account/start";
import { apiClient } from "@/api/client";
import { startNetworkMonitor } from "@/api/networkState";
import { startChart } from "@/chart/start";
import { startDevices } from "@/devices/start";
import { startGpx } from "@/gpx/start";
import { startLocationFeatures } from "@/location/start";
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
import { showError } from "@/ui/toast";
import { startWeather } from "@/weather/start";

/** One failing feature must not keep the others, above all the anchor watch, from starting. */
async function startFeatures(startFunctions: (() => Promise<void>)[]): Promise<void> {
  const results = await Promise.allSettled(startFunctions.map((startFeature) => startFeature()));
  for (const result of results) {
    if (result.status === "rejected")
      showError("Part of Leadline didn’t start. Close the app and open it again.", result.reason);
  }
}

/** Restores stored state and starts the background work. It needs no UI. It rejects when the user's records cannot be read. */
export async function startApplication(services: Services): Promise<void> {
  provideServices(services);
  apiClient.defaults.baseURL = services.apiUrl;
  startNetworkMonitor();
  await Promise.all([loadSettings(), loadRecords(), persistState("notice", noticeState)]);
  await startFeatures([startAccount, startGpx, startChart]);
  await startFeatures([
    startLocationFeatures,
    loadNavigation,
    startOfflineRegions,
    startDevices,
    startWeather,
    startPlaceCache,
  ]);
  await startFeatures([startSync, startBilling]);
  startThemeSchedule();
}
