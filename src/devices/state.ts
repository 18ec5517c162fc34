import { proxy, useSnapshot } from "valtio";
import type { Schemas } from "@/api/client";

export type Device = Omit<Schemas["Device"], "token">;

/** This phone's link to a device's Signal K server. */
export type Pairing = { deviceId: string; baseUrl: string; vesselId: string; lastSyncAt?: string };

/** Persisted, so that a plotter syncs with no signal. It belongs to the account `userId`. */
export const devicesState = proxy({
  userId: null as string | null,
  devices: [] as Device[],
  /** The most recently used first. */
  pairings: [] as Pairing[],
});

/** Keyed by device id. Never written to plain storage. */
export const deviceSecrets = proxy({
  /** Issued by each plotter; kept in the secure store. */
  plotterTokens: {} as Record<string, string | null>,
  /** Issued by the Leadline server for each plotter; shown to the user until the app closes. */
  cloudTokens: {} as Record<string, string>,
});

export function getPairing(deviceId: string): Pairing | undefined {
  return devicesState.pairings.find((pairing) => pairing.deviceId === deviceId);
}

export function useDevice(deviceId: string | undefined): { device?: Device; pairing?: Pairing } {
  const { devices, pairings } = useSnapshot(devicesState);
  return {
    device: devices.find(({ id }) => id === deviceId),
    pairing: pairings.find((pairing) => pairing.deviceId === deviceId),
  };
}
