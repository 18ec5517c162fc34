/** Runs AsyncStorage's own JavaScript above a mock of its native module. */
import { NativeModules, Platform } from "react-native";

import type { Storage } from "@/platform/storage";

const storedValues = new Map<string, string>();
const readKeyCounts: number[] = [];

NativeModules.RNCAsyncStorage = {
  multiGet(keys: string[], callback: (errors: { message: string }[] | null, pairs?: unknown) => void) {
    readKeyCounts.push(keys.length);
    if (keys.includes("oversized")) callback([{ message: "Row too big to fit into CursorWindow" }]);
    else
      callback(
        null,
        keys.map((key) => [key, storedValues.get(key) ?? null]),
      );
  },
  multiSet(entries: [string, string][], callback: () => void) {
    for (const [key, value] of entries) storedValues.set(key, value);
    callback();
  },
};
// The library looks up its native module when it is loaded.
const { nativeStorage } = jest.requireActual<{ nativeStorage: Storage }>("@/platform/storage");

function createEntries(count: number): [string, string][] {
  return Array.from({ length: count }, (_, index) => [`waypoint:${index}`, `{"index":${index}}`]);
}

beforeEach(() => {
  storedValues.clear();
  readKeyCounts.length = 0;
  jest.restoreAllMocks();
});

test("reads many keys in order, in native calls of at most 200", async () => {
  const entries = createEntries(1001);
  await nativeStorage.setMany(entries);
  const values = await nativeStorage.getMany([...entries.map(([key]) => key), "missing"]);

  expect(values).toEqual([...entries.map(([, value]) => value), null]);
  expect(Math.max(...readKeyCounts)).toBe(200);
});

test("a failing read does not fail a concurrent one", async () => {
  await nativeStorage.setMany([["anchor-watch", "{}"]]);
  const results = await Promise.allSettled([
    nativeStorage.getMany(["anchor-watch"]),
    nativeStorage.getMany(["oversized"]),
  ]);

  expect(results).toMatchObject([{ value: ["{}"] }, { status: "rejected" }]);
});

test("on iOS, a small write exceeds the 1,024 characters of the shared file, and reads back unchanged", async () => {
  await nativeStorage.setMany([["anchor-watch", "{}"]]);

  expect(storedValues.get("anchor-watch")?.length).toBeGreaterThan(1024);
  expect(await nativeStorage.getMany(["anchor-watch"])).toEqual(["{}"]);
});

test("a bulk write is not padded", async () => {
  await nativeStorage.setMany(createEntries(100));

  expect([...storedValues]).toEqual(createEntries(100));
});

test("on iOS, a bulk write leaves a value of an earlier launch in its own file", async () => {
  storedValues.set("recording", "{}".padEnd(1025));
  await nativeStorage.getMany(["recording"]);
  await nativeStorage.setMany([...createEntries(100), ["recording", "[]"]]);

  expect(storedValues.get("recording")).toBe("[]".padEnd(1025));
});

test("on Android, a small write is not padded", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  await nativeStorage.setMany([["anchor-watch", "{}"]]);

  expect(storedValues.get("anchor-watch")).toBe("{}");
});
