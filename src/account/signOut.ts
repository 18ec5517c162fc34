import { queueRevocation, revokePendingTokens } from "@/account/revocation";
import { clearSession, discardToken, sessionState } from "@/account/session";
import { apiClient } from "@/api/client";
import { applyEntitlement } from "@/premium/entitlement";
import { trackStore } from "@/records/stores";
import { eraseLocalData } from "@/sync/engine";
import { getLocalData } from "@/sync/localData";
import { runWithoutSync } from "@/sync/scheduler";
import { syncHistory } from "@/sync/state";
import { trackGeometryStore } from "@/tracks/geometryStore";

/** The session goes last, so that an interruption cannot leave records behind for the next account. */
async function removeAccountFromPhone(): Promise<void> {
  await eraseLocalData(getLocalData());
  await trackGeometryStore.removeWhere((trackId) => !trackStore.get(trackId));
  await clearSession();
  await applyEntitlement(null);
  syncHistory.lastSyncAtMs = null;
}

/** Removes the account's records from the phone, unsynced ones too. It works offline. */
export async function signOut(): Promise<void> {
  await runWithoutSync(async () => {
    if (sessionState.token) await queueRevocation(sessionState.token);
    await removeAccountFromPhone();
  });
  revokePendingTokens().catch(console.warn);
}

/** Removes nothing from the phone unless the server confirms the deletion. */
export function deleteAccount(): Promise<void> {
  return runWithoutSync(async () => {
    await apiClient.delete("/account");
    await discardToken();
    await removeAccountFromPhone();
  });
}
