import { AxiosError } from "axios";

import { createPlotterStandIn } from "@dev/standIns/plotter";
import { createMemoryStorage } from "@dev/standIns/storage";
import { type CloudAccount, createGeometry, createWaypointFields, SimulatedPhone } from "@tests/sync/simulatedPhone";
import type { Storage } from "@/platform/storage";
import type { RecordStore } from "@/records/recordStore";
import type { Waypoint } from "@/records/types";
import type { SyncClient } from "@/sync/types";

const PHONE_COUNT = 3;
const FAULT_RATE = 0.12;
const MAX_CLOCK_SKEW_MS = 3 * 3_600_000;
const MAX_SETTLE_ROUNDS = 10;

/** `edit` is the unique label that an edit writes into the notes. */
export type Entry = { id: string; name: string; edit: string };

class SimulatedCrash extends Error {}

/** The Park-Miller generator. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Ids are random, so they must not decide the order from which a seeded run picks. */
function sortEntries(entries: Entry[]): Entry[] {
  return entries.sort((a, b) => Number(a.edit > b.edit) - Number(a.edit < b.edit));
}

/** Random edits and faults on three phones and, optionally, a plotter. It records which edits were knowingly replaced. */
export class Simulation {
  readonly phones: SimulatedPhone[];
  readonly edits = new Set<string>();
  /** Edits that someone saw and then changed or deleted. */
  readonly replacedEdits = new Set<string>();
  readonly counts = { edits: 0, deletes: 0, lostReplies: 0, delayedPushes: 0, restarts: 0, clockChanges: 0 };
  private readonly random: () => number;
  private readonly plotter = createPlotterStandIn(() => this.plotterNowMs);
  private plotterNowMs = Date.parse("2027-06-05T12:00:00Z");
  private writesUntilCrash = Infinity;
  private readonly delayedPushes: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly account: CloudAccount,
    seed: number,
    private readonly hasPlotter: boolean,
  ) {
    this.random = createRandom(seed);
    this.phones = Array.from({ length: PHONE_COUNT }, () => new SimulatedPhone(account, this.createCrashingStorage()));
  }

  async runStep(): Promise<void> {
    const phone = this.pickOne(this.phones);
    const elapsedMs = Math.floor(this.random() * 60_000);
    this.plotterNowMs += elapsedMs;
    for (const each of this.phones) each.nowMs += elapsedMs;
    const draw = this.random();
    if (draw < 0.5) await this.editOnPhone(phone);
    else if (draw < 0.75) await this.runUnreliably(phone, () => phone.sync(this.createFaultyClient(phone)));
    else if (draw < 0.78) await this.delayedPushes.shift()?.();
    else if (draw < 0.81) await this.restartPhone(phone);
    else if (draw < 0.84) this.skewClock(phone);
    else if (!this.hasPlotter) await this.editOnPhone(phone);
    else if (draw < 0.93) this.editOnPlotter();
    else await this.runUnreliably(phone, () => this.exchangeWithPlotter(phone, FAULT_RATE / 10));
  }

  /** Syncs everything without faults until a round changes nothing. */
  async settle(): Promise<void> {
    for (const sendPush of this.delayedPushes.splice(0)) await sendPush();
    let previousState = "";
    for (let round = 0; round < MAX_SETTLE_ROUNDS; round++) {
      for (const phone of this.phones) {
        await phone.sync();
        if (this.hasPlotter) await this.exchangeWithPlotter(phone, 0);
        await phone.sync();
      }
      const state = JSON.stringify(this.phones.map((phone) => this.getStores(phone).map((store) => store.getAll())));
      if (state === previousState) return;
      previousState = state;
    }
    throw new Error(`records still change after ${MAX_SETTLE_ROUNDS} rounds`);
  }

  listPhone(phone: SimulatedPhone): Entry[] {
    const records = this.getStores(phone).flatMap((store) => store.getAll());
    return sortEntries(records.map(({ id, name, notes = "" }) => ({ id, name, edit: notes })));
  }

  listPlotter(): Entry[] {
    const resources = Object.values(this.plotter.resources).flatMap((collection) => [...collection]);
    return sortEntries(
      resources.map(([id, { name, description }]) => ({ id, name: `${name}`, edit: `${description}` })),
    );
  }

  async listCloud(): Promise<Entry[]> {
    const observer = new SimulatedPhone(this.account);
    await observer.sync();
    return this.listPhone(observer);
  }

  /** Edits touch only the name and notes, which every kind has. */
  private getStores({ waypointStore, routeStore, trackStore }: SimulatedPhone) {
    return [waypointStore, routeStore, trackStore] as unknown as RecordStore<Waypoint>[];
  }

  private pickOne<T>(values: readonly T[]): T {
    return values[Math.floor(this.random() * values.length)] as T;
  }

  /** Prefers the newest edits, so that conflicts are frequent. */
  private pickTarget(entries: Entry[]): Entry | undefined {
    return this.pickOne(this.random() < 0.7 ? entries.slice(-8) : entries);
  }

  private createEdit(): string {
    const edit = `edit ${String(++this.counts.edits).padStart(5, "0")}`;
    this.edits.add(edit);
    return edit;
  }

  private async editOnPhone(phone: SimulatedPhone): Promise<void> {
    const findStore = (id: string) => this.getStores(phone).find((store) => store.get(id)?.deleted === false);
    const target = this.pickTarget(this.listPhone(phone).filter(({ id }) => findStore(id)));
    const store = target && findStore(target.id);
    const draw = this.random();
    if (!target || !store || draw < 0.15) return this.createOnPhone(phone);
    this.replacedEdits.add(target.edit);
    if (draw < 0.4) {
      this.counts.deletes++;
      await store.setDeleted([target.id], true);
    } else {
      const edit = this.createEdit();
      await store.update(target.id, { name: edit, notes: edit });
    }
  }

  private async createOnPhone(phone: SimulatedPhone): Promise<void> {
    const notes = this.createEdit();
    const geometry = createGeometry(3);
    const draw = this.random();
    if (draw < 0.7) {
      await phone.waypointStore.create({ ...createWaypointFields(notes), notes });
    } else if (draw < 0.85) {
      const points = geometry.points.map(({ lat, lon }) => ({ lat, lon }));
      await phone.routeStore.create({ name: notes, notes, points, lengthM: 1, autoRouted: false, cruiseSpeedKn: 5 });
    } else {
      await phone.trackStore.update((await phone.saveTrack(notes, geometry)).id, { notes });
    }
  }

  /** Acts as another Signal K client, which may keep or drop the properties that it does not know. */
  private editOnPlotter(): void {
    const { waypoints } = this.plotter.resources;
    const target = this.pickTarget(this.listPlotter().filter(({ id }) => waypoints.has(id)));
    const draw = this.random();
    const isNew = !target || draw < 0.15;
    if (!isNew) this.replacedEdits.add(target.edit);
    if (!isNew && draw < 0.4) {
      this.counts.deletes++;
      waypoints.delete(target.id);
      return;
    }
    const edit = this.createEdit();
    const plainFeature = {
      type: "Feature",
      geometry: { type: "Point", coordinates: [-70.9203, 42.3265] },
      properties: {},
    };
    const feature = isNew || draw < 0.7 ? plainFeature : waypoints.get(target.id)?.feature;
    const id = isNew ? this.pickOne(this.phones).createUuid() : target.id;
    this.plotter.putResource("waypoints", id, { name: edit, description: edit, feature });
  }

  private skewClock(phone: SimulatedPhone): void {
    this.counts.clockChanges++;
    phone.nowMs = this.plotterNowMs + Math.round((2 * this.random() - 1) * MAX_CLOCK_SKEW_MS);
  }

  private async restartPhone(phone: SimulatedPhone): Promise<void> {
    this.counts.restarts++;
    await phone.restart();
  }

  /** Runs `operation`, sometimes ending the phone's process at a random write. */
  private async runUnreliably(phone: SimulatedPhone, operation: () => Promise<void>): Promise<void> {
    this.writesUntilCrash = this.random() < FAULT_RATE ? Math.floor(this.random() * 6) : Infinity;
    try {
      await operation();
    } catch (error) {
      if (error instanceof SimulatedCrash) await this.restartPhone(phone);
      else if (!(error instanceof AxiosError && error.code === AxiosError.ERR_NETWORK)) throw error;
    }
    this.writesUntilCrash = Infinity;
  }

  private createCrashingStorage(): Storage {
    const storage = createMemoryStorage();
    const countWrite = () => {
      if (this.writesUntilCrash-- <= 0) throw new SimulatedCrash();
    };
    return {
      ...storage,
      setMany: async (entries) => (countWrite(), storage.setMany(entries)),
      removeMany: async (keys) => (countWrite(), storage.removeMany(keys)),
    };
  }

  private createFaultyClient(phone: SimulatedPhone): SyncClient {
    const { client } = this.account;
    const receiveReply = async <T>(reply: T): Promise<T> => {
      if (this.writesUntilCrash === Infinity && this.random() < FAULT_RATE) await this.editOnPhone(phone);
      if (this.random() >= FAULT_RATE) return reply;
      this.counts.lostReplies++;
      throw new AxiosError("reply was lost", AxiosError.ERR_NETWORK);
    };
    return {
      pull: async (since) => receiveReply(await client.pull(since)),
      push: async (request) => {
        if (this.random() >= FAULT_RATE / 2) return receiveReply(await client.push(request));
        this.counts.delayedPushes++;
        this.delayedPushes.push(() => client.push(request));
        throw new AxiosError("request is delayed", AxiosError.ERR_NETWORK);
      },
    };
  }

  private async exchangeWithPlotter(phone: SimulatedPhone, lostReplyRate: number): Promise<void> {
    this.plotter.hooks.shouldLoseReply = () => {
      const isLost = this.random() < lostReplyRate;
      if (isLost) this.counts.lostReplies++;
      return isLost;
    };
    await phone.exchangeWith(this.plotter);
  }
}
