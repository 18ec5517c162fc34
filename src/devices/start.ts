import { subscribeKey } from "valtio/utils";
import { sessionState } from "@/account/session";
import { forgetPairing, loadPlotterTokens } from "@/devices/pairing";
import { deviceSecrets, devicesState } from "@/devices/state";
import { persistState } from "@/records/persistState";
import { showSaveError } from "@/ui/toast";

/** Sign-out removes the account's records. A baseline that outlived them would read as the deletion of each. */
async function followAccount(): Promise<void> {
  const userId = sessionState.account?.id ?? null;
  if (userId === devicesState.userId) return;
  const { pairings } = devicesState;
  Object.assign(devicesState, { userId, devices: [] });
  deviceSecrets.cloudTokens = {};
  await Promise.all(pairings.map(({ deviceId }) => forgetPairing(deviceId)));
}

/** Restores the devices and their pairings. */
export async function startDevices(): Promise<void> {
  await persistState("devices", devicesState);
  subscribeKey(sessionState, "account", () => void followAccount().catch(showSaveError));
  await followAccount();
  await loadPlotterTokens();
}
