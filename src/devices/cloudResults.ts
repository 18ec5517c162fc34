import { isInCloud } from "@/devices/exchange/decide";
import type { ItemResult, Outcome } from "@/devices/exchange/results";
import { routeStore, trackStore, waypointStore } from "@/records/stores";
import type { RecordKind, SyncedRecord } from "@/records/types";
import { syncNow } from "@/sync/scheduler";

type Snapshot = Map<string, { kind: RecordKind; record: SyncedRecord }>;

function takeSnapshot(): Snapshot {
  const recordsByKind = {
    waypoint: waypointStore.getAll(),
    route: routeStore.getAll(),
    track: trackStore.getAll().filter(({ state }) => state === "saved"),
  };
  return new Map(
    Object.entries(recordsByKind).flatMap(([kind, records]) =>
      records.map((record) => [record.id, { kind: kind as RecordKind, record }] as const),
    ),
  );
}

function getOutcome(before: SyncedRecord | undefined, after: SyncedRecord | undefined): Outcome {
  if (!after) return before?.deleted ? "deletedOnPlotter" : "deletedOnPhone";
  if (!isInCloud(after)) return "failed";
  if (!before) return after.syncState === "conflict" ? "conflict" : "received";
  if (before.updatedAt !== after.updatedAt) return "received";
  return isInCloud(before) ? "unchanged" : "sent";
}

/** Runs cloud sync, and reports each item by comparing the records before and after. */
export async function syncThroughCloud(): Promise<{ items: ItemResult[]; isComplete: boolean }> {
  const before = takeSnapshot();
  const isComplete = await syncNow();
  const after = takeSnapshot();
  const items = [...new Map([...before, ...after])].map(([id, { kind, record }]): ItemResult => {
    const outcome = getOutcome(before.get(id)?.record, after.get(id)?.record);
    return { kind, id, name: record.name, outcome, ...(outcome === "failed" && { problem: "Waiting on this phone" }) };
  });
  return { items, isComplete };
}
