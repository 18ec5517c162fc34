import type { Storage } from "@/platform/storage";
import { readStoredValue, writeStoredValue } from "@/records/storedValue";
import type { Checkpoint, SyncRun } from "@/sync/types";

const STORAGE_KEY = "sync-checkpoint";

export function createCheckpoint(userId: string): Checkpoint {
  return { userId, cursor: "", hasCompletedPull: false, retryId: null, settingsRevision: 0, settingsUpdatedAt: null };
}

export function readCheckpoint(storage: Storage): Promise<Checkpoint | null> {
  return readStoredValue(storage, STORAGE_KEY);
}

export async function updateCheckpoint(run: SyncRun, changes: Partial<Checkpoint>): Promise<void> {
  const checkpoint = { ...run.checkpoint, ...changes };
  await writeStoredValue(run.storage, STORAGE_KEY, checkpoint);
  run.checkpoint = checkpoint;
}

export function removeCheckpoint(storage: Storage): Promise<void> {
  return storage.removeMany([STORAGE_KEY]);
}
