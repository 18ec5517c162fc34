import type { Services } from "@/platform/services";
import { decodeStoredValue, encodeStoredValue, listStoredKeys } from "@/records/storedValue";
import type { RecordFields, SyncedRecord } from "@/records/types";
import { createSerialQueue } from "@/utils/serialQueue";

export type StoreServices = Pick<Services, "storage" | "clock"> & { system: Pick<Services["system"], "createUuid"> };

export type RecordChange<T> = { upserts: readonly T[]; purgedIds: readonly string[] };

/**
 * The records of one kind: all in memory, and in storage under one key each.
 * Records are immutable. Memory changes only after storage has accepted the write.
 */
export class RecordStore<T extends SyncedRecord> {
  private records = new Map<string, T>();
  private visibleRecords: readonly T[] | undefined;
  private readonly listeners = new Set<(change: RecordChange<T>) => void>();
  private readonly enqueueWrite = createSerialQueue();

  constructor(
    private readonly keyPrefix: string,
    private readonly getServices: () => StoreServices,
  ) {}

  /** Replaces memory with the content of storage. Returns the count of unreadable records, which stay in storage. */
  async load(): Promise<number> {
    const { storage } = this.getServices();
    const keys = await listStoredKeys(storage, this.keyPrefix);
    const records = new Map<string, T>();
    for (const text of await storage.getMany(keys)) {
      try {
        const record = decodeStoredValue<T>(text ?? "");
        records.set(record.id, record);
      } catch (error) {
        console.warn(`unreadable record under key prefix ${this.keyPrefix}`, error);
      }
    }
    const purgedIds = [...this.records.keys()].filter((id) => !records.has(id));
    this.records = records;
    this.notify({ upserts: [...records.values()], purgedIds });
    return keys.length - records.size;
  }

  getStorageKey(id: string): string {
    return this.keyPrefix + id;
  }

  /** Includes a soft-deleted record. */
  get(id: string): T | undefined {
    return this.records.get(id);
  }

  /** Includes soft-deleted records. */
  getAll(): T[] {
    return [...this.records.values()];
  }

  /** The records that are not deleted. The array keeps its identity until the next change. */
  readonly getVisible = (): readonly T[] => (this.visibleRecords ??= this.getAll().filter((record) => !record.deleted));

  readonly subscribe = (listener: (change: RecordChange<T>) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Writes records exactly as `computeChange` returns them. It runs after all earlier writes have ended,
   * so what it reads from this store is current.
   */
  commit(computeChange: () => Partial<RecordChange<T>>): Promise<void> {
    return this.enqueueWrite(async () => {
      const { upserts = [], purgedIds = [] } = computeChange();
      if (upserts.length === 0 && purgedIds.length === 0) return;
      const { storage } = this.getServices();
      await storage.setMany(upserts.map((record) => [this.getStorageKey(record.id), encodeStoredValue(record)]));
      for (const record of upserts) this.records.set(record.id, record);
      try {
        await storage.removeMany(purgedIds.map((id) => this.getStorageKey(id)));
        for (const id of purgedIds) this.records.delete(id);
      } finally {
        this.notify({ upserts, purgedIds: purgedIds.filter((id) => !this.records.has(id)) });
      }
    });
  }

  /** Returns a new record without storing it. */
  build(fields: RecordFields<T>): T {
    const { clock, system } = this.getServices();
    const now = new Date(clock.now()).toISOString();
    const metadata: Omit<SyncedRecord, "name"> = {
      id: system.createUuid(),
      userId: null,
      createdAt: now,
      updatedAt: now,
      deleted: false,
      syncState: "local",
      revision: 0,
    };
    return { ...fields, ...metadata } as T;
  }

  async create(fields: RecordFields<T>): Promise<T> {
    const record = this.build(fields);
    await this.commit(() => ({ upserts: [record] }));
    return record;
  }

  /** Applies a user's edit and queues it for sync. Rejects when the record no longer exists. */
  update(id: string, changes: Partial<RecordFields<T>>): Promise<void> {
    return this.commit(() => {
      const record = this.records.get(id);
      if (!record) throw new Error(`record ${this.getStorageKey(id)} does not exist`);
      // `changes` may be spread from an older copy of the record, whose sync metadata is out of date.
      const { userId, revision, createdAt, updatedAt } = record;
      return {
        upserts: [
          this.markEdited({ ...record, ...changes, id, userId, revision, createdAt, updatedAt, deleted: false }),
        ],
      };
    });
  }

  /** Saves a form. Creates the record when `id` is undefined or sync has removed it meanwhile. Returns its id. */
  async save(id: string | undefined, fields: RecordFields<T>): Promise<string> {
    if (id === undefined || !this.records.has(id)) return (await this.create(fields)).id;
    await this.update(id, fields);
    return id;
  }

  /** Soft-deletes or restores records and queues them for sync. Unknown ids are ignored. */
  setDeleted(ids: readonly string[], deleted: boolean): Promise<void> {
    return this.commit(() => ({
      upserts: ids.flatMap((id) => this.records.get(id) ?? []).map((record) => this.markEdited({ ...record, deleted })),
    }));
  }

  /** Clears the `conflict` state of a conflict copy that the user has opened. */
  markOpened(id: string): Promise<void> {
    return this.commit(() => {
      const record = this.records.get(id);
      if (record?.syncState !== "conflict") return {};
      return { upserts: [{ ...record, syncState: record.revision > 0 ? "synced" : "local" }] };
    });
  }

  /** `updatedAt` always increases, also when the phone's clock is behind that of the previous edit. */
  private markEdited(record: T): T {
    const updatedAtMs = Math.max(this.getServices().clock.now(), Date.parse(record.updatedAt) + 1);
    return { ...record, updatedAt: new Date(updatedAtMs).toISOString(), syncState: "local" };
  }

  private notify(change: RecordChange<T>): void {
    this.visibleRecords = undefined;
    for (const listener of this.listeners) listener(change);
  }
}
