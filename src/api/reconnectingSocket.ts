import { getBackoffDelayMs } from "@/api/backoff";
import type { Clock } from "@/platform/clock";

const DEFAULT_BACKOFF = { firstDelayMs: 1000, maxDelayMs: 30_000 };

type Options = {
  clock: Clock;
  /** An http or https address. */
  baseUrl: string;
  path: string;
  /** A session token, sent as a subprotocol because a browser cannot set headers on a WebSocket. */
  sessionToken?: string;
  /** The connection counts as lost after this long without a message. A phone is rarely told. */
  silenceTimeoutMs?: number;
  getReconnectDelayMs?(failureCount: number): number;
  onOpen?(): void;
  onMessage(text: string): void;
  /** `failureCount` counts the earlier disconnections since the last message. */
  onDisconnect(failureCount: number): void;
};

export type ReconnectingSocket = {
  /** Sends `message` as JSON if the socket is open, and otherwise drops it. */
  send(message: unknown): void;
  close(): void;
};

export function openReconnectingSocket({
  clock,
  baseUrl,
  path,
  sessionToken,
  silenceTimeoutMs,
  getReconnectDelayMs = (failureCount) => getBackoffDelayMs(failureCount, DEFAULT_BACKOFF),
  onOpen,
  onMessage,
  onDisconnect,
}: Options): ReconnectingSocket {
  const url = baseUrl.replace(/^http/, "ws").replace(/\/$/, "") + path;
  let socket: WebSocket;
  let cancelTimer: (() => void) | undefined;
  let failureCount = 0;

  function replaceTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.setTimer(callback, delayMs);
  }

  function restartSilenceTimer(): void {
    if (silenceTimeoutMs === undefined) return;
    replaceTimer(() => {
      onDisconnect(failureCount);
      socket.close();
    }, silenceTimeoutMs);
  }

  function openSocket(): void {
    socket = new WebSocket(url, sessionToken === undefined ? undefined : ["bearer", sessionToken]);
    restartSilenceTimer();
    socket.onopen = () => onOpen?.();
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      restartSilenceTimer();
      try {
        onMessage(String(data));
      } catch (error) {
        console.warn(`malformed message from ${baseUrl} skipped`, error);
      }
    };
    socket.onclose = () => {
      onDisconnect(failureCount);
      replaceTimer(openSocket, getReconnectDelayMs(++failureCount));
    };
  }

  openSocket();
  return {
    send(message) {
      if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
    },
    close() {
      cancelTimer?.();
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}
