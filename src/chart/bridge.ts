import type { AppMessage, RendererMessage } from "@/chart/messages";

type Listener = (message: RendererMessage) => void;

const listeners = new Set<Listener>();
let postToRenderer: ((json: string) => void) | null = null;

/** Drops the message while no page is loaded. A sender of lasting state sends it again on `ready`. */
export function sendToRenderer(message: AppMessage): void {
  postToRenderer?.(JSON.stringify(message));
}

export function subscribeToRenderer(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Handles one message from the page. `reply` posts to that page. */
export function receiveFromRenderer(json: string, reply: (json: string) => void): void {
  const message: RendererMessage = JSON.parse(json);
  if (message.type === "ready") postToRenderer = reply;
  for (const listener of listeners) listener(message);
}

export function disconnectRenderer(): void {
  postToRenderer = null;
}
