import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, NetworkStateType } from "expo-network";

export type NetworkStatus = { isOnline: boolean; isWifi: boolean };

export type Network = {
  /** Calls `listener` with the current status, then on each change. Returns a function that unsubscribes. */
  subscribe(listener: (status: NetworkStatus) => void): () => void;
};

function toStatus({ type, isConnected, isInternetReachable }: NetworkState): NetworkStatus {
  return {
    isOnline: isConnected !== false && isInternetReachable !== false,
    isWifi: type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
  };
}

export const nativeNetwork: Network = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(toStatus(state)));
    void getNetworkStateAsync().then((state) => listener(toStatus(state)));
    return () => subscription.remove();
  },
};
