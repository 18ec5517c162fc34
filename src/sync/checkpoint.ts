import type { Storage } from "@/platform/storage";
import { decodeStoredValue, encodeStoredValue } from "@/records/storedValue";
import type { Checkpoint, SyncRun } from "@/sync/types";

const STORAGE_KEY = "sync-checkpoint";

export function createCheckpoint(userId: string): Checkpoint {
  return { userId, cursor: "", hasCompletedPull: false, retryId: null, settingsRevision: 0, settingsUpdatedAt: null };
}

export async function readCheckpoint(storage: Storage): Promise<Checkpoint | null> {
  const [text] = await storage.getMany([STORAGE_KEY]);
  return text ? decodeStoredValue<Checkpoint>(text) : null;
}

export async function updateCheckpoint(run: SyncRun, changes: Partial<Checkpoint>): Promise<void> {
  const checkpoint = { ...run.checkpoint, ...changes };
  await run.storage.setMany([[STORAGE_KEY, encodeStoredValue(checkpoint)]]);
  run.checkpoint = checkpoint;
}

export function removeCheckpoint(storage: Storage): Promise<void> {
  return storage.removeMany([STORAGE_KEY]);
}
