import type { AxiosInstance } from "axios";
import { loadBaselines, saveBaselines, type Baseline, type Baselines } from "@/devices/exchange/baselines";
import { decideAction, isInCloud, type Decision } from "@/devices/exchange/decide";
import { getVersion, hashSharedContent } from "@/devices/exchange/fingerprints";
import { formatResource } from "@/devices/exchange/formatResource";
import { getRefillId, getResourceName, parseResource, type PlotterItem } from "@/devices/exchange/parseResource";
import { PhoneRecords, type ExchangeStores } from "@/devices/exchange/phoneRecords";
import type { ItemResult, Outcome } from "@/devices/exchange/results";
import { deleteResource, getFailureStatus, getResource, putResource } from "@/devices/signalK/client";
import type { JsonObject } from "@/devices/signalK/json";
import type { Storage } from "@/platform/storage";
import type { RecordKind, SyncedRecord } from "@/records/types";
import { createTimeSlicer } from "@/utils/task";

/** A plotter that has lost this many items and kept none has been reset, not tidied. */
const MIN_RESET_ITEM_COUNT = 5;
const UUID_V4 = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
const RECORDS_PER_COMMIT = 200;

export type ExchangeOptions = {
  deviceId: string;
  /** A client for the plotter; see `getClientConfig`. */
  http: AxiosInstance;
  stores: ExchangeStores;
  /** Holds the baselines. */
  storage: Storage;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
};

type Step = Decision & { id: string; record?: SyncedRecord; plotter?: PlotterItem };
/** `result` reads as failed until the plotter has confirmed the write. */
type PlotterWrite = { record?: SyncedRecord; previous?: JsonObject; result: ItemResult; outcome: Outcome };

/** Exchanges one kind of item. The phone is written first, so that no conflict copy depends on the network. */
export class CollectionExchange {
  private readonly phone: PhoneRecords;
  private readonly yieldIfDue: () => Promise<void>;
  private readonly writes: PlotterWrite[] = [];
  /** By record id, which is lower case. Some clients write upper-case ids, and the server tells the two apart. */
  private readonly resourceIds = new Map<string, string>();
  private baselines: Baselines = new Map();
  private refillId: string | undefined;

  /** Appends to `results` as it goes, so they are complete up to an interruption. */
  constructor(
    private readonly kind: RecordKind,
    private readonly options: ExchangeOptions,
    private readonly results: ItemResult[],
  ) {
    this.phone = new PhoneRecords(kind, options.stores);
    this.yieldIfDue = createTimeSlicer(options.signal);
  }

  async run(listing: JsonObject): Promise<void> {
    const { storage, deviceId, onProgress } = this.options;
    this.baselines = await loadBaselines(storage, deviceId, this.kind);
    const resources = new Map<string, unknown>();
    for (const [resourceId, resource] of Object.entries(listing)) {
      resources.set(resourceId.toLowerCase(), resource);
      this.resourceIds.set(resourceId.toLowerCase(), resourceId);
    }
    const steps = await this.planSteps(resources);
    try {
      for (let index = 0; index < steps.length; index += RECORDS_PER_COMMIT) {
        await this.applyToPhone(steps.slice(index, index + RECORDS_PER_COMMIT));
        await this.yieldIfDue();
      }
      await saveBaselines(storage, deviceId, this.kind, this.baselines);
      for (const [index, write] of this.writes.entries()) {
        await this.yieldIfDue();
        await this.applyToPlotter(write);
        onProgress?.((index + 1) / this.writes.length);
      }
    } finally {
      await saveBaselines(storage, deviceId, this.kind, this.baselines);
    }
  }

  private async planSteps(resources: Map<string, unknown>): Promise<Step[]> {
    const missingIds = [...this.baselines.keys()].filter((id) => !resources.has(id));
    const isListingTrusted = this.assessListing(resources, missingIds.length);
    for (const id of missingIds) {
      await this.yieldIfDue();
      await this.fetchUnlisted(id, resources);
    }

    const records = new Map(this.phone.getAll().map((record) => [record.id, record]));
    const steps: Step[] = [];
    for (const id of new Set([...records.keys(), ...resources.keys(), ...missingIds])) {
      await this.yieldIfDue();
      const record = records.get(id);
      const plotter = resources.has(id) ? this.parseListed(id, resources.get(id)) : undefined;
      if (typeof plotter === "string") {
        this.addResult(id, record?.name ?? getResourceName(this.kind, resources.get(id)), "failed").problem = plotter;
        continue;
      }
      if (!plotter && (!record || record.deleted) && isListingTrusted) this.baselines.delete(id);
      const needsContent = record && plotter && !plotter.stamp;
      const decision = decideAction({
        deviceId: this.options.deviceId,
        phone: record && { record, version: getVersion(record) },
        plotter,
        baseline: this.baselines.get(id),
        hasSameSharedContent: !!needsContent && hashSharedContent(await this.phone.readFull(record)) === plotter.hash,
        isListingTrusted,
      });
      steps.push({ ...decision, id, record, plotter });
    }
    return steps;
  }

  /** Returns whether a known item that `resources` lacks was deleted, as opposed to lost with the rest. */
  private assessListing(resources: Map<string, unknown>, missingCount: number): boolean {
    if (resources.size === 0 || (missingCount >= MIN_RESET_ITEM_COUNT && missingCount === this.baselines.size)) {
      this.refillId = Math.random().toString(36).slice(2);
      return false;
    }
    const knownRefillIds = new Set([undefined, ...[...this.baselines.values()].map(({ refillId }) => refillId)]);
    return [...resources.values()].every((resource) => knownRefillIds.has(getRefillId(resource)));
  }

  /** A listing that fails on the server arrives empty, so a known item that it lacks is asked for by its id. */
  private async fetchUnlisted(id: string, resources: Map<string, unknown>): Promise<void> {
    try {
      const resource = await getResource(this.options.http, this.kind, id);
      if (resource !== undefined) resources.set(id, resource);
    } catch (error) {
      if (isFatal(error)) throw error;
      resources.set(id, null);
    }
  }

  private parseListed(id: string, resource: unknown): PlotterItem | string {
    return UUID_V4.test(id) ? parseResource(this.kind, resource) : "Its identifier on the plotter isn’t a standard one";
  }

  private async applyToPhone(steps: Step[]): Promise<void> {
    const { store } = this.phone;
    // The user or cloud sync may change a record during the exchange. That item waits for the next one.
    const isCurrent = ({ id, record }: Step) => isSameState(store.get(id), record);
    const changes: { step: Step; received?: SyncedRecord; conflictCopy?: SyncedRecord }[] = [];
    for (const step of steps) changes.push({ step, ...(isCurrent(step) && (await this.prepareChange(step))) });

    let appliedChanges = changes;
    await store.commit(() => {
      appliedChanges = changes.filter(({ step }) => isCurrent(step));
      return {
        upserts: appliedChanges.flatMap(({ received, conflictCopy }) => [received ?? [], conflictCopy ?? []].flat()),
      };
    });
    const deletions = appliedChanges.filter(({ step }) => step.action === "deleteOnPhone" && isCurrent(step));
    await store.setDeleted(
      deletions.map(({ step }) => step.id),
      true,
    );

    for (const change of changes) {
      const { step, received, conflictCopy } = change;
      if (appliedChanges.includes(change)) this.recordStep(step, received);
      else if (step.record)
        this.addResult(step.id, step.record.name, "failed").problem = "Changed during the sync. Sync again.";
      if (conflictCopy && store.get(conflictCopy.id)) this.queueWrite(conflictCopy.id, conflictCopy, undefined, "sent");
    }
  }

  private async prepareChange({ id, action, isLoserKept, record, plotter }: Step) {
    if (!plotter || (action !== "receive" && !isLoserKept)) return {};
    const plotterRecord = await this.phone.buildReceived(id, plotter, record);
    const loser = action === "receive" && record && isLoserKept ? await this.phone.readFull(record) : plotterRecord;
    return {
      conflictCopy: isLoserKept ? await this.phone.prepareCommit(this.phone.buildConflictCopy(loser)) : undefined,
      received: action === "receive" ? await this.phone.prepareCommit(plotterRecord) : undefined,
    };
  }

  /** Updates the baseline for a step whose phone side is stored, and queues its plotter side. */
  private recordStep({ id, action, isLoserKept, record, plotter }: Step, received?: SyncedRecord): void {
    const settled = received ?? record;
    if (action === "send" || action === "deleteOnPlotter") {
      const outcome = isLoserKept ? "conflict" : action === "send" ? "sent" : "deletedOnPlotter";
      this.queueWrite(id, action === "send" ? record : undefined, plotter, outcome);
    } else if (action === "deleteOnPhone" && record) {
      this.baselines.delete(id);
      this.addResult(id, record.name, "deletedOnPhone").deletedRecord = record;
    } else if (plotter && settled) {
      this.baselines.set(id, { ...getPlotterBaseline(plotter), phoneVersion: getVersion(settled) });
      this.addResult(id, settled.name, isLoserKept ? "conflict" : received ? "received" : "unchanged");
    }
  }

  /** Without `record`, the write deletes the resource. */
  private queueWrite(
    id: string,
    record: SyncedRecord | undefined,
    plotter: PlotterItem | undefined,
    outcome: Outcome,
  ): void {
    const baseline = plotter ? getPlotterBaseline(plotter) : this.baselines.get(id);
    this.baselines.set(id, { ...baseline, sentVersion: record && getVersion(record) });
    const result = this.addResult(id, (record ?? plotter?.item)?.name ?? "", "failed");
    result.problem = record ? "Not sent. Sync again." : "Not removed from the plotter. Sync again.";
    this.writes.push({ record, previous: plotter?.resource, result, outcome });
  }

  private async applyToPlotter({ record, previous, result, outcome }: PlotterWrite): Promise<void> {
    const { http, deviceId } = this.options;
    const resourceId = this.resourceIds.get(result.id) ?? result.id;
    try {
      if (record) {
        const item = await this.phone.readFull(record);
        const version = getVersion(record);
        const refillId = this.refillId ?? getRefillId(previous);
        const { updatedAt, revision } = record;
        const stamp = { deviceId, version, updatedAt, revision, isSynced: isInCloud(record), refillId };
        await putResource(http, this.kind, resourceId, formatResource(this.kind, item, stamp, previous));
        this.baselines.set(result.id, {
          phoneVersion: version,
          plotterVersion: version,
          plotterHash: hashSharedContent(item),
          refillId,
        });
      } else {
        await deleteResource(http, this.kind, resourceId);
        this.baselines.delete(result.id);
      }
      result.outcome = outcome;
      delete result.problem;
    } catch (error) {
      if (isFatal(error)) throw error;
      result.problem =
        getFailureStatus(error) === 413 ? "Too large for the plotter. Export it as GPX." : "The plotter refused it";
    }
  }

  private addResult(id: string, name: string, outcome: Outcome): ItemResult {
    const result = { kind: this.kind, id, name, outcome };
    this.results.push(result);
    return result;
  }
}

/** Whether no further request can succeed after this failed one. */
export function isFatal(error: unknown): boolean {
  return [null, 401, 403].includes(getFailureStatus(error));
}

function getPlotterBaseline({ hash, stamp, resource }: PlotterItem): Baseline {
  return { plotterHash: hash, plotterVersion: stamp?.version, refillId: getRefillId(resource) };
}

function isSameState(a: SyncedRecord | undefined, b: SyncedRecord | undefined): boolean {
  return a === b || (!!a && !!b && a.deleted === b.deleted && getVersion(a) === getVersion(b));
}
