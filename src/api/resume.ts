import { AppState } from "react-native";
import { subscribeKey } from "valtio/utils";

import { networkState } from "@/api/networkState";

/** Calls `listener` when the app returns to the foreground or the connection returns. Returns a function that unsubscribes. */
export function subscribeToResume(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
  const unsubscribeFromNetwork = subscribeKey(networkState, "isOnline", (isOnline) => isOnline && listener(), true);
  return () => {
    subscription.remove();
    unsubscribeFromNetwork();
  };
}
