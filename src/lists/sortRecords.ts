import { createDistanceEstimator } from "@/geo/distance";
import type { Position } from "@/geo/position";
import type { SyncedRecord } from "@/records/types";
import { foldText } from "@/search/foldText";

export type SortOrder = "date" | "name" | "distance";

/** Pads numbers so that "Mark 9" precedes "Mark 10". Comparing keys is far cheaper than a collator on Hermes. */
function getNameKey({ name }: SyncedRecord): string {
  return foldText(name).replace(/\d+/g, (digits) => digits.padStart(10, "0"));
}

function sortByKey<T, Key extends string | number>(records: readonly T[], getKey: (record: T) => Key): T[] {
  return records
    .map((record) => ({ record, key: getKey(record) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ record }) => record);
}

/** Newest, A to Z, or nearest to `origin` first. Records without a position come last by distance. */
export function sortRecords<T extends SyncedRecord>(
  records: readonly T[],
  order: SortOrder,
  origin: Position | null,
  getPosition?: (record: T) => Position | undefined,
): T[] {
  if (order === "name") return sortByKey(records, getNameKey);
  if (order === "date" || !origin || !getPosition) return sortByKey(records, (record) => record.createdAt).reverse();
  const estimateDistanceM = createDistanceEstimator(origin);
  return sortByKey(records, (record) => {
    const position = getPosition(record);
    return position ? estimateDistanceM(position) : Infinity;
  });
}
