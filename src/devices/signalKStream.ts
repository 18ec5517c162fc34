/** The paired Signal K server that the traffic layer can read while on the boat's Wi-Fi. */
export function usePairedSignalKServer(): { baseUrl: string; token: string | null } | null {
  return null;
}
