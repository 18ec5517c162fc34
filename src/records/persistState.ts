import { snapshot, subscribe } from "valtio";

import { getServices } from "@/platform/services";
import { decodeStoredValue, writeStoredValue } from "@/records/storedValue";
import { showError, showSaveError } from "@/ui/toast";

/** Loads the valtio proxy `state` from the storage key `key`, then writes it after each change. For small values. */
export async function persistState<T extends object>(key: string, state: T): Promise<void> {
  const { storage } = getServices();
  const [text] = await storage.getMany([key]);
  try {
    if (text) Object.assign(state, decodeStoredValue<T>(text));
  } catch (error) {
    showError("Some saved settings could not be read and were reset.", error);
  }
  subscribe(state, () => void writeStoredValue(storage, key, snapshot(state)).catch(showSaveError));
}
