import { subscribe } from "valtio";
import { subscribeKey } from "valtio/utils";

import { networkState } from "@/api/networkState";
import { advanceDownloadQueue } from "@/offline/downloadQueue";
import { loadRegions, removeUnusedFiles } from "@/offline/regionStore";
import { sendRegionsToRenderer, serveRenderer } from "@/offline/rendererAccess";
import { offlinePreferences, offlineState } from "@/offline/state";
import { scheduleUpdatePrompt } from "@/offline/updatePrompt";
import { subscribeToTier } from "@/premium/entitlement";
import { persistState } from "@/records/persistState";

function applyRegions(): void {
  sendRegionsToRenderer();
  advanceDownloadQueue();
}

/** Restores the regions and resumes their downloads. */
export async function startOfflineRegions(): Promise<void> {
  await Promise.all([loadRegions(), persistState("offline-preferences", offlinePreferences)]);
  serveRenderer();
  subscribeKey(offlineState, "regions", applyRegions, true);
  subscribeToTier(applyRegions);
  subscribe(networkState, advanceDownloadQueue);
  subscribe(offlinePreferences, advanceDownloadQueue);
  void removeUnusedFiles();
  applyRegions();
  scheduleUpdatePrompt();
}
