import { useSnapshot } from "valtio";
import { deviceSecrets, devicesState } from "@/devices/state";

/** The paired Signal K server that the traffic layer can read while on the boat's Wi-Fi. */
export function usePairedSignalKServer(): { baseUrl: string; token: string | null } | null {
  const [pairing] = useSnapshot(devicesState).pairings;
  const { plotterTokens } = useSnapshot(deviceSecrets);
  return pairing ? { baseUrl: pairing.baseUrl, token: plotterTokens[pairing.deviceId] ?? null } : null;
}
