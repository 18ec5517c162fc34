import type { StandInContext } from "@dev/standIns/context";
import type { SecureStore } from "@/platform/secureStore";

/** Applies the key rule of expo-secure-store. */
function getStorageKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`secure store key "${key}" has a character that is not allowed`);
  return `dev:secure:${key}`;
}

export function createSecureStoreStandIn({ storage }: StandInContext): SecureStore {
  return {
    getItem: async (key) => (await storage.getMany([getStorageKey(key)]))[0] ?? null,
    setItem: async (key, value) => storage.setMany([[getStorageKey(key), value]]),
    deleteItem: async (key) => storage.removeMany([getStorageKey(key)]),
  };
}
