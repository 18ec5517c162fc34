import { proxy, useSnapshot } from "valtio";

import type { NetworkStatus } from "@/platform/network";
import { getServices } from "@/platform/services";

export const networkState = proxy<NetworkStatus>({ isOnline: true, isWifi: false });

export function useNetwork() {
  return useSnapshot(networkState);
}

export function startNetworkMonitor(): void {
  getServices().network.subscribe((status) => Object.assign(networkState, status));
}
