import { useEffect, useSyncExternalStore } from "react";

import type { RecordStore } from "@/records/recordStore";
import type { SyncedRecord } from "@/records/types";
import { showSaveError } from "@/ui/toast";

export function useRecords<T extends SyncedRecord>(store: RecordStore<T>): readonly T[] {
  return useSyncExternalStore(store.subscribe, store.getVisible);
}

/** Returns undefined for a record that is missing or deleted. */
function useRecord<T extends SyncedRecord>(store: RecordStore<T>, id: string | null): T | undefined {
  const record = useSyncExternalStore(store.subscribe, () => (id === null ? undefined : store.get(id)));
  return record?.deleted ? undefined : record;
}

/** useRecord for a detail sheet: opening a conflict copy clears its `conflict` state. */
export function useOpenedRecord<T extends SyncedRecord>(store: RecordStore<T>, id: string): T | undefined {
  useEffect(() => void store.markOpened(id).catch(showSaveError), [store, id]);
  return useRecord(store, id);
}
