import type { RecordChange, RecordStore } from "@/records/recordStore";
import { isUnfinishedTrack, type SyncedRecord, type TrackGeometry } from "@/records/types";
import type { SyncContent, SyncItem, SyncResult } from "@/sync/types";
import type { TrackGeometryStore } from "@/tracks/geometryStore";

/** What sync needs of a RecordStore of any kind. */
type Store = Pick<RecordStore<SyncedRecord>, "get" | "getAll" | "subscribe"> & {
  commit(computeChange: () => Partial<RecordChange<SyncedRecord>>): Promise<void>;
};

type Rejection = { record: SyncedRecord; code: string };
type Acknowledgement = { record: SyncedRecord; result: SyncResult };

/** A conflict copy that the plotter exchange made has not reached the server yet. */
function isQueued(record: SyncedRecord): boolean {
  return !isUnfinishedTrack(record) && (record.syncState === "local" || record.revision === 0);
}

/** The records of one kind as sync sees them: their queue, and their conversion to and from items. */
export class Collection {
  /** Kept from change events, so that finding the queue does not depend on the number of records. */
  private readonly queue = new Map<string, SyncedRecord>();
  /** The versions that were refused, by id. An edit makes a new version, which is tried. */
  private readonly rejections = new Map<string, Rejection>();

  constructor(
    readonly store: Store,
    private readonly geometryStore?: TrackGeometryStore,
  ) {
    const updateQueue = ({ upserts, purgedIds }: RecordChange<SyncedRecord>) => {
      for (const record of upserts) {
        if (isQueued(record)) this.queue.set(record.id, record);
        else this.queue.delete(record.id);
      }
      for (const id of purgedIds) this.queue.delete(id);
    };
    updateQueue({ upserts: store.getAll(), purgedIds: [] });
    store.subscribe(updateQueue);
  }

  countQueued(): number {
    return this.queue.size;
  }

  getSendable(): SyncedRecord[] {
    return [...this.queue.values()].filter((record) => this.rejections.get(record.id)?.record !== record);
  }

  getRejected(): Rejection[] {
    return [...this.rejections.values()].filter(({ record }) => this.queue.get(record.id) === record);
  }

  markRejected(record: SyncedRecord, code: string): void {
    this.rejections.set(record.id, { record, code });
  }

  clearRejections(): void {
    this.rejections.clear();
  }

  async readItem(record: SyncedRecord): Promise<Omit<SyncItem, "kind">> {
    const { id, userId: _userId, updatedAt, deleted, syncState, revision, ...fields } = record;
    if (deleted) return { id, revision, updatedAt, deleted };
    const content = this.geometryStore ? { ...fields, ...(await this.geometryStore.read(id)) } : fields;
    return { id, revision, updatedAt, content, ...(syncState === "conflict" && { isConflictCopy: true }) };
  }

  /** Stores pulled items. A queued record stays as it is, because its own push resolves the conflict. */
  applyPulled(items: readonly SyncItem[], userId: string): Promise<void> {
    const isNewer = ({ id, revision }: SyncItem) =>
      !this.queue.has(id) && revision > (this.store.get(id)?.revision ?? 0);
    return this.replaceRecords(items, userId, isNewer);
  }

  /** Stores the results of a push. A record that was edited meanwhile stays queued. */
  async applyResults(acknowledgements: readonly Acknowledgement[], userId: string): Promise<void> {
    await this.store.commit(() => {
      const upserts: SyncedRecord[] = [];
      const purgedIds: string[] = [];
      for (const { record: sent, result } of acknowledgements) {
        const latest = this.store.get(sent.id);
        if (!latest || result.status !== "accepted" || result.revision === undefined) continue;
        const isAcknowledged = latest === sent;
        const syncState = isAcknowledged && sent.syncState === "local" ? "synced" : latest.syncState;
        if (isAcknowledged && sent.deleted) purgedIds.push(sent.id);
        else upserts.push({ ...latest, userId, revision: result.revision, syncState });
      }
      return { upserts, purgedIds };
    });
    const sentById = new Map(acknowledgements.map(({ record }) => [record.id, record]));
    const winners = acknowledgements.flatMap(({ result }) => result.current ?? []);
    await this.replaceRecords(winners, userId, ({ id }) => this.store.get(id) === sentById.get(id));
  }

  /** Queues the records for which `shouldKeep` is true as never synced, and purges the others. */
  async reset(shouldKeep: (record: SyncedRecord) => boolean): Promise<void> {
    await this.store.commit(() => {
      const upserts: SyncedRecord[] = [];
      const purgedIds: string[] = [];
      for (const record of this.store.getAll()) {
        const syncState = record.syncState === "conflict" ? "conflict" : "local";
        if (!shouldKeep(record)) purgedIds.push(record.id);
        else if (record.revision > 0) upserts.push({ ...record, userId: null, revision: 0, syncState });
      }
      return { upserts, purgedIds };
    });
  }

  /** `shouldReplace` is asked again inside the commit, since the user can edit while a track's points are written. */
  private async replaceRecords(items: readonly SyncItem[], userId: string, shouldReplace: (item: SyncItem) => boolean) {
    const replacements: { item: SyncItem; fields?: SyncContent }[] = [];
    for (const item of items.filter(shouldReplace)) {
      const fields = this.geometryStore && item.content ? await storeGeometry(this.geometryStore, item) : item.content;
      replacements.push({ item, fields });
    }
    await this.store.commit(() => {
      const applicable = replacements.filter(({ item }) => shouldReplace(item));
      return {
        upserts: applicable.flatMap(({ item, fields }) => (fields ? [createRecord(item, fields, userId)] : [])),
        purgedIds: applicable.filter(({ item }) => item.deleted && this.store.get(item.id)).map(({ item }) => item.id),
      };
    });
  }
}

/** Writes the points of a track item, and returns its other fields. */
async function storeGeometry(geometryStore: TrackGeometryStore, item: SyncItem): Promise<SyncContent> {
  const { points, segmentStarts, ...fields } = item.content as TrackGeometry;
  await geometryStore.write(item.id, { points, segmentStarts });
  return fields;
}

/** The server has validated `fields` for the item's kind. */
function createRecord({ id, revision, updatedAt, isConflictCopy }: SyncItem, fields: SyncContent, userId: string) {
  const syncState = isConflictCopy ? "conflict" : "synced";
  return {
    createdAt: updatedAt,
    ...fields,
    id,
    userId,
    updatedAt,
    deleted: false,
    syncState,
    revision,
  } as SyncedRecord;
}
