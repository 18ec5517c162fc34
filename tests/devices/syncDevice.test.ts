import { AxiosError } from "axios";

import type { StandIns } from "@dev/standIns";
import { createWaypoint } from "@tests/gpx/support";
import { setUpServices } from "@tests/support/services";
import { setUpSession } from "@tests/support/session";
import { attachSession, clearSession } from "@/account/session";
import { apiClient } from "@/api/client";
import { pairDevice } from "@/devices/pairing";
import { parseAddress } from "@/devices/signalK/client";
import { startDevices } from "@/devices/start";
import { devicesState } from "@/devices/state";
import { restoreItem, syncDevice } from "@/devices/syncDevice";
import { waypointStore } from "@/records/stores";

const DEVICE_ID = "device-1";
let services: StandIns;

function pairSamplePlotter() {
  const answerPoll = () => void Promise.resolve().then(() => services.clock.advance(2000));
  return pairDevice(DEVICE_ID, "http://plotter.invalid:3000", new AbortController().signal, answerPoll);
}

beforeEach(async () => {
  apiClient.defaults.adapter = (config) => Promise.reject(new AxiosError("no signal", AxiosError.ERR_NETWORK, config));
  services = await setUpServices();
  await setUpSession();
  await startDevices();
  await waypointStore.create(createWaypoint());
  expect(await pairSamplePlotter()).toBeNull();
});

test("the plotter gets its own token and never the account's", async () => {
  const detachSession = attachSession(apiClient, () => {});
  const authorizations = new Set<unknown>();
  services.discovery.plotter.hooks.shouldLoseReply = ({ headers }) => !authorizations.add(headers.Authorization);
  expect(await syncDevice(DEVICE_ID, {})).toMatchObject({ path: "wifi", items: [{ outcome: "sent" }] });
  expect([...authorizations]).toEqual(["Bearer stand-in-plotter-token"]);
  detachSession();
});

test("nothing is exchanged with another boat's server at the same address", async () => {
  const { plotter } = services.discovery;
  plotter.state.vesselId = "vessels.other";
  expect(await syncDevice(DEVICE_ID, {})).toMatchObject({
    path: "cloud",
    reason: "otherVessel",
    items: [{ outcome: "failed" }],
  });
  expect(plotter.resources.waypoints.size).toBe(0);
});

test("signing out forgets the pairing, so the erased records are not deleted on the plotter", async () => {
  await syncDevice(DEVICE_ID, {});
  await waypointStore.commit(() => ({ purgedIds: waypointStore.getAll().map(({ id }) => id) }));
  await clearSession();
  await setUpSession();
  expect(devicesState.pairings).toEqual([]);

  await pairSamplePlotter();
  expect(await syncDevice(DEVICE_ID, {})).toMatchObject({ items: [{ outcome: "received" }] });
});

test("an item that a sync deleted can be restored", async () => {
  const { id } = await waypointStore.create(createWaypoint({ name: "Ledge" }));
  await syncDevice(DEVICE_ID, {});
  services.discovery.plotter.resources.waypoints.delete(id);
  for (const item of (await syncDevice(DEVICE_ID, {})).items) await restoreItem(item);
  expect(waypointStore.getVisible().map(({ name }) => name)).toEqual(["Weed edge", "Ledge"]);
});

test.each([
  [" 192.168.1.20 ", "http://192.168.1.20:3000"],
  ["OpenPlotter.local:80", "http://openplotter.local:80"],
  ["http://10.10.10.1:3000/admin/#/dashboard", "http://10.10.10.1:3000"],
  ["https://boat.local/", "https://boat.local"],
  ["[fe80::1]:3000", "http://[fe80::1]:3000"],
  ["192.168.1", null],
  ["192.168.1.300", null],
  ["ftp://boat", null],
  ["", null],
])("reads the address %j as %s", (text, expected) => {
  expect(parseAddress(text)).toBe(expected);
});
