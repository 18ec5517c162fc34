import { proxy, ref, useSnapshot } from "valtio";

import type { Region } from "@/offline/region";

type OfflineState = {
  /** Oldest first. Every stored region, also while the user has no Premium. Replaced whole on each change. */
  regions: readonly Region[];
  /** The download that is transferring, or waiting to resume. `progress` runs from 0 to 1. */
  activeDownload: { regionId: string; progress: number } | null;
};

export const offlineState = proxy<OfflineState>({ regions: ref([]), activeDownload: null });

export const offlinePreferences = proxy({ allowsMobileData: false });

export function useOfflineState() {
  return useSnapshot(offlineState);
}

export function findRegion(id: string): Region | undefined {
  return offlineState.regions.find((region) => region.id === id);
}
