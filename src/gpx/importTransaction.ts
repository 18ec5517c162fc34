/**
 * An import is all or nothing, also across a crash. Its records are first staged in batches under their own keys.
 * Writing COMMIT_KEY is the commit: with it the batches are moved into the stores, without it they are discarded.
 */
import { countItems, type RecordCollection } from "@/gpx/collection";
import type { GpxItems } from "@/gpx/types";
import { getServices } from "@/platform/services";
import type { RecordStore } from "@/records/recordStore";
import { decodeStoredValue, writeStoredValue } from "@/records/storedValue";
import { routeStore, trackStore, waypointStore } from "@/records/stores";
import type { SyncedRecord } from "@/records/types";
import { trackGeometryStore } from "@/tracks/geometryStore";
import { throwIfCancelled, yieldToUi, type TaskOptions } from "@/utils/task";

const BATCH_KEY_PREFIX = "gpx-import:batch:";
const COMMIT_KEY = "gpx-import:committed";
/** Both keep a batch under Android's 2 MB limit for one value. */
const WAYPOINTS_PER_BATCH = 400;
const ROUTES_PER_BATCH = 10;

/** The progress at which the import commits and can no longer be cancelled. */
export const COMMIT_PROGRESS = 0.5;

type Batch = Partial<RecordCollection>;

/** The import is committed, but storage refused a write. `recoverImport` completes it. */
export class IncompleteImportError extends Error {}

export async function importItems(items: GpxItems, { signal, onProgress }: TaskOptions = {}): Promise<void> {
  const { storage } = getServices();
  await recoverImport();
  try {
    let batchCount = 0;
    let stagedCount = 0;
    for (const { batch, writeAttachments } of createBatches(items)) {
      await writeStoredValue(storage, BATCH_KEY_PREFIX + batchCount++, batch);
      await writeAttachments?.();
      stagedCount += Object.values(batch).flat().length;
      onProgress?.((stagedCount / countItems(items)) * COMMIT_PROGRESS);
      await yieldToUi();
      throwIfCancelled(signal);
    }
    await writeStoredValue(storage, COMMIT_KEY, true);
  } catch (error) {
    await recoverImport();
    throw error;
  }
  try {
    await recoverImport((fraction) => onProgress?.(COMMIT_PROGRESS + fraction * (1 - COMMIT_PROGRESS)));
  } catch (cause) {
    throw new IncompleteImportError("moving the staged batches into the stores failed", { cause });
  }
}

/** Completes a committed import, or discards one that was not committed. */
export async function recoverImport(onProgress?: (fraction: number) => void): Promise<void> {
  const { storage } = getServices();
  const allKeys = await storage.getAllKeys();
  const isCommitted = allKeys.includes(COMMIT_KEY);
  const batchKeys = allKeys.filter((key) => key.startsWith(BATCH_KEY_PREFIX));
  for (const [index, key] of batchKeys.entries()) {
    const [text] = await storage.getMany([key]);
    const { waypoints = [], routes = [], tracks = [] } = decodeStoredValue<Batch>(text ?? "");
    if (isCommitted) {
      await addMissingRecords(waypointStore, waypoints);
      await addMissingRecords(routeStore, routes);
      await addMissingRecords(trackStore, tracks);
    } else {
      for (const { id } of tracks) await trackGeometryStore.removeWhere((trackId) => trackId === id);
    }
    await storage.removeMany([key]);
    onProgress?.((index + 1) / batchKeys.length);
    // Start-up has no UI to keep responsive, and a background launch may run no timers.
    if (onProgress) await yieldToUi();
  }
  if (isCommitted) await storage.removeMany([COMMIT_KEY]);
}

function addMissingRecords<T extends SyncedRecord>(store: RecordStore<T>, records: readonly T[]): Promise<void> {
  return store.commit(() => ({ upserts: records.filter(({ id }) => !store.get(id)) }));
}

function* createBatches(items: GpxItems): Generator<{ batch: Batch; writeAttachments?(): Promise<void> }> {
  for (let index = 0; index < items.waypoints.length; index += WAYPOINTS_PER_BATCH) {
    const waypoints = items.waypoints.slice(index, index + WAYPOINTS_PER_BATCH).map((fields) => {
      const waypoint = waypointStore.build(fields);
      return { ...waypoint, createdAt: fields.createdAt ?? waypoint.createdAt };
    });
    yield { batch: { waypoints } };
  }
  for (let index = 0; index < items.routes.length; index += ROUTES_PER_BATCH) {
    const routes = items.routes.slice(index, index + ROUTES_PER_BATCH).map((fields) => routeStore.build(fields));
    yield { batch: { routes } };
  }
  for (const { points, segmentStarts, ...fields } of items.tracks) {
    const track = trackStore.build(fields);
    yield {
      batch: { tracks: [track] },
      writeAttachments: () => trackGeometryStore.write(track.id, { points, segmentStarts }),
    };
  }
}
