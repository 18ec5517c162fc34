import AsyncStorage from "@react-native-async-storage/async-storage";

/** Key-value storage. On Android a value must stay below about 2 MB. */
export type Storage = {
  getAllKeys(): Promise<readonly string[]>;
  /** Returns one value per key, in order; null for a missing key. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
};

export const nativeStorage: Storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
