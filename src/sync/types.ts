import type { Schemas } from "@/api/client";
import type { Storage } from "@/platform/storage";
import type { RecordKind } from "@/records/types";
import type { Collection } from "@/sync/collection";

export type SyncItem = Schemas["SyncItem"];
export type SyncResult = Schemas["SyncResult"];
export type SyncContent = NonNullable<SyncItem["content"]>;

export type SyncClient = {
  pull(since: string): Promise<Schemas["SyncPage"]>;
  push(request: Schemas["SyncPush"]): Promise<Schemas["SyncPushReply"]>;
};

export type SettingsDocument = {
  /** `updatedAt` is null while the settings are not the account's. */
  read(): { content: SyncContent; updatedAt: string | null };
  write(content: SyncContent, updatedAt: string | null): void;
};

/** The phone's side of sync. */
export type LocalData = {
  collections: Record<RecordKind, Collection>;
  settings: SettingsDocument;
  storage: Storage;
  createUuid(): string;
};

/** What the phone remembers between runs. */
export type Checkpoint = {
  userId: string;
  cursor: string;
  hasCompletedPull: boolean;
  /** Set before a push and cleared once every push is acknowledged. See SyncPush in the API contract. */
  retryId: string | null;
  settingsRevision: number;
  /** The `updatedAt` of the settings at `settingsRevision`. */
  settingsUpdatedAt: string | null;
};

/** One run of the engine. */
export type SyncRun = LocalData & { client: SyncClient; checkpoint: Checkpoint };
