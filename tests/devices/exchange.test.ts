/** @jest-environment node */
import { randomUUID } from "node:crypto";

import type { AxiosInstance } from "axios";

import { createPlotterStandIn } from "@dev/standIns/plotter";
import { createRoute, createTrack } from "@tests/gpx/support";
import { isSignalKInstalled, SIGNALK_REQUIREMENT, startSignalKServer, type SignalKServer } from "@tests/signalk/server";
import { describeIfAvailable } from "@tests/support/requirements";
import { DAY_MS, HOUR_MS } from "@/ui/time";

import { getPlotterNames, putPlotterWaypoint, RESOURCES_PATH, TestPhone } from "./support";

describe("with the stand-in", () => defineExchangeTests(() => createPlotterStandIn(Date.now).createClient()));

describeIfAvailable(isSignalKInstalled(), SIGNALK_REQUIREMENT, () => {
  let server: SignalKServer;
  let client: AxiosInstance;
  beforeAll(async () => {
    server = await startSignalKServer();
    client = await server.createPairedClient();
  }, 180_000);
  afterAll(() => server.stop());
  defineExchangeTests(() => client);
});

function defineExchangeTests(getClient: () => AxiosInstance): void {
  let http: AxiosInstance;
  let phone: TestPhone;

  async function clearPlotter(): Promise<void> {
    for (const collection of ["waypoints", "routes", "tracks"]) {
      const { data } = await http.get(`${RESOURCES_PATH}/${collection}`);
      for (const id of Object.keys(data)) await http.delete(`${RESOURCES_PATH}/${collection}/${id}`);
    }
  }

  /** Puts two waypoints on both sides and returns the first, "Spot". */
  async function setUpSharedWaypoint() {
    const waypoint = await phone.addWaypoint("Spot");
    await phone.addWaypoint("Other");
    await phone.exchange();
    return waypoint;
  }

  async function renameOnPlotter(path: string, name: string): Promise<void> {
    const { data } = await http.get(`${RESOURCES_PATH}/${path}`);
    await http.put(`${RESOURCES_PATH}/${path}`, { ...data, name });
  }

  beforeEach(async () => {
    http = getClient();
    phone = new TestPhone(http);
    await clearPlotter();
  });

  test("carries new waypoints both ways, and a second exchange changes nothing", async () => {
    await phone.addWaypoint("From phone");
    await putPlotterWaypoint(http, "From plotter");
    expect(await phone.exchangeAndDescribe()).toEqual(["From phone: sent", "From plotter: received"]);
    expect(await getPlotterNames(http)).toEqual(["From phone", "From plotter"]);
    expect(phone.getWaypointNames()).toEqual(["From phone", "From plotter"]);
    expect(await phone.exchangeAndDescribe()).toEqual(["From phone: unchanged", "From plotter: unchanged"]);
  });

  test("writes GeoJSON with longitude first", async () => {
    const { id } = await phone.addWaypoint("Spot");
    await phone.exchange();
    const { data } = await http.get(`${RESOURCES_PATH}/waypoints/${id}`);
    expect(data.feature.geometry).toEqual({ type: "Point", coordinates: [-70.9203, 42.3265] });
  });

  test("gives a second phone every field of a waypoint, a route and a track", async () => {
    const waypoint = await phone.addWaypoint("Spot");
    const points = [
      { lat: 42, lon: -70, name: "Start", waypointId: waypoint.id },
      { lat: 42.1, lon: -70 },
    ];
    const route = await phone.routeStore.create(createRoute({ points, autoRouted: true, notes: "Ebb\nonly" }));
    const { points: trackPoints, segmentStarts, ...summary } = createTrack();
    const track = await phone.trackStore.create(summary);
    await phone.trackGeometryStore.write(track.id, { points: trackPoints, segmentStarts });
    await phone.exchange();

    const secondPhone = new TestPhone(http);
    await secondPhone.exchange();
    expect(secondPhone.waypointStore.getAll()).toEqual([waypoint]);
    expect(secondPhone.routeStore.getAll()).toEqual([route]);
    expect(secondPhone.trackStore.getAll()).toEqual([track]);
    expect(await secondPhone.trackGeometryStore.read(track.id)).toEqual({ points: trackPoints, segmentStarts });
    expect(await secondPhone.exchangeAndDescribe()).toEqual([
      "Morning: unchanged",
      "Out: unchanged",
      "Spot: unchanged",
    ]);
  });

  test("keeps the icon and depth when the plotter moves a waypoint and drops Leadline's properties", async () => {
    const { id } = await setUpSharedWaypoint();
    await putPlotterWaypoint(http, "Moved", id, 43);
    await phone.exchange();
    expect(phone.waypointStore.get(id)).toMatchObject({
      name: "Moved",
      lat: 43,
      icon: "wreck",
      depthM: 7,
      syncState: "local",
    });
  });

  test("no longer calls a route autorouted once the plotter has moved a point", async () => {
    const { id } = await phone.routeStore.create(createRoute({ autoRouted: true }));
    await phone.exchange();
    const { data } = await http.get(`${RESOURCES_PATH}/routes/${id}`);
    data.feature.geometry.coordinates = [
      [-70, 42],
      [-70, 43],
    ];
    await http.put(`${RESOURCES_PATH}/routes/${id}`, data);
    await phone.exchange();
    expect(phone.routeStore.get(id)).toMatchObject({ autoRouted: false, lengthM: expect.closeTo(111_194.9, 0) });
  });

  test("keeps what another client stores in a resource", async () => {
    const id = randomUUID();
    const feature = {
      type: "Feature",
      geometry: { type: "Point", coordinates: [1, 2] },
      properties: { skIcon: "dive" },
    };
    await http.put(`${RESOURCES_PATH}/waypoints/${id}`, { name: "Dive", type: "PoI", feature });
    await phone.exchange();
    await phone.waypointStore.update(id, { name: "Dive 2" });
    await phone.exchange();
    expect((await http.get(`${RESOURCES_PATH}/waypoints/${id}`)).data).toMatchObject({
      name: "Dive 2",
      type: "PoI",
      feature,
    });
  });

  test("edits a resource with an upper-case id in place", async () => {
    const id = await putPlotterWaypoint(http, "Spot", randomUUID().toUpperCase());
    await phone.exchange();
    await phone.waypointStore.update(id.toLowerCase(), { name: "Edited" });
    await phone.exchange();
    expect(await getPlotterNames(http)).toEqual(["Edited"]);
  });

  test("sees no conflict in a resource that was written again unchanged", async () => {
    const { id } = await setUpSharedWaypoint();
    await putPlotterWaypoint(http, "Spot", id);
    await phone.waypointStore.update(id, { name: "Edited" });
    expect(await phone.exchangeAndDescribe()).toEqual(["Edited: sent", "Other: unchanged"]);
  });

  test.each([
    [HOUR_MS, ["Other", "Phone", "Plotter (conflict)"]],
    [-HOUR_MS, ["Other", "Phone (conflict)", "Plotter"]],
  ])("with a phone edit %d ms after the plotter's, both sides hold %j", async (offsetMs, expectedNames) => {
    phone.clockOffsetMs = -DAY_MS;
    const { id } = await setUpSharedWaypoint();
    await renameOnPlotter(`waypoints/${id}`, "Plotter");
    phone.clockOffsetMs = offsetMs;
    await phone.waypointStore.update(id, { name: "Phone" });
    await phone.exchange();
    expect(phone.getWaypointNames()).toEqual(expectedNames);
    expect(await getPlotterNames(http)).toEqual(expectedNames);
    expect(phone.waypointStore.getAll().filter(({ syncState }) => syncState === "conflict")).toHaveLength(1);
  });

  test("deletes on the phone what was deleted on the plotter", async () => {
    const { id } = await setUpSharedWaypoint();
    await http.delete(`${RESOURCES_PATH}/waypoints/${id}`);
    expect(await phone.exchangeAndDescribe()).toEqual(["Other: unchanged", "Spot: deletedOnPhone"]);
    expect(phone.waypointStore.get(id)).toMatchObject({ deleted: true, syncState: "local" });
  });

  test("restores a deleted resource that the phone has edited since", async () => {
    const { id } = await setUpSharedWaypoint();
    await http.delete(`${RESOURCES_PATH}/waypoints/${id}`);
    await phone.waypointStore.update(id, { name: "Edited" });
    await phone.exchange();
    expect(await getPlotterNames(http)).toEqual(["Edited", "Other"]);
  });

  test("keeps a plotter edit that loses to a delete as a conflict copy", async () => {
    const { id } = await setUpSharedWaypoint();
    await renameOnPlotter(`waypoints/${id}`, "Edited");
    phone.clockOffsetMs = HOUR_MS;
    await phone.waypointStore.setDeleted([id], true);
    await phone.exchange();
    expect(phone.getWaypointNames()).toEqual(["Edited (conflict)", "Other"]);
    expect(await getPlotterNames(http)).toEqual(["Edited (conflict)", "Other"]);
  });

  test("field case 10: a waypoint purged 30 days ago is deleted on the plotter", async () => {
    const { id } = await setUpSharedWaypoint();
    await phone.waypointStore.commit(() => ({ purgedIds: [id] }));
    phone.clockOffsetMs = 30 * DAY_MS;
    expect(await phone.exchangeAndDescribe()).toEqual(["Other: unchanged", "Spot: deletedOnPlotter"]);
    expect(await getPlotterNames(http)).toEqual(["Other"]);
    expect(phone.getWaypointNames()).toEqual(["Other"]);
  });

  test("deletes nothing on an empty listing, and refills the plotter", async () => {
    await setUpSharedWaypoint();
    await clearPlotter();
    expect(await phone.exchangeAndDescribe()).toEqual(["Other: sent", "Spot: sent"]);
  });

  test("deletes nothing when a reset plotter holds only new waypoints", async () => {
    for (const name of "ABCDE") await phone.addWaypoint(name);
    await phone.exchange();
    await clearPlotter();
    await putPlotterWaypoint(http, "F");
    await phone.exchange();
    expect(phone.getWaypointNames()).toEqual([..."ABCDEF"]);
  });

  test("deletes nothing when another phone has refilled a wiped plotter", async () => {
    await setUpSharedWaypoint();
    const secondPhone = new TestPhone(http);
    await secondPhone.exchange();
    await phone.addWaypoint("New");
    await phone.exchange();
    await clearPlotter();
    await secondPhone.exchange();
    expect(await phone.exchangeAndDescribe()).toEqual(["New: sent", "Other: unchanged", "Spot: unchanged"]);
  });

  test("reports an invalid waypoint and imports the rest", async () => {
    await putPlotterWaypoint(http, "Beyond the pole", randomUUID(), 95);
    await putPlotterWaypoint(http, "");
    expect(await phone.exchangeAndDescribe()).toEqual(["Beyond the pole: failed", "Unnamed waypoint: received"]);
  });

  test("makes no conflict copy of a version that the cloud has since replaced", async () => {
    const waypoint = await phone.addWaypoint("First");
    await phone.setCloudCopy(waypoint, 1);
    await phone.exchange();
    const secondPhone = new TestPhone(http);
    await secondPhone.setCloudCopy(
      { ...waypoint, name: "Second", updatedAt: new Date(Date.now() + 1000).toISOString() },
      2,
    );
    expect(await secondPhone.exchangeAndDescribe()).toEqual(["Second: sent"]);
    expect(await phone.exchangeAndDescribe()).toEqual(["Second: received"]);
  });
}
