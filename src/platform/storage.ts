import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

type Entry = readonly [key: string, value: string];

/** Key-value storage for JSON texts. On Android a value must stay below about 2 MB. */
export type Storage = {
  getAllKeys(): Promise<readonly string[]>;
  /** Returns one value per key, in order; null for a missing key. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: readonly Entry[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
};

/** AsyncStorage.multiGet takes time quadratic in its key count, and blocks every other call while it reads. */
const KEYS_PER_READ = 200;

/** On iOS, values up to this length share one file, and writing any of them rewrites that whole file. */
const MAX_SHARED_VALUE_LENGTH = 1024;
/** Larger writes come from an import or from sync, and would create thousands of files. */
const MAX_PADDED_ENTRY_COUNT = 4;

/** These stay padded: a value's own file is deleted before the shared file is written, so a full disk would lose it. */
const keysWithOwnFile = new Set<string>();

/** Pads the values of a small write into files of their own, so that a GPS fix does not rewrite every waypoint. */
function padEntries(entries: readonly Entry[]): readonly Entry[] {
  if (Platform.OS !== "ios") return entries;
  const isSmallWrite = entries.length <= MAX_PADDED_ENTRY_COUNT;
  return entries.map(([key, value]) => {
    if (isSmallWrite || value.length > MAX_SHARED_VALUE_LENGTH) keysWithOwnFile.add(key);
    return [key, keysWithOwnFile.has(key) ? value.padEnd(MAX_SHARED_VALUE_LENGTH + 1) : value];
  });
}

async function readBatch(keys: readonly string[]): Promise<(string | null)[]> {
  const pairs = AsyncStorage.multiGet(keys);
  // Requests that are not flushed are merged into one native call, whose failure rejects them all.
  AsyncStorage.flushGetRequests();
  return (await pairs).map(([key, value]) => {
    if (value && value.length > MAX_SHARED_VALUE_LENGTH) keysWithOwnFile.add(key);
    return value?.trimEnd() ?? null;
  });
}

export const nativeStorage: Storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const values: (string | null)[] = [];
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      values.push(...(await readBatch(keys.slice(start, start + KEYS_PER_READ))));
    }
    return values;
  },
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(padEntries(entries));
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
