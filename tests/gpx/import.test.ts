import { createMemoryStorage } from "@dev/standIns/storage";
import { setUpServices } from "@tests/support/services";
import { redirectSystemPath } from "@/app/+native-intent";
import { countItems, getSavedRecords } from "@/gpx/collection";
import { confirmImport, previewIncomingFile } from "@/gpx/importActions";
import { importState } from "@/gpx/importState";
import { importItems } from "@/gpx/importTransaction";
import { shareRecords } from "@/gpx/shareRecords";
import { startGpx } from "@/gpx/start";
import type { Storage } from "@/platform/storage";
import { trackStore, waypointStore } from "@/records/stores";
import { trackGeometryStore } from "@/tracks/geometryStore";
import { CancelledError } from "@/utils/task";
import { createRoute, createTrack, createWaypoint, encodeGpx } from "./support";

const ITEMS = {
  waypoints: Array.from({ length: 401 }, (_, index) => createWaypoint({ name: `Spot ${index}` })),
  routes: [createRoute()],
  tracks: [createTrack()],
};

/** Every write after the first `writeCount` fails, as when the process has ended. */
function failAfterWrites(storage: Storage, writeCount: number): Storage {
  const write = (operation: () => Promise<void>) =>
    writeCount-- > 0 ? operation() : Promise.reject(new Error("crash"));
  return {
    ...storage,
    setMany: (entries) => write(() => storage.setMany(entries)),
    removeMany: (keys) => write(() => storage.removeMany(keys)),
  };
}

test("a crash at any write leaves all of an import or none of it", async () => {
  const itemCounts = new Set<number>();
  for (let writeCount = 0, isComplete = false; !isComplete; writeCount++) {
    const storage = createMemoryStorage();
    await setUpServices({ storage: failAfterWrites(storage, writeCount) });
    isComplete = await importItems(ITEMS).then(
      () => true,
      () => false,
    );

    await setUpServices({ storage });
    await startGpx();
    const records = getSavedRecords();
    itemCounts.add(countItems(records));
    for (const { id } of records.tracks) expect((await trackGeometryStore.read(id)).points).toHaveLength(3);
    if (countItems(records) === 0) expect(await storage.getAllKeys()).toEqual([]);
  }
  expect([...itemCounts]).toEqual([0, 403]);
});

test("a cancelled import leaves nothing in storage", async () => {
  const { storage } = await setUpServices();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(importItems(ITEMS, options)).rejects.toThrow(CancelledError);
  expect(await storage.getAllKeys()).toEqual([]);
});

test("a file from another app is previewed, and a full phone returns to that preview", async () => {
  const { files, storage } = await setUpServices();
  const uri = "content://mail/spots.gpx";
  files.incomingFiles.set(uri, encodeGpx('<wpt lat="1" lon="2"><name>A</name></wpt>'));
  expect(redirectSystemPath({ path: uri })).toBe("/import");
  await previewIncomingFile(importState.incomingUri ?? "");

  jest.spyOn(console, "warn").mockImplementation();
  storage.state.isFull = true;
  await confirmImport(ITEMS);
  expect(importState.step).toMatchObject({
    name: "preview",
    fileName: "spots.gpx",
    preview: { waypoints: [{ name: "A" }] },
  });
  expect(waypointStore.getAll()).toEqual([]);
});

test("an imported waypoint keeps the time at which it was marked", async () => {
  await setUpServices();
  await importItems({ waypoints: [createWaypoint({ createdAt: "2008-06-14T16:53:40.000Z" })], routes: [], tracks: [] });
  expect(waypointStore.getAll()).toMatchObject([{ createdAt: "2008-06-14T16:53:40.000Z", syncState: "local" }]);
});

test("a shared track is a duplicate when opened again, and its name cannot form a path", async () => {
  const { files } = await setUpServices();
  await importItems({ ...ITEMS, tracks: [createTrack({ name: "../7/19 1:47 PM" })] });
  await shareRecords({ trackIds: trackStore.getAll().map(({ id }) => id) });
  expect(files.sharedFiles).toMatchObject([{ fileName: "7 19 1 47 PM.gpx" }]);

  files.incomingFiles.set("file:///a.gpx", Buffer.from(files.sharedFiles[0]?.text ?? ""));
  await previewIncomingFile("file:///a.gpx");
  expect(importState.step).toMatchObject({
    preview: { waypoints: [], tracks: [], adjustments: [{ kind: "duplicateSkipped" }] },
  });
});
