import type { Storage } from "@/platform/storage";

/** The envelope of every value in storage. A change to a stored shape raises the version and adds a migration here. */
const FORMAT_VERSION = 1;

export function encodeStoredValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Throws when `text` is corrupt or was written by a newer release. */
export function decodeStoredValue<T>(text: string): T {
  const envelope: { version: number; value: T } = JSON.parse(text);
  if (envelope.version !== FORMAT_VERSION) {
    throw new Error(`stored format version ${envelope.version} is not supported; expected ${FORMAT_VERSION}`);
  }
  return envelope.value;
}

/** Returns null when `key` is absent. Rejects when its value cannot be decoded. */
export async function readStoredValue<T>(storage: Storage, key: string): Promise<T | null> {
  const [text] = await storage.getMany([key]);
  return text ? decodeStoredValue<T>(text) : null;
}

export function writeStoredValue(storage: Storage, key: string, value: unknown): Promise<void> {
  return storage.setMany([[key, encodeStoredValue(value)]]);
}

const listingsOfThisTick = new WeakMap<Storage, Promise<readonly string[]>>();

/** Calls in one tick share one listing, which is slow with many records. Several stores load together at launch. */
export async function listStoredKeys(storage: Storage, keyPrefix: string): Promise<string[]> {
  const listing = listingsOfThisTick.get(storage) ?? storage.getAllKeys();
  listingsOfThisTick.set(storage, listing);
  void Promise.resolve().then(() => listingsOfThisTick.delete(storage));
  return (await listing).filter((key) => key.startsWith(keyPrefix));
}
