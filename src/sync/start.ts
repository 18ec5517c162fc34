import { AppState } from "react-native";
import { subscribeKey } from "valtio/utils";
import { sessionState } from "@/account/session";
import { networkState } from "@/api/networkState";
import { subscribeToResume } from "@/api/resume";
import { getServices } from "@/platform/services";
import { persistState } from "@/records/persistState";
import { settingsState } from "@/settings/state";
import { openLiveChannel } from "@/sync/liveChannel";
import { getLocalData } from "@/sync/localData";
import {
  requestSync,
  requestSyncAfterEdit,
  requestSyncToCursor,
  runWithoutSync,
  updateQueueStatus,
} from "@/sync/scheduler";
import { syncHistory, syncStatus } from "@/sync/state";

let closeLiveChannel: (() => void) | undefined;
let unsubscribeFunctions: (() => void)[] = [];

/** In the background the channel is closed, because its pings would keep the radio on through an anchor watch. */
function reopenLiveChannel(): void {
  const { token } = sessionState;
  closeLiveChannel?.();
  closeLiveChannel =
    token && networkState.isOnline && AppState.currentState !== "background"
      ? openLiveChannel(getServices(), token, ({ cursor }) => requestSyncToCursor(cursor))
      : undefined;
}

function handleRecordChange(): void {
  updateQueueStatus();
  // The end of an active run checks the queue itself.
  if (syncStatus.queuedCount > 0 && !syncStatus.isSyncing) requestSyncAfterEdit();
}

/** Starts cloud sync. It does not wait for the network. */
export async function startSync(): Promise<void> {
  for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  await runWithoutSync(() => persistState("sync-history", syncHistory));
  const appStateSubscription = AppState.addEventListener("change", reopenLiveChannel);
  unsubscribeFunctions = [
    ...Object.values(getLocalData().collections).map(({ store }) => store.subscribe(handleRecordChange)),
    subscribeKey(settingsState, "updatedAt", requestSyncAfterEdit),
    subscribeKey(sessionState, "token", requestSync),
    subscribeKey(sessionState, "token", reopenLiveChannel),
    subscribeKey(networkState, "isOnline", reopenLiveChannel),
    subscribeToResume(requestSync),
    () => appStateSubscription.remove(),
  ];
  updateQueueStatus();
  reopenLiveChannel();
}
