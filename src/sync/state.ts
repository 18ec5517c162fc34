import { proxy } from "valtio";
import type { RecordKind } from "@/records/types";

export type SyncFailure = "unreachable" | "refused" | "storage";
export type RejectedItem = { kind: RecordKind; id: string; name: string; code: string };

export const syncStatus = proxy({
  isSyncing: false,
  /** Why the last run failed. */
  failure: null as SyncFailure | null,
  /** Changes that exist only on this phone, the rejected ones included. */
  queuedCount: 0,
  rejectedItems: [] as RejectedItem[],
});

/** Persisted. */
export const syncHistory = proxy<{ lastSyncAtMs: number | null }>({ lastSyncAtMs: null });
