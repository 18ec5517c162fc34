import { isAxiosError } from "axios";

import type { RecordKind, SyncedRecord, TrackSummary } from "@/records/types";
import { updateCheckpoint } from "@/sync/checkpoint";
import type { SyncItem, SyncResult, SyncRun } from "@/sync/types";

/** Small enough to get through on a weak signal. One long track makes a larger batch of its own. */
const TARGET_BATCH_BYTES = 300_000;
const ESTIMATED_ITEM_BYTES = 300;
const ESTIMATED_POINT_BYTES = 100;

function estimateBytes({ content }: SyncItem): number {
  return ESTIMATED_ITEM_BYTES + (Array.isArray(content?.points) ? content.points.length * ESTIMATED_POINT_BYTES : 0);
}

function getTrackDistanceM(record: SyncedRecord | TrackSummary): number {
  return "distanceM" in record ? record.distanceM : 0;
}

/** Pushes `items` and applies their results. Returns whether the cursor now covers every change on the server. */
export async function pushItems(
  run: SyncRun,
  items: SyncItem[],
  applyResults: (results: SyncResult[]) => Promise<void>,
) {
  const retryId = run.checkpoint.retryId ?? run.createUuid();
  if (retryId !== run.checkpoint.retryId) await updateCheckpoint(run, { retryId });
  const { results, cursor } = await run.client.push({ items, retryId, since: run.checkpoint.cursor });
  await applyResults(results);
  if (cursor !== undefined) await updateCheckpoint(run, { cursor });
  return cursor !== undefined;
}

type Entry = { record: SyncedRecord; item: SyncItem };

async function pushBatch(run: SyncRun, kind: RecordKind, entries: Entry[]): Promise<boolean> {
  const collection = run.collections[kind];
  const applyResults = (results: SyncResult[]) => {
    const acknowledgements = entries.flatMap(({ record }, index) => {
      const result = results[index];
      if (result?.error && result.error.code !== "deferred") collection.markRejected(record, result.error.code);
      return result ? [{ record, result }] : [];
    });
    return collection.applyResults(acknowledgements, run.checkpoint.userId);
  };
  try {
    const items = entries.map(({ item }) => item);
    return await pushItems(run, items, applyResults);
  } catch (error) {
    if (!isAxiosError(error) || error.response?.status !== 413) throw error;
    for (const { record } of entries) collection.markRejected(record, "too_large");
    return true;
  }
}

/** Pushes the queue of one kind. Returns false when the server may hold changes that the phone lacks. */
export async function pushRecords(run: SyncRun, kind: RecordKind): Promise<boolean> {
  const collection = run.collections[kind];
  let isCurrent = true;
  let entries: Entry[] = [];
  let batchBytes = 0;

  async function flushBatch(): Promise<void> {
    if (entries.length > 0 && !(await pushBatch(run, kind, entries))) isCurrent = false;
    entries = [];
    batchBytes = 0;
  }

  // Shortest first, so that a track too long for the signal does not hold back the others.
  for (const record of collection.getSendable().sort((a, b) => getTrackDistanceM(a) - getTrackDistanceM(b))) {
    let item: SyncItem;
    try {
      item = { kind, ...(await collection.readItem(record)) };
    } catch (error) {
      console.warn(`cannot read ${kind} ${record.id} for sync`, error);
      collection.markRejected(record, "unreadable");
      continue;
    }
    const itemBytes = estimateBytes(item);
    if (batchBytes + itemBytes > TARGET_BATCH_BYTES) await flushBatch();
    entries.push({ record, item });
    batchBytes += itemBytes;
  }
  await flushBatch();
  return isCurrent;
}
