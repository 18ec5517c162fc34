import { snapshot, subscribe } from "valtio";

import type { Storage } from "@/platform/storage";

/** Keeps the proxy `state` across restarts, as the phone keeps its permissions. Resolves once it is loaded. */
export async function keepAcrossRestarts(storage: Storage, key: string, state: object): Promise<void> {
  const store = () => storage.setMany([[key, JSON.stringify(snapshot(state))]]);
  subscribe(state, () => void store().catch(() => undefined));
  const [text] = await storage.getMany([key]).catch(() => []);
  if (text) Object.assign(state, JSON.parse(text));
}
