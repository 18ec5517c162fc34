import { renderHook, waitFor } from "@testing-library/react-native";

import type { StandIns } from "@dev/standIns";
import { createMemoryStorage } from "@dev/standIns/storage";
import { BBOX, computeHash, RegionServer, waitUntil } from "@tests/offline/support";
import { setUpServices } from "@tests/support/services";
import { setUpSession } from "@tests/support/session";
import { networkState } from "@/api/networkState";
import { receiveFromRenderer } from "@/chart/bridge";
import type { AppMessage } from "@/chart/messages";
import {
  cancelUpdate,
  createRegion,
  deleteRegions,
  queueDownload,
  setMobileDataAllowed,
  UNDO_WINDOW_MS,
} from "@/offline/actions";
import { getRegionStatus, type Region } from "@/offline/region";
import { useRegionPlaces } from "@/offline/regionData";
import { loadRegions, removeUnusedFiles } from "@/offline/regionStore";
import { startOfflineRegions } from "@/offline/start";
import { offlineState } from "@/offline/state";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/ui/time";
import { dismissToast, toastState } from "@/ui/toast";

let services: StandIns;
let server: RegionServer;

const getRegion = () => offlineState.regions[0] as Region;
const getStatus = () =>
  getRegionStatus(getRegion(), offlineState.activeDownload?.regionId ?? null, services.clock.now());
const addRegion = (name = "Boston") => createRegion(name, BBOX, server.getManifest());
const waitUntilIdle = () => waitUntil(() => !offlineState.activeDownload);
const waitThroughResumes = () =>
  waitUntil(
    () => !offlineState.activeDownload,
    () => services.clock.advance(1000),
  );
const isStored = async (content: string) => (await services.regionFiles.listNames()).includes(computeHash(content));

async function downloadRegion(): Promise<void> {
  await addRegion();
  await waitUntilIdle();
}

async function interruptAtSecondBlock(interruption: Partial<typeof networkState>): Promise<void> {
  server.faultsByContent.set("second", "hang");
  await addRegion();
  await waitUntil(() => server.requestedContents.includes("second"));
  Object.assign(networkState, interruption);
  await waitUntilIdle();
  server.faultsByContent.clear();
}

beforeEach(async () => {
  services = await setUpServices({ storage: createMemoryStorage() });
  server = new RegionServer();
  setMobileDataAllowed(false);
  dismissToast();
  await setUpSession("premium");
  await startOfflineRegions();
  Object.assign(networkState, { isOnline: true, isWifi: true });
});

// A region that is still queued must not download into the next test's storage.
afterEach(async () => {
  networkState.isOnline = false;
  await waitUntilIdle();
});

test("a download stores every block and becomes ready", async () => {
  await downloadRegion();
  expect(getStatus()).toBe("ready");
  expect(Buffer.from(await services.regionFiles.read(computeHash("third"))).toString()).toBe("third");
});

test("a ready region gives its places to Search", async () => {
  await downloadRegion();
  const { result } = renderHook(useRegionPlaces);
  await waitFor(() => expect(result.current.map(({ name }) => name)).toEqual(["Hull Ramp"]));
});

test("waits for Wi-Fi until the user allows mobile data", async () => {
  networkState.isWifi = false;
  await downloadRegion();
  expect([getStatus(), server.requestedContents]).toEqual(["queued", []]);
  setMobileDataAllowed(true);
  await waitUntil(() => getRegion().copy);
});

test("leaving Wi-Fi pauses a download without using a resume", async () => {
  await interruptAtSecondBlock({ isWifi: false });
  expect([getStatus(), getRegion().download?.resumeCount]).toEqual(["queued", 0]);
});

test("a download continues at the missing block after the stored state is loaded again", async () => {
  await interruptAtSecondBlock({ isOnline: false });
  await loadRegions();
  networkState.isOnline = true;
  await waitUntil(() => getRegion().copy);
  expect(server.requestedContents).toEqual(["first", "second", "second", "third"]);
});

test.each([
  ["unreachable", "connection"],
  [500, "server"],
  ["corrupt", "checksum"],
] as const)("fault %s is resumed 3 times and then fails as %s", async (fault, expectedFailure) => {
  server.faultsByContent.set("second", fault);
  await addRegion();
  await waitThroughResumes();
  expect(server.requestedContents).toEqual(["first", "second", "second", "second", "second"]);
  expect([getStatus(), getRegion().download?.failure, await isStored("second")]).toEqual([
    "failed",
    expectedFailure,
    false,
  ]);
});

test("a refused plan fails without a resume", async () => {
  server.faultsByContent.set("first", 402);
  await downloadRegion();
  expect([getRegion().download?.failure, server.requestedContents]).toEqual(["premiumRequired", ["first"]]);
});

test("a disk that fills during a download fails it, and another try finishes it", async () => {
  await interruptAtSecondBlock({ isOnline: false });
  services.regionFiles.state.isFull = true;
  networkState.isOnline = true;
  await waitUntil(() => getStatus() === "failed" && !offlineState.activeDownload);
  expect(getRegion().download?.failure).toBe("diskFull");
  services.regionFiles.state.isFull = false;
  await queueDownload(getRegion());
  await waitUntil(() => getStatus() === "ready");
});

test("a download that would leave the disk nearly full transfers nothing", async () => {
  services.regionFiles.getFreeBytes = async () => 1e6;
  await downloadRegion();
  expect([getRegion().download?.failure, server.requestedContents]).toEqual(["diskFull", []]);
});

test("an update transfers only the changed block and then frees the old one", async () => {
  await downloadRegion();
  server.blockContents[1] = "revised";
  await queueDownload(getRegion());
  await waitUntilIdle();
  expect(server.requestedContents).toEqual(["first", "second", "third", "revised"]);
  expect([await isStored("second"), await isStored("revised")]).toEqual([false, true]);
});

test("a failed update keeps the old copy whole", async () => {
  await downloadRegion();
  const { copy } = getRegion();
  server.blockContents = ["new first", "new second", "third"];
  server.faultsByContent.set("new second", "unreachable");
  await queueDownload(getRegion());
  await waitThroughResumes();
  expect([getStatus(), getRegion().copy, await isStored("first")]).toEqual(["failed", copy, true]);
  await cancelUpdate(getRegion());
  expect([getStatus(), await isStored("new first")]).toEqual(["ready", false]);
});

test("the 21st region is refused", async () => {
  networkState.isOnline = false;
  const results = await Promise.all(Array.from({ length: 21 }, (_, index) => addRegion(`Region ${index}`)));
  expect([results.indexOf(false), offlineState.regions.length]).toEqual([20, 20]);
  expect(toastState.toast?.message).toContain("20 regions");
});

test("a region that would pass 2 GB in total is refused", async () => {
  networkState.isOnline = false;
  const createManifest = (sha256: string, sizeBytes: number) => ({
    ...server.getManifest(),
    blocks: [],
    catalog: { sha256, sizeBytes },
  });
  expect(await createRegion("First", BBOX, createManifest("a", 1.5e9))).toBe(true);
  expect(await createRegion("Same files", BBOX, createManifest("a", 1.5e9))).toBe(true);
  expect(await createRegion("Too large", BBOX, createManifest("b", 0.5e9 + 1))).toBe(false);
});

test("Undo restores a deleted region with no connection", async () => {
  await downloadRegion();
  networkState.isOnline = false;
  await deleteRegions([getRegion()]);
  await removeUnusedFiles();
  toastState.toast?.action?.onPress();
  await waitUntil(getRegion);
  services.clock.advance(UNDO_WINDOW_MS);
  await removeUnusedFiles();
  expect([getStatus(), await isStored("first")]).toEqual(["ready", true]);
});

test("deleting a region in mid-download stops it and frees its files", async () => {
  server.faultsByContent.set("second", "hang");
  await addRegion();
  await waitUntil(() => server.requestedContents.includes("second"));
  await deleteRegions([getRegion()]);
  await waitUntilIdle();
  services.clock.advance(UNDO_WINDOW_MS);
  await removeUnusedFiles();
  expect(await services.regionFiles.listNames()).toEqual([]);
});

test("a region that has lost a file is not shown as ready", async () => {
  await downloadRegion();
  networkState.isOnline = false;
  await services.regionFiles.remove(computeHash("second"));
  await loadRegions();
  expect(getStatus()).toBe("queued");
});

test.each([
  ["corrupt", "{", false],
  ["from a newer release", '{"version":99}', true],
])("a region record that is %s is reported", async (_, content, areFilesKept) => {
  await downloadRegion();
  await services.regionFiles.write(`${getRegion().id}.json`, new TextEncoder().encode(content));
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  await loadRegions();
  await removeUnusedFiles();
  expect(toastState.toast?.message).toContain("could not be read");
  expect(await isStored("first")).toBe(areFilesKept);
});

test("a region expires after 90 days and prompts for an update", async () => {
  await downloadRegion();
  services.clock.advance(90 * DAY_MS - MINUTE_MS);
  expect([getStatus(), toastState.toast]).toEqual(["ready", null]);
  services.clock.advance(MINUTE_MS);
  expect([getStatus(), toastState.toast?.action?.label]).toEqual(["expired", "Update"]);
});

test("after the trial, the renderer can read no block, and the files stay", async () => {
  await setUpSession("trial");
  await downloadRegion();
  const replies: AppMessage[] = [];
  const sendFromRenderer = (message: object) =>
    receiveFromRenderer(JSON.stringify(message), (json) => replies.push(JSON.parse(json)));
  async function readBlock(requestId: number) {
    sendFromRenderer({ type: "readBlock", requestId, sha256: computeHash("second"), offset: 3, length: 100 });
    const findReply = () => replies.find((reply) => reply.type === "blockRead" && reply.requestId === requestId);
    await waitUntil(findReply);
    return findReply();
  }
  sendFromRenderer({ type: "ready" });
  expect(await readBlock(1)).toMatchObject({ base64: btoa("ond") });
  services.clock.advance(14 * DAY_MS + HOUR_MS);
  expect(replies.at(-1)).toEqual({ type: "setRegions", regions: [] });
  expect(await readBlock(2)).toMatchObject({ base64: null });
  expect(await isStored("second")).toBe(true);
});
