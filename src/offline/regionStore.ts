/** Keeps each region as one JSON file beside the objects. Changes run one at a time, in the order of the calls. */
import { ref } from "valtio";

import { findExceededLimit, getLatestManifest, listObjects, type Region, type RegionLimit } from "@/offline/region";
import { findRegion, offlineState } from "@/offline/state";
import type { Bytes } from "@/platform/regionFiles";
import { getServices } from "@/platform/services";
import { decodeStoredValue, encodeStoredValue } from "@/records/storedValue";
import { showError } from "@/ui/toast";
import { createSerialQueue } from "@/utils/serialQueue";

const RECORD_SUFFIX = ".json";

/** Deleted regions whose objects stay, so that Undo needs no connection. */
const retainedRegions = new Set<Region>();
/** False while a record is unread, since its objects would look unused. */
let areAllRecordsLoaded = false;
const enqueueChange = createSerialQueue();

function publishRegions(regions: Region[]): void {
  offlineState.regions = ref(regions.sort((a, b) => a.createdAt.localeCompare(b.createdAt)));
}

function listOtherRegions(id: string): Region[] {
  return offlineState.regions.filter((region) => region.id !== id);
}

async function writeRecord(region: Region): Promise<void> {
  await getServices().regionFiles.write(region.id + RECORD_SUFFIX, new TextEncoder().encode(encodeStoredValue(region)));
  publishRegions([...listOtherRegions(region.id), region]);
}

/** A copy that has lost a file, for example in a restore from a backup, is queued instead of being shown as ready. */
function requeueIfIncomplete(region: Region, storedNames: Set<string>): Region {
  if (!region.copy || listObjects(region.copy.manifest).every(({ sha256 }) => storedNames.has(sha256))) return region;
  return { ...region, copy: null, download: { manifest: region.copy.manifest, resumeCount: 0, failure: null } };
}

export function loadRegions(): Promise<void> {
  return enqueueChange(async () => {
    const { regionFiles } = getServices();
    const names = new Set(await regionFiles.listNames());
    const recordNames = [...names].filter((name) => name.endsWith(RECORD_SUFFIX));
    const regions: Region[] = [];
    areAllRecordsLoaded = true;
    for (const name of recordNames) {
      try {
        const region = decodeStoredValue<Region>(new TextDecoder().decode(await regionFiles.read(name)));
        regions.push(requeueIfIncomplete(region, names));
      } catch (error) {
        showError("An offline region could not be read. Download it again before your trip.", error);
        // Corrupt JSON is lost for good. A failed read or a newer format version may load at a later launch.
        if (error instanceof SyntaxError) await regionFiles.remove(name).catch(console.warn);
        else areAllRecordsLoaded = false;
      }
    }
    retainedRegions.clear();
    publishRegions(regions);
  });
}

/** Returns the limit that keeps `region` from being added, or null once it is added. */
export function addRegion(region: Region): Promise<RegionLimit | null> {
  return enqueueChange(async () => {
    const exceededLimit = findExceededLimit(offlineState.regions, getLatestManifest(region));
    if (!exceededLimit) await writeRecord(region);
    return exceededLimit;
  });
}

/** Does nothing if the region has been deleted. */
export function updateRegion(id: string, changes: Partial<Region>): Promise<void> {
  return enqueueChange(async () => {
    const region = findRegion(id);
    if (region) await writeRecord({ ...region, ...changes });
  });
}

/** For a change that must show even if the disk is too full to store it. */
export function updateRegionInMemory(id: string, changes: Partial<Region>): void {
  publishRegions(offlineState.regions.map((region) => (region.id === id ? { ...region, ...changes } : region)));
}

/** Removes the record, and keeps the objects until `releaseRegions`. */
export function removeRegion(region: Region): Promise<void> {
  return enqueueChange(async () => {
    await getServices().regionFiles.remove(region.id + RECORD_SUFFIX);
    retainedRegions.add(region);
    publishRegions(listOtherRegions(region.id));
  });
}

export function releaseRegions(regions: readonly Region[]): Promise<void> {
  for (const region of regions) retainedRegions.delete(region);
  return removeUnusedFiles();
}

export function writeObject(sha256: string, content: Bytes): Promise<void> {
  return enqueueChange(() => getServices().regionFiles.write(sha256, content));
}

/** Never rejects: a file that stays is removed by a later call. */
export function removeUnusedFiles(): Promise<void> {
  return enqueueChange(async () => {
    if (!areAllRecordsLoaded) return;
    const { regionFiles } = getServices();
    const versions = [...offlineState.regions, ...retainedRegions].flatMap(({ copy, download }) => [copy, download]);
    const usedNames = new Set(
      versions.flatMap((version) => (version ? listObjects(version.manifest) : [])).map(({ sha256 }) => sha256),
    );
    for (const name of await regionFiles.listNames()) {
      if (!usedNames.has(name) && !name.endsWith(RECORD_SUFFIX)) await regionFiles.remove(name);
    }
  }).catch((error: unknown) => console.warn("Unused region files were not removed", error));
}
