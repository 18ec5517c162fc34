import { apiClient, getApiFailure, type Schemas } from "@/api/client";
import { forgetPairing, savePairing } from "@/devices/pairing";
import { deviceSecrets, devicesState, getPairing, type Device } from "@/devices/state";
import { showError, showToast } from "@/ui/toast";

/** A reply that arrives after a change of account is dropped. */
function storeDevice({ token, ...device }: Schemas["Device"]): Device {
  if (device.userId !== devicesState.userId) return device;
  const index = devicesState.devices.findIndex(({ id }) => id === device.id);
  devicesState.devices[index < 0 ? devicesState.devices.length : index] = device;
  if (token) deviceSecrets.cloudTokens[device.id] = token;
  return device;
}

export async function refreshDevices(signal?: AbortSignal): Promise<void> {
  const { userId } = devicesState;
  const { devices } = (await apiClient.get<{ devices?: Device[] }>("/devices", { signal })).data;
  // A marina's Wi-Fi login page answers every request with 200.
  if (!devices || userId !== devicesState.userId) return;
  devicesState.devices = devices;
  const removedPairings = devicesState.pairings.filter(({ deviceId }) => !devices.some(({ id }) => id === deviceId));
  await Promise.all(removedPairings.map(({ deviceId }) => forgetPairing(deviceId)));
}

/** Registers a device, or updates the one with the same serial number. */
export async function registerDevice({
  serial,
  model,
  softwareVersion,
}: Schemas["DeviceRegistration"]): Promise<Device> {
  return storeDevice((await apiClient.post<Schemas["Device"]>("/devices", { serial, model, softwareVersion })).data);
}

export async function replaceCloudToken(deviceId: string): Promise<void> {
  storeDevice((await apiClient.post<Schemas["Device"]>(`/devices/${deviceId}/token`)).data);
}

/** Tells the user's other phones the time of a sync over Wi-Fi. */
export async function recordLocalSync(deviceId: string): Promise<void> {
  storeDevice((await apiClient.post<Schemas["Device"]>(`/devices/${deviceId}/syncs`)).data);
}

/** Undo registers the device again with its pairing. Its old cloud token stays revoked. */
export async function removeDevice(device: Device): Promise<void> {
  const pairing = getPairing(device.id);
  const plotterToken = deviceSecrets.plotterTokens[device.id] ?? null;
  await apiClient.delete(`/devices/${device.id}`, { validateStatus: (status) => status === 204 || status === 404 });
  devicesState.devices = devicesState.devices.filter(({ id }) => id !== device.id);
  await forgetPairing(device.id);

  async function restoreDevice(): Promise<void> {
    const { id } = await registerDevice(device);
    if (pairing) await savePairing({ ...pairing, deviceId: id }, plotterToken);
    showToast(`${device.model} is back, with a new cloud key`);
  }
  showToast(`Removed ${device.model}`, { label: "Undo", onPress: () => void restoreDevice().catch(showRequestError) });
}

export function describeRequestError(error: unknown): string {
  const failure = getApiFailure(error);
  if (failure.kind === "unreachable") return "Can’t reach Leadline. Try again when you have a signal.";
  if (failure.code === "device_limit") return "You have 20 devices already. Remove one first.";
  return failure.status === 401 ? "Sign in again, then try once more." : "That didn’t work. Try again in a moment.";
}

export function showRequestError(error: unknown): void {
  showError(describeRequestError(error));
}
