import { createPlotterStandIn, type PlotterStandIn } from "@dev/standIns/plotter";

import { getPlotterNames, putPlotterWaypoint, TestPhone } from "./support";

let plotter: PlotterStandIn;
let phone: TestPhone;

beforeEach(() => {
  plotter = createPlotterStandIn(Date.now);
  phone = new TestPhone(plotter.createClient());
});

test("a lost reply followed by an edit makes no conflict copy", async () => {
  const { id } = await phone.addWaypoint("First");
  plotter.hooks.shouldLoseReply = ({ method }) => method === "put";
  expect(await phone.exchange()).toMatchObject({ interruption: "unreachable", items: [{ outcome: "failed" }] });

  plotter.hooks.shouldLoseReply = () => false;
  await phone.waypointStore.update(id, { name: "Second" });
  expect(await phone.exchangeAndDescribe()).toEqual(["Second: sent"]);
});

test("an interrupted conflict is copied once", async () => {
  const { id } = await phone.addWaypoint("Spot");
  await phone.exchange();
  await putPlotterWaypoint(plotter.createClient(), "Plotter", id);
  phone.clockOffsetMs = 60_000;
  await phone.waypointStore.update(id, { name: "Phone" });
  expect((await phone.exchange(plotter.createClient({}))).interruption).toBe("unauthorized");

  await phone.exchange();
  expect(await getPlotterNames(plotter.createClient())).toEqual(["Phone", "Plotter (conflict)"]);
});

test("unreadable storage deletes nothing and is reported for each item", async () => {
  await phone.addWaypoint("Spot");
  await phone.exchange();
  plotter.state.isStorageUnreadable = true;
  expect(await phone.exchangeAndDescribe()).toEqual(["Spot: failed"]);

  plotter.state.isStorageUnreadable = false;
  expect(await phone.exchangeAndDescribe()).toEqual(["Spot: unchanged"]);
});

test("a plotter edit that unreadable storage hid is received afterwards without a conflict", async () => {
  const { id } = await phone.addWaypoint("Spot");
  await phone.exchange();
  await putPlotterWaypoint(plotter.createClient(), "Edited", id);
  plotter.state.isStorageUnreadable = true;
  await phone.exchange();

  plotter.state.isStorageUnreadable = false;
  expect(await phone.exchangeAndDescribe()).toEqual(["Edited: received"]);
});

test("an edit made while the plotter's version is being saved is not overwritten", async () => {
  const { id } = await phone.addWaypoint("Spot");
  await phone.exchange();
  await putPlotterWaypoint(plotter.createClient(), "Plotter", id);
  const commit = phone.waypointStore.commit.bind(phone.waypointStore);
  jest.spyOn(phone.waypointStore, "commit").mockImplementationOnce((computeChange) => {
    void phone.waypointStore.update(id, { name: "Phone" });
    return commit(computeChange);
  });
  expect(await phone.exchangeAndDescribe()).toEqual(["Spot: failed"]);
  expect(phone.getWaypointNames()).toEqual(["Phone"]);
});

test("a track that is being recorded is not sent", async () => {
  await phone.trackStore.create({ name: "Now", distanceM: 0, state: "recording" });
  expect(await phone.exchangeAndDescribe()).toEqual([]);
});

test("cancelling keeps what was sent and reports the rest", async () => {
  await phone.addWaypoint("First");
  await phone.addWaypoint("Second");
  const controller = new AbortController();
  const http = plotter.createClient();
  http.interceptors.response.use((response) => {
    if (response.config.method === "put") controller.abort();
    return response;
  });
  expect(await phone.exchange(http, controller.signal)).toMatchObject({
    interruption: "cancelled",
    items: [{ outcome: "sent" }, { outcome: "failed" }],
  });
});
