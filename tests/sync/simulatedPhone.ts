import { randomUUID } from "node:crypto";

import { AxiosError, create } from "axios";

import type { PlotterStandIn } from "@dev/standIns/plotter";
import { createMemoryStorage } from "@dev/standIns/storage";
import type { Schemas } from "@/api/client";
import { exchangeWithPlotter } from "@/devices/exchange/exchange";
import { type Clock, systemClock } from "@/platform/clock";
import type { Storage } from "@/platform/storage";
import { RecordStore } from "@/records/recordStore";
import type { RecordFields, Route, TrackGeometry, TrackSummary, Waypoint } from "@/records/types";
import { createSyncClient } from "@/sync/client";
import { Collection } from "@/sync/collection";
import { runSync } from "@/sync/engine";
import type { LocalData, SyncClient, SyncContent } from "@/sync/types";
import { TrackGeometryStore } from "@/tracks/geometryStore";

export type CloudAccount = { email: string; userId: string; client: SyncClient };

export async function createCloudAccount(url: string, email = `${randomUUID()}@example.com`): Promise<CloudAccount> {
  const http = create({ baseURL: url, proxy: false });
  const { data } = await http.post<Schemas["Session"]>("/auth/login", { email, password: "long enough" });
  http.defaults.headers.Authorization = `Bearer ${data.token}`;
  return { email, userId: data.account.id, client: createSyncClient(http, systemClock) };
}

export function createWaypointFields(name: string): RecordFields<Waypoint> {
  return { name, lat: 42.3265, lon: -70.9203, icon: "fish", colour: "#F08A00" };
}

export function createGeometry(pointCount: number): TrackGeometry {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    lat: 42 + index / 1e6,
    lon: -70.9,
    t: new Date(Date.UTC(2027, 5, 5, 6, 0, index)).toISOString(),
    speedKn: 5.5,
  }));
  return { points, segmentStarts: [0] };
}

/** Wraps `client` so that each push takes effect and its reply is lost. */
export function losePushReplies(client: SyncClient): SyncClient {
  const push: SyncClient["push"] = async (request) => {
    await client.push(request);
    throw new AxiosError("reply was lost", AxiosError.ERR_NETWORK);
  };
  return { ...client, push };
}

/** The app's real stores and sync engine, on storage and a clock of their own. */
export class SimulatedPhone {
  nowMs = Date.parse("2027-06-05T12:00:00Z");
  settings: { content: SyncContent; updatedAt: string | null } = { content: {}, updatedAt: null };
  readonly clock: Clock = { now: () => this.nowMs, setTimer: systemClock.setTimer };
  readonly geometryStore = new TrackGeometryStore(() => this.storage);
  waypointStore!: RecordStore<Waypoint>;
  routeStore!: RecordStore<Route>;
  trackStore!: RecordStore<TrackSummary>;
  localData!: LocalData;

  constructor(
    public account: CloudAccount,
    readonly storage: Storage = createMemoryStorage(),
    readonly createUuid: () => string = randomUUID,
  ) {
    this.createStores();
  }

  /** Discards everything that is only in memory. */
  async restart(): Promise<void> {
    this.createStores();
    await Promise.all([this.waypointStore.load(), this.routeStore.load(), this.trackStore.load()]);
  }

  async sync(client = this.account.client): Promise<void> {
    await runSync(this.localData, client, this.account.userId);
  }

  async exchangeWith(plotter: PlotterStandIn): Promise<void> {
    const { waypointStore, routeStore, trackStore, geometryStore: trackGeometryStore, storage } = this;
    const stores = { waypointStore, routeStore, trackStore, trackGeometryStore };
    await exchangeWithPlotter({ deviceId: "plotter", http: plotter.createClient(), stores, storage });
  }

  async saveTrack(name: string, geometry: TrackGeometry): Promise<TrackSummary> {
    const summary = this.trackStore.build({ name, distanceM: 1852, state: "saved" });
    await this.geometryStore.write(summary.id, geometry);
    await this.trackStore.commit(() => ({ upserts: [summary] }));
    return summary;
  }

  /** "name: syncState" of each waypoint, soft-deleted ones included, sorted. */
  describeWaypoints(): string[] {
    const waypoints = this.waypointStore.getAll();
    return waypoints.map(({ name, syncState }) => `${name}: ${syncState}`).sort();
  }

  private createStores(): void {
    const { storage, clock, createUuid } = this;
    const getServices = () => ({ storage, clock, system: { createUuid } });
    this.waypointStore = new RecordStore("waypoint:", getServices);
    this.routeStore = new RecordStore("route:", getServices);
    this.trackStore = new RecordStore("track:", getServices);
    this.localData = {
      storage,
      createUuid,
      collections: {
        waypoint: new Collection(this.waypointStore),
        route: new Collection(this.routeStore),
        track: new Collection(this.trackStore, this.geometryStore),
      },
      settings: {
        read: () => this.settings,
        write: (content, updatedAt) => (this.settings = { content, updatedAt }),
      },
    };
  }
}
