import type { Schemas } from "@/api/client";
import type { Services } from "@/platform/services";
import { getRetryDelayMs } from "@/sync/backoff";

/** Calls `onNotice` when the account's items may have changed, and reconnects with backoff. Returns a function that closes it. */
export function openLiveChannel(
  { apiUrl, clock }: Pick<Services, "apiUrl" | "clock">,
  token: string,
  onNotice: (notice: Schemas["SyncNotice"]) => void,
): () => void {
  let failureCount = 0;
  let close = () => {};

  function connect(): void {
    const socket = new WebSocket(`${apiUrl.replace(/^http/, "ws").replace(/\/$/, "")}/sync/live`, ["bearer", token]);
    socket.onmessage = (event: MessageEvent<string>) => {
      failureCount = 0;
      onNotice(JSON.parse(event.data));
    };
    socket.onclose = () => {
      // The close may mean a revoked token, which only an HTTP request reveals.
      if (failureCount === 0) onNotice({});
      close = clock.setTimer(connect, getRetryDelayMs(++failureCount));
    };
    close = () => {
      socket.onclose = null;
      socket.onmessage = null;
      socket.close();
    };
  }

  connect();
  return () => close();
}
