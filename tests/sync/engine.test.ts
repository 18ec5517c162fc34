/** @jest-environment node */
import { createPlotterStandIn } from "@dev/standIns/plotter";
import { createMemoryStorage, createStorageStandIn } from "@dev/standIns/storage";
import { type MemoryServer, SERVER_START_TIMEOUT_MS, startMemoryServer } from "@tests/sync/servers";
import {
  createCloudAccount,
  createGeometry,
  createWaypointFields,
  losePushReplies,
  SimulatedPhone,
} from "@tests/sync/simulatedPhone";
import { eraseLocalData } from "@/sync/engine";
import type { SyncClient } from "@/sync/types";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/ui/time";

let server: MemoryServer;
let phoneA: SimulatedPhone;
let phoneB: SimulatedPhone;

beforeAll(async () => void (server = await startMemoryServer()), SERVER_START_TIMEOUT_MS);
afterAll(() => server.stop());
beforeEach(async () => {
  const account = await createCloudAccount(server.url);
  phoneA = new SimulatedPhone(account);
  phoneB = new SimulatedPhone(account, createStorageStandIn(createMemoryStorage()));
});

async function syncInTurn(...phones: SimulatedPhone[]): Promise<void> {
  for (const phone of phones) await phone.sync();
}

async function shareWaypoint(name: string): Promise<string> {
  const { id } = await phoneA.waypointStore.create(createWaypointFields(name));
  await syncInTurn(phoneA, phoneB);
  return id;
}

/** Returns a client that runs `action` once, after the server has answered `method`. */
function createInterleavedClient(
  phone: SimulatedPhone,
  method: keyof SyncClient,
  action: () => Promise<void>,
): SyncClient {
  const { client } = phone.account;
  const actions = [action];
  const runAction = async <T>(name: string, reply: T) => {
    if (name === method) await actions.pop()?.();
    return reply;
  };
  return {
    pull: async (since) => runAction("pull", await client.pull(since)),
    push: async (request) => runAction("push", await client.push(request)),
  };
}

test("copies each kind to another phone unchanged", async () => {
  await phoneA.waypointStore.create({ ...createWaypointFields("Rock & <Reef> 🐟"), notes: "a\u0000b", depthM: 4.2 });
  const { points } = createGeometry(2);
  await phoneA.routeStore.create({ name: "Out", points, lengthM: 1852, autoRouted: true, cruiseSpeedKn: 15 });
  await phoneA.saveTrack("Back", createGeometry(3));

  await syncInTurn(phoneA, phoneB);

  for (const storeName of ["waypointStore", "routeStore", "trackStore"] as const) {
    expect(phoneB[storeName].getAll()).toEqual(phoneA[storeName].getAll());
    expect(phoneB[storeName].getAll()).toMatchObject([{ syncState: "synced", userId: phoneA.account.userId }]);
  }
});

test("copies a track of 43,200 points into storage that limits a value to 2 MB", async () => {
  const geometry = createGeometry(43_200);
  const { id } = await phoneA.saveTrack("Long day", geometry);

  await syncInTurn(phoneA, phoneB);

  expect(JSON.stringify(await phoneB.geometryStore.read(id))).toBe(JSON.stringify(geometry));
});

test("syncs everything else while a long track fails to upload", async () => {
  const { id } = await phoneA.saveTrack("Long", createGeometry(5000));
  await phoneA.trackStore.update(id, { distanceM: 90_000 });
  await phoneA.saveTrack("Short", createGeometry(3));
  await phoneA.waypointStore.create(createWaypointFields("Ledge"));
  const { client } = phoneA.account;
  const push: SyncClient["push"] = (request) =>
    request.items.some((item) => item.id === id) ? Promise.reject(new Error("upload timed out")) : client.push(request);

  await expect(phoneA.sync({ ...client, push })).rejects.toThrow("upload timed out");

  expect((await client.pull("")).items.map(({ content }) => content?.name)).toEqual(["Ledge", "Short"]);
});

test("batches and pages a large library, and does not download its own push", async () => {
  const upserts = Array.from({ length: 2500 }, (_, index) =>
    phoneA.waypointStore.build(createWaypointFields(`${index}`)),
  );
  await phoneA.waypointStore.commit(() => ({ upserts }));
  const pull = jest.fn(phoneA.account.client.pull);

  await phoneA.sync({ ...phoneA.account.client, pull });
  await phoneB.sync();

  expect(phoneB.waypointStore.getAll()).toHaveLength(2500);
  expect(await pull.mock.results[0]?.value).toMatchObject({ items: [], hasMore: false });
});

test("field case 9: a lost reply and a retry leave two waypoints and no conflict copy", async () => {
  await phoneA.waypointStore.create(createWaypointFields("From A"));
  await phoneB.waypointStore.create(createWaypointFields("From B"));

  await expect(phoneA.sync(losePushReplies(phoneA.account.client))).rejects.toThrow("reply was lost");
  await syncInTurn(phoneB, phoneA, phoneB);

  for (const phone of [phoneA, phoneB]) expect(phone.describeWaypoints()).toEqual(["From A: synced", "From B: synced"]);
});

test("makes no conflict copy of an edit that follows a lost reply and a restart", async () => {
  const { id } = await phoneA.waypointStore.create(createWaypointFields("First"));
  await expect(phoneA.sync(losePushReplies(phoneA.account.client))).rejects.toThrow("reply was lost");
  await phoneA.restart();

  await phoneA.waypointStore.update(id, { name: "Second" });
  await syncInTurn(phoneA, phoneB);

  expect(phoneB.describeWaypoints()).toEqual(["Second: synced"]);
});

test.each(["the cloud", "the plotter"])(
  "field case 10: a delete is gone everywhere when another phone reaches %s first, 30 days later",
  async (firstTarget) => {
    const plotter = createPlotterStandIn(() => phoneB.nowMs);
    await shareWaypoint("Keeper");
    const id = await shareWaypoint("Old mooring");
    await phoneA.exchangeWith(plotter);
    await phoneA.waypointStore.setDeleted([id], true);
    await phoneA.sync();

    phoneB.nowMs += 30 * DAY_MS;
    if (firstTarget === "the plotter") await phoneB.exchangeWith(plotter);
    for (const phone of [phoneB, phoneB, phoneA]) {
      await phone.sync();
      await phone.exchangeWith(plotter);
    }

    for (const phone of [phoneA, phoneB]) expect(phone.describeWaypoints()).toEqual(["Keeper: synced"]);
    expect([...plotter.resources.waypoints.values()]).toMatchObject([{ name: "Keeper" }]);
  },
);

test("a spot made on the plotter reaches the cloud once through two phones", async () => {
  const plotter = createPlotterStandIn(() => phoneA.nowMs);
  const feature = { type: "Feature", geometry: { type: "Point", coordinates: [-70.9, 42.3] }, properties: {} };
  plotter.putResource("waypoints", phoneA.createUuid(), { name: "From the helm", feature });
  phoneB.nowMs += HOUR_MS;

  for (const phone of [phoneA, phoneB]) await phone.exchangeWith(plotter);
  await syncInTurn(phoneA, phoneB, phoneA);

  for (const phone of [phoneA, phoneB]) expect(phone.describeWaypoints()).toEqual(["From the helm: synced"]);
});

test("keeps an edit made during a push queued, and sends it without a conflict", async () => {
  const { id } = await phoneA.waypointStore.create(createWaypointFields("Before"));

  await phoneA.sync(createInterleavedClient(phoneA, "push", () => phoneA.waypointStore.update(id, { name: "During" })));

  expect(phoneA.describeWaypoints()).toEqual(["During: local"]);
  await syncInTurn(phoneA, phoneB);
  expect(phoneB.describeWaypoints()).toEqual(["During: synced"]);
});

test("keeps a waypoint whose delete is undone during the push", async () => {
  const id = await shareWaypoint("Keeper");
  await phoneA.waypointStore.setDeleted([id], true);

  await phoneA.sync(createInterleavedClient(phoneA, "push", () => phoneA.waypointStore.setDeleted([id], false)));
  await syncInTurn(phoneA, phoneB);

  expect(phoneB.describeWaypoints()).toEqual(["Keeper: synced"]);
});

test("does not overwrite an edit made during a pull", async () => {
  const id = await shareWaypoint("Base");
  await phoneA.waypointStore.update(id, { name: "From A" });
  await phoneA.sync();
  phoneB.nowMs += HOUR_MS;

  await phoneB.sync(createInterleavedClient(phoneB, "pull", () => phoneB.waypointStore.update(id, { name: "From B" })));
  await phoneB.sync();

  expect(phoneB.describeWaypoints()).toEqual(["From A (conflict): conflict", "From B: synced"]);
});

test("marks the losing edit as a conflict copy until it is opened", async () => {
  const id = await shareWaypoint("Base");
  phoneA.nowMs += HOUR_MS;
  phoneB.nowMs += MINUTE_MS;
  await phoneA.waypointStore.update(id, { name: "Late" });
  await phoneB.waypointStore.update(id, { name: "Early" });

  await syncInTurn(phoneA, phoneB, phoneA);
  for (const { id: openedId } of phoneB.waypointStore.getAll()) await phoneB.waypointStore.markOpened(openedId);
  await phoneB.sync();

  expect(phoneA.describeWaypoints()).toEqual(["Early (conflict): conflict", "Late: synced"]);
  expect(phoneB.describeWaypoints()).toEqual(["Early (conflict): synced", "Late: synced"]);
});

test("syncs past an invalid item, and sends it once it is corrected", async () => {
  const { id } = await phoneA.waypointStore.create({ ...createWaypointFields("Invalid"), lat: 95 });
  await phoneA.waypointStore.create(createWaypointFields("Valid"));

  await phoneA.sync();

  expect(phoneA.describeWaypoints()).toEqual(["Invalid: local", "Valid: synced"]);
  expect(phoneA.localData.collections.waypoint.getRejected()).toMatchObject([
    { record: { id }, code: "invalid_input" },
  ]);
  await phoneA.waypointStore.update(id, { lat: 45 });
  await phoneA.sync();
  expect(phoneA.describeWaypoints()).toEqual(["Invalid: synced", "Valid: synced"]);
});

test("pulls the same page again after the disk was full", async () => {
  const storage = createStorageStandIn(createMemoryStorage());
  const phone = new SimulatedPhone(phoneA.account, storage);
  await phone.sync();
  await shareWaypoint("Ledge");

  storage.state.isFull = true;
  await expect(phone.sync()).rejects.toThrow("disk is full");
  storage.state.isFull = false;
  await phone.sync();

  expect(phone.describeWaypoints()).toEqual(["Ledge: synced"]);
});

test("offers everything again to a server that has lost changes", async () => {
  await shareWaypoint("Ledge");
  const { client: emptyCloud } = await createCloudAccount(server.url);

  await phoneA.sync(emptyCloud);

  expect((await emptyCloud.pull("")).items).toMatchObject([{ content: { name: "Ledge" } }]);
});

test("gives the next account nothing after the local data is erased", async () => {
  await shareWaypoint("Secret");
  await phoneA.waypointStore.create(createWaypointFields("Unsynced secret"));
  phoneA.settings = { content: { safetyM: 3 }, updatedAt: "2027-06-05T12:00:00.000Z" };

  await eraseLocalData(phoneA.localData);
  phoneA.account = await createCloudAccount(server.url);
  await phoneA.sync();

  expect((await phoneA.account.client.pull("")).items).toEqual([]);
});

test("does not give a deleted account's synced records to its successor", async () => {
  await shareWaypoint("Deleted with the account");

  phoneA.account = await createCloudAccount(server.url);
  await phoneA.sync();

  expect((await phoneA.account.client.pull("")).items).toEqual([]);
});

describe("settings", () => {
  const createSettings = (safetyM: number, time: string) => ({
    content: { safetyM },
    updatedAt: `2027-06-05T${time}:00.000Z`,
  });

  test("a new phone takes the account's settings, although its own are later", async () => {
    phoneA.settings = createSettings(3, "08:00");
    phoneB.settings = createSettings(1.5, "09:00");

    await syncInTurn(phoneA, phoneB, phoneA);

    expect([phoneA.settings, phoneB.settings]).toEqual([createSettings(3, "08:00"), createSettings(3, "08:00")]);
  });

  test("the later change wins between phones that have synced before", async () => {
    await syncInTurn(phoneA, phoneB);
    phoneA.settings = createSettings(3, "09:00");
    phoneB.settings = createSettings(2, "08:00");

    await syncInTurn(phoneA, phoneB);

    expect(phoneB.settings).toEqual(createSettings(3, "09:00"));
  });
});
