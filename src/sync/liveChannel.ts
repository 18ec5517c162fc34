import type { Schemas } from "@/api/client";
import { openReconnectingSocket } from "@/api/reconnectingSocket";
import type { Services } from "@/platform/services";
import { getRetryDelayMs } from "@/sync/backoff";

/** Calls `onNotice` when the account's items may have changed, and reconnects with backoff. Returns a function that closes it. */
export function openLiveChannel(
  { apiUrl, clock }: Pick<Services, "apiUrl" | "clock">,
  token: string,
  onNotice: (notice: Schemas["SyncNotice"]) => void,
): () => void {
  const socket = openReconnectingSocket({
    clock,
    baseUrl: apiUrl,
    path: "/sync/live",
    sessionToken: token,
    getReconnectDelayMs: getRetryDelayMs,
    onMessage: (text) => onNotice(JSON.parse(text)),
    onDisconnect(failureCount) {
      // The close may mean a revoked token, which only an HTTP request reveals.
      if (failureCount === 0) onNotice({});
    },
  });
  return socket.close;
}
