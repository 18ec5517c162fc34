import type { RecordKind, SyncedRecord } from "@/records/types";

/** In the order in which they need the user's attention. */
export const OUTCOMES = [
  "failed",
  "conflict",
  "deletedOnPhone",
  "received",
  "sent",
  "deletedOnPlotter",
  "unchanged",
] as const;
export type Outcome = (typeof OUTCOMES)[number];

export type ItemResult = {
  kind: RecordKind;
  id: string;
  name: string;
  outcome: Outcome;
  /** Why the item failed, for the user. */
  problem?: string;
  /** For `deletedOnPhone`, the record as it was, so that the user can restore it. */
  deletedRecord?: SyncedRecord;
};

/** Why an exchange ended early. What it had done by then is kept. */
export type Interruption = "unreachable" | "unauthorized" | "cancelled";

export type ExchangeReport = {
  items: ItemResult[];
  /** The kinds that were left alone: the plotter has no such collection, or could not list it. */
  skippedKinds: { kind: RecordKind; reason: "unsupported" | "unreadable" }[];
  interruption?: Interruption;
};
