import type { RecordStore } from "@/records/recordStore";
import type { SyncedRecord } from "@/records/types";
import { showSaveError, showToast } from "@/ui/toast";

/** Copies the data that a record keeps outside its store, such as a track's points, to a new id. */
export type CopyAttachments = (sourceId: string, targetId: string) => Promise<void>;

/** Soft-deletes records and offers Undo. Never rejects: a failed write is shown. */
export async function deleteWithUndo<T extends SyncedRecord>(
  store: RecordStore<T>,
  records: readonly T[],
  copyAttachments?: CopyAttachments,
): Promise<void> {
  const ids = records.map((record) => record.id);

  async function restoreRecords() {
    await store.setDeleted(ids, false);
    // A delete that has already synced is final for its id, so the record returns under a new one.
    const copies: T[] = [];
    for (const record of records.filter(({ id }) => !store.get(id))) {
      const copy = { ...store.build(record), createdAt: record.createdAt };
      await copyAttachments?.(record.id, copy.id);
      copies.push(copy);
    }
    await store.commit(() => ({ upserts: copies }));
  }

  try {
    await store.setDeleted(ids, true);
    const subject = records.length === 1 ? `“${records[0]?.name}”` : `${records.length} items`;
    showToast(`Deleted ${subject}`, { label: "Undo", onPress: () => void restoreRecords().catch(showSaveError) });
  } catch (error) {
    showSaveError(error);
  }
}
