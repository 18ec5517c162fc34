import * as database from "idb-keyval";
import { proxy } from "valtio";

import type { Storage } from "@/platform/storage";

/** Android's limit for one value. */
const MAX_VALUE_LENGTH = 2_000_000;

export function createMemoryStorage(values = new Map<string, string>()): Storage {
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createBrowserStorage(): Storage {
  return {
    getAllKeys: () => database.keys<string>(),
    getMany: async (keys) => (await database.getMany<string | undefined>([...keys])).map((value) => value ?? null),
    setMany: (entries) => database.setMany(entries.map(([key, value]) => [key, value])),
    removeMany: (keys) => database.delMany([...keys]),
  };
}

/** Adds the phone's failures to `storage`: the size limit of a value, and a full disk on demand. */
export function createStorageStandIn(storage: Storage) {
  const state = proxy({ isFull: false });
  const setMany: Storage["setMany"] = async (entries) => {
    if (state.isFull && entries.length > 0) throw new Error("database or disk is full");
    const oversized = entries.find(([, value]) => value.length > MAX_VALUE_LENGTH);
    if (oversized) throw new Error(`value of ${oversized[0]} exceeds ${MAX_VALUE_LENGTH} characters`);
    await storage.setMany(entries);
  };
  return { ...storage, setMany, state };
}
