import * as NativeStore from "expo-secure-store";

/** Small secrets, in the iOS Keychain or under an Android Keystore key. Keys hold letters, digits, ".", "-" and "_". */
export type SecureStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
};

/** Readable during a background launch with the screen locked, and never restored to another phone. */
const OPTIONS = { keychainAccessible: NativeStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeSecureStore(): SecureStore {
  return {
    getItem: (key) => NativeStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => NativeStore.setItemAsync(key, value, OPTIONS),
    deleteItem: (key) => NativeStore.deleteItemAsync(key, OPTIONS),
  };
}
