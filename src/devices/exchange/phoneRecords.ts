import { pickDetails } from "@/devices/exchange/details";
import { hashGeometry } from "@/devices/exchange/fingerprints";
import type { PlotterItem } from "@/devices/exchange/parseResource";
import { appendSuffix } from "@/gpx/text";
import type { GpxItem } from "@/gpx/types";
import type { RecordStore } from "@/records/recordStore";
import {
  isUnfinishedTrack,
  type RecordKind,
  type Route,
  type SyncedRecord,
  type TrackSummary,
  type Waypoint,
} from "@/records/types";
import type { TrackGeometryStore } from "@/tracks/geometryStore";
import { measureTrack } from "@/tracks/measureTrack";
import { runTask } from "@/utils/task";

const CONFLICT_SUFFIX = " (conflict)";

export type ExchangeStores = {
  waypointStore: RecordStore<Waypoint>;
  routeStore: RecordStore<Route>;
  trackStore: RecordStore<TrackSummary>;
  trackGeometryStore: TrackGeometryStore;
};

/** A record with all of its content: for a track, with its points. */
export type FullRecord = SyncedRecord & GpxItem;

/** The phone's records of one kind, with tracks handled like the others. */
export class PhoneRecords {
  readonly store: RecordStore<SyncedRecord>;

  constructor(
    private readonly kind: RecordKind,
    private readonly stores: ExchangeStores,
  ) {
    this.store = stores[`${kind}Store`] as unknown as RecordStore<SyncedRecord>;
  }

  /** Includes soft-deleted records, but not a track that is still being recorded. */
  getAll(): SyncedRecord[] {
    return this.store.getAll().filter((record) => !isUnfinishedTrack(record));
  }

  async readFull(record: SyncedRecord): Promise<FullRecord> {
    const geometry = this.kind === "track" && (await this.stores.trackGeometryStore.read(record.id));
    return { ...record, ...geometry } as FullRecord;
  }

  /** Stores a track's points, and returns the record to commit. */
  async prepareCommit(record: FullRecord): Promise<SyncedRecord> {
    if (!("segmentStarts" in record)) return record;
    const { points, segmentStarts, ...summary } = record;
    await this.stores.trackGeometryStore.write(record.id, { points, segmentStarts });
    return summary;
  }

  /** Returns the plotter's version of `current`, or a new record, queued for the cloud. */
  async buildReceived(id: string, plotter: PlotterItem, current?: SyncedRecord): Promise<FullRecord> {
    const content = plotter.stamp ? plotter.item : await this.completeForeignItem(plotter.item, current);
    const built = this.store.build(content);
    const editedAtMs = Date.parse(plotter.updatedAt ?? built.updatedAt);
    const updatedAt = new Date(
      current ? Math.max(editedAtMs, Date.parse(current.updatedAt) + 1) : editedAtMs,
    ).toISOString();
    const createdAt = content.createdAt ?? updatedAt;
    return {
      ...built,
      id,
      createdAt,
      updatedAt,
      userId: current?.userId ?? null,
      revision: current?.revision ?? 0,
    } as FullRecord;
  }

  buildCopy(record: FullRecord): FullRecord {
    return { ...record, ...this.store.build(record), createdAt: record.createdAt };
  }

  buildConflictCopy(loser: FullRecord): FullRecord {
    const name = appendSuffix(loser.name.replace(/ \(conflict\)$/, ""), CONFLICT_SUFFIX);
    return { ...this.buildCopy(loser), name, syncState: "conflict" };
  }

  /** Another client knows only the name, notes and geometry, so the rest comes from the phone's record. */
  private async completeForeignItem(item: PlotterItem["item"], current?: SyncedRecord): Promise<PlotterItem["item"]> {
    const previous = current && (await this.readFull(current));
    if (previous && "points" in previous && hashGeometry(previous) === hashGeometry(item)) {
      const { notes: _notes, ...rest } = previous;
      return { ...rest, name: item.name, ...(item.notes && { notes: item.notes }) };
    }
    const statistics = "segmentStarts" in item && (await runTask(measureTrack(item)));
    return { ...item, ...statistics, ...(previous && pickDetails(this.kind, previous, "descriptive")) };
  }
}
