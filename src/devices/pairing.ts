import type { AxiosInstance } from "axios";
import { removeBaselines } from "@/devices/exchange/baselines";
import { pollAccess, requestAccess, type AccessFailure } from "@/devices/signalK/access";
import { getClientConfig, getFailureStatus, getVesselId } from "@/devices/signalK/client";
import { deviceSecrets, devicesState, getPairing, type Pairing } from "@/devices/state";
import { getServices } from "@/platform/services";
import { throwIfCancelled } from "@/utils/task";

const POLL_INTERVAL_MS = 2000;

const getTokenKey = (deviceId: string) => `plotter-token.${deviceId}`;

/** A client of its own for each plotter: the account's token is only ever on `apiClient`. */
export function createPlotterClient(baseUrl: string, token: string | null): AxiosInstance {
  return getServices().discovery.createClient(getClientConfig(baseUrl, token));
}

/**
 * Asks the server at `baseUrl` for access, waits for its owner's answer, and stores the pairing.
 * Resolves to null on success. Rejects with a CancelledError when `signal` ends the wait.
 */
export async function pairDevice(
  deviceId: string,
  baseUrl: string,
  signal: AbortSignal,
  onPending: () => void,
): Promise<AccessFailure | null> {
  const { clock, storage, system } = getServices();
  const http = createPlotterClient(baseUrl, null);
  // The server refuses a second request under one client id, so each attempt has its own.
  let access = await requestAccess(http, system.createUuid());
  while (access.status === "pending") {
    throwIfCancelled(signal);
    onPending();
    await new Promise<void>((resolve) => clock.setTimer(resolve, POLL_INTERVAL_MS));
    access = await pollAccess(http, access.href);
  }
  throwIfCancelled(signal);
  if (access.status === "failed") return access.failure;

  let vesselId: string;
  try {
    vesselId = await getVesselId(createPlotterClient(baseUrl, access.token));
  } catch (error) {
    return getFailureStatus(error) === null ? "unreachable" : "requestsDisabled";
  }
  // What another server lacks was never deleted from it.
  if (getPairing(deviceId)?.vesselId !== vesselId) await removeBaselines(storage, deviceId);
  await savePairing({ deviceId, baseUrl, vesselId }, access.token);
  return null;
}

export async function savePairing(pairing: Pairing, token: string | null): Promise<void> {
  const { secureStore } = getServices();
  const key = getTokenKey(pairing.deviceId);
  await (token === null ? secureStore.deleteItem(key) : secureStore.setItem(key, token));
  deviceSecrets.plotterTokens[pairing.deviceId] = token;
  setPairing(pairing);
}

export function setPairing(pairing: Pairing): void {
  devicesState.pairings = [pairing, ...devicesState.pairings.filter(({ deviceId }) => deviceId !== pairing.deviceId)];
}

export async function forgetPairing(deviceId: string): Promise<void> {
  const { secureStore, storage } = getServices();
  devicesState.pairings = devicesState.pairings.filter((pairing) => pairing.deviceId !== deviceId);
  delete deviceSecrets.plotterTokens[deviceId];
  await removeBaselines(storage, deviceId);
  await secureStore.deleteItem(getTokenKey(deviceId));
}

export async function loadPlotterTokens(): Promise<void> {
  for (const { deviceId } of devicesState.pairings) {
    deviceSecrets.plotterTokens[deviceId] = await getServices().secureStore.getItem(getTokenKey(deviceId));
  }
}
