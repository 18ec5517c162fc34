import { getServices } from "@/platform/services";

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

type Options = {
  /** An http or https address. */
  url: string;
  protocols?: string[];
  /** The connection counts as lost after this long without a message. A phone is rarely told. */
  silenceTimeoutMs: number;
  onOpen(): void;
  onMessage(text: string): void;
  onDisconnect(): void;
};

export type ReconnectingSocket = {
  /** Sends `message` as JSON if the socket is open, and otherwise drops it. */
  send(message: unknown): void;
  close(): void;
};

export function openReconnectingSocket({ url, protocols, silenceTimeoutMs, ...handlers }: Options): ReconnectingSocket {
  const { clock } = getServices();
  let socket: WebSocket;
  let cancelTimer: (() => void) | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function replaceTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.setTimer(callback, delayMs);
  }

  function abandonSocket(): void {
    handlers.onDisconnect();
    socket.close();
  }

  function connect(): void {
    socket = new WebSocket(url.replace(/^http/, "ws"), protocols);
    replaceTimer(abandonSocket, silenceTimeoutMs);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      replaceTimer(abandonSocket, silenceTimeoutMs);
      try {
        handlers.onMessage(String(data));
      } catch (error) {
        console.warn("malformed traffic message skipped", error);
      }
    };
    socket.onclose = () => {
      handlers.onDisconnect();
      replaceTimer(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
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
