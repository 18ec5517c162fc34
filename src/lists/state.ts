import { proxy, ref } from "valtio";

import type { SortOrder } from "@/lists/sortRecords";
import type { RecordKind } from "@/records/types";

/** `selectedIds` is null outside selection mode. */
export const listState = proxy<{ kind: RecordKind; sortOrder: SortOrder; selectedIds: ReadonlySet<string> | null }>({
  kind: "waypoint",
  sortOrder: "date",
  selectedIds: null,
});

export function setSelection(ids: Iterable<string> | null): void {
  listState.selectedIds = ids && ref(new Set(ids));
}

export function toggleSelection(id: string): void {
  const ids = new Set(listState.selectedIds);
  if (!ids.delete(id)) ids.add(id);
  setSelection(ids);
}

export function showListKind(kind: RecordKind): void {
  listState.kind = kind;
  setSelection(null);
}

export function setSortOrder(sortOrder: SortOrder): void {
  listState.sortOrder = sortOrder;
}
