import { createMemoryStorage } from "@dev/standIns/storage";
import { setUpServices } from "@tests/support/services";
import { deleteWithUndo } from "@/records/deleteWithUndo";
import { loadRecords, waypointStore } from "@/records/stores";
import { toastState } from "@/ui/toast";

const FIELDS = { name: "Weed edge", lat: 42.3, lon: -70.9, icon: "fish", colour: "#F08A00" };

it("loads a record after a restart", async () => {
  const storage = createMemoryStorage();
  await setUpServices({ storage });
  const waypoint = await waypointStore.create(FIELDS);
  await setUpServices({ storage });

  expect(waypointStore.getVisible()).toEqual([waypoint]);
});

it("stores each record under its own key with the format version", async () => {
  const values = new Map<string, string>();
  await setUpServices({ storage: createMemoryStorage(values) });
  const { id } = await waypointStore.create(FIELDS);

  expect(JSON.parse(values.get(`waypoint:${id}`) ?? "")).toMatchObject({ version: 1, value: FIELDS });
});

it("leaves memory unchanged when a write fails", async () => {
  const { storage } = await setUpServices();
  const { id } = await waypointStore.create(FIELDS);
  storage.state.isFull = true;

  await expect(waypointStore.update(id, { name: "Other" })).rejects.toThrow("full");
  expect(waypointStore.get(id)?.name).toBe("Weed edge");
});

it("keeps an unreadable record in storage and reports it", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const values = new Map([["waypoint:1", JSON.stringify({ version: 2, value: {} })]]);
  await setUpServices({ storage: createMemoryStorage(values) });

  expect(values.has("waypoint:1")).toBe(true);
  expect(toastState.toast?.message).toContain("could not read 1");
});

it("applies concurrent edits in order", async () => {
  await setUpServices();
  const { id } = await waypointStore.create(FIELDS);
  await Promise.all([waypointStore.update(id, { name: "Ledge" }), waypointStore.update(id, { depthM: 4 })]);

  expect(waypointStore.get(id)).toMatchObject({ name: "Ledge", depthM: 4 });
});

it("raises updatedAt past a value from a clock that runs ahead", async () => {
  await setUpServices();
  const waypoint = { ...waypointStore.build(FIELDS), updatedAt: "2030-01-01T00:00:00.000Z" };
  await waypointStore.commit(() => ({ upserts: [waypoint] }));
  await waypointStore.update(waypoint.id, { name: "Ledge" });

  expect(waypointStore.get(waypoint.id)?.updatedAt).toBe("2030-01-01T00:00:00.001Z");
});

it("keeps the current revision when an edit is spread from an older copy", async () => {
  await setUpServices();
  const olderCopy = await waypointStore.create(FIELDS);
  await waypointStore.commit(() => ({ upserts: [{ ...olderCopy, revision: 7, syncState: "synced" }] }));
  await waypointStore.update(olderCopy.id, { ...olderCopy, name: "Ledge" });

  expect(waypointStore.get(olderCopy.id)).toMatchObject({ revision: 7, syncState: "local" });
});

it("restores a record under a new id when its delete has already synced", async () => {
  await setUpServices();
  const waypoint = await waypointStore.create(FIELDS);
  await deleteWithUndo(waypointStore, [waypoint]);
  await waypointStore.commit(() => ({ purgedIds: [waypoint.id] }));
  const restored = new Promise((resolve) => waypointStore.subscribe(resolve));
  toastState.toast?.action?.onPress();
  await restored;

  expect(waypointStore.getVisible()).toEqual([
    expect.objectContaining({ ...FIELDS, id: expect.not.stringMatching(waypoint.id) }),
  ]);
});

it("lists the storage keys once for all three stores", async () => {
  const { storage } = await setUpServices();
  const getAllKeys = jest.spyOn(storage, "getAllKeys");
  await loadRecords();

  expect(getAllKeys).toHaveBeenCalledTimes(1);
});
