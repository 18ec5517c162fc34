import { proxy, subscribe } from "valtio";

import type { Network, NetworkStatus } from "@/platform/network";

export function createNetworkStandIn(): Network & { state: NetworkStatus } {
  const state = proxy<NetworkStatus>({ isOnline: true, isWifi: true });
  return {
    state,
    subscribe(listener) {
      listener({ ...state });
      return subscribe(state, () => listener({ ...state }), true);
    },
  };
}
