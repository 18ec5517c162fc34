import { randomUUID } from "node:crypto";

import type { AxiosInstance } from "axios";

import { createMemoryStorage } from "@dev/standIns/storage";
import { exchangeWithPlotter } from "@/devices/exchange/exchange";
import type { ExchangeReport } from "@/devices/exchange/results";
import { RecordStore } from "@/records/recordStore";
import type { Route, TrackSummary, Waypoint } from "@/records/types";
import { TrackGeometryStore } from "@/tracks/geometryStore";

export const RESOURCES_PATH = "/signalk/v2/api/resources";
const DEVICE_ID = "device-1";

/** The app's real stores, on storage of their own. Its clock runs `clockOffsetMs` ahead of the plotter's. */
export class TestPhone {
  clockOffsetMs = 0;
  readonly storage = createMemoryStorage();
  private readonly getServices = () => ({
    storage: this.storage,
    clock: { now: () => Date.now() + this.clockOffsetMs, setTimer: () => () => {} },
    system: { createUuid: randomUUID },
  });
  readonly waypointStore = new RecordStore<Waypoint>("waypoint:", this.getServices);
  readonly routeStore = new RecordStore<Route>("route:", this.getServices);
  readonly trackStore = new RecordStore<TrackSummary>("track:", this.getServices);
  readonly trackGeometryStore = new TrackGeometryStore(() => this.storage);

  constructor(private readonly http: AxiosInstance) {}

  exchange(http = this.http, signal?: AbortSignal): Promise<ExchangeReport> {
    return exchangeWithPlotter({ deviceId: DEVICE_ID, http, stores: this, storage: this.storage, signal });
  }

  /** Exchanges, and returns "name: outcome" of each item, sorted. */
  async exchangeAndDescribe(): Promise<string[]> {
    const { items, interruption } = await this.exchange();
    expect(interruption).toBeUndefined();
    return items.map(({ name, outcome }) => `${name}: ${outcome}`).sort();
  }

  addWaypoint(name: string): Promise<Waypoint> {
    return this.waypointStore.create({
      name,
      lat: 42.3265,
      lon: -70.9203,
      icon: "wreck",
      colour: "#112233",
      depthM: 7,
    });
  }

  getWaypointNames(): string[] {
    return this.waypointStore
      .getVisible()
      .map(({ name }) => name)
      .sort();
  }

  /** Does to the waypoint what an acknowledged push or a pull does. */
  setCloudCopy(waypoint: Waypoint, revision: number): Promise<void> {
    return this.waypointStore.commit(() => ({ upserts: [{ ...waypoint, revision, syncState: "synced" }] }));
  }
}

/** Writes a waypoint as a client that knows nothing of Leadline does. */
export async function putPlotterWaypoint(http: AxiosInstance, name: string, id: string = randomUUID(), lat = 42.3265) {
  const feature = { type: "Feature", geometry: { type: "Point", coordinates: [-70.9203, lat] }, properties: {} };
  await http.put(`${RESOURCES_PATH}/waypoints/${id}`, { name, feature });
  return id;
}

export async function getPlotterNames(http: AxiosInstance): Promise<string[]> {
  const { data } = await http.get<Record<string, { name: string }>>(`${RESOURCES_PATH}/waypoints`);
  return Object.values(data)
    .map(({ name }) => name)
    .sort();
}
