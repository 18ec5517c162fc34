import { Directory, Paths } from "expo-file-system";

import { createNativeRegionFiles } from "@/platform/regionFiles";

// These run the phone's adapter on the in-memory file system that expo-file-system ships for Jest.

test("field case 18: region files outlast a cleared cache directory", async () => {
  await createNativeRegionFiles().write("block", Uint8Array.of(1, 2, 3));
  for (const entry of new Directory(Paths.cache).list()) entry.delete();
  const files = createNativeRegionFiles();
  expect(await files.listNames()).toEqual(["block"]);
  expect([...(await files.read("block"))]).toEqual([1, 2, 3]);
});

test("a write replaces the whole file, and a range stops at its end", async () => {
  const files = createNativeRegionFiles();
  await files.write("block", Uint8Array.of(9, 9, 9, 9, 9, 9));
  await files.write("block", Uint8Array.of(1, 2, 3, 4));
  expect([...(await files.readRange("block", 2, 100))]).toEqual([3, 4]);
});
