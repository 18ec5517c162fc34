import { useEffect } from "react";
import { useSnapshot } from "valtio";

import { useSessionToken } from "@/account/session";
import { useNetwork } from "@/api/networkState";
import { usePairedSignalKServer } from "@/devices/signalKStream";
import { locationState } from "@/location/state";
import { openBoatStream } from "@/traffic/boatStream";
import { openServerStream } from "@/traffic/serverStream";
import { clearTraffic } from "@/traffic/state";

/** Keeps both streams open while the component is mounted and the app is in front. */
export function useTrafficStreams(): void {
  const { isForeground } = useSnapshot(locationState);
  const { isOnline } = useNetwork();
  const sessionToken = useSessionToken();
  const { baseUrl, token = null } = usePairedSignalKServer() ?? {};

  useEffect(
    () => (isForeground && isOnline && sessionToken ? openServerStream(sessionToken) : undefined),
    [isForeground, isOnline, sessionToken],
  );
  useEffect(
    () => (isForeground && baseUrl ? openBoatStream(baseUrl, token) : undefined),
    [isForeground, baseUrl, token],
  );
  useEffect(() => clearTraffic, []);
}
