import type { Bounds } from "@/geo/position";
import {
  getLatestManifest,
  type Manifest,
  MAX_REGION_COUNT,
  MAX_TOTAL_BYTES,
  formatBytes,
  type Region,
} from "@/offline/region";
import { addRegion, releaseRegions, removeRegion, removeUnusedFiles, updateRegion } from "@/offline/regionStore";
import { offlinePreferences } from "@/offline/state";
import { getServices } from "@/platform/services";
import { showError, showSaveError, showToast } from "@/ui/toast";

/** A little longer than the toast that offers Undo. */
export const UNDO_WINDOW_MS = 10_000;

export const LIMIT_MESSAGES = {
  count: `You have ${MAX_REGION_COUNT} regions, the most that fit. Delete one to add another.`,
  size: `Offline charts can take up to ${formatBytes(MAX_TOTAL_BYTES)} in total. Choose a smaller area or delete a region.`,
};

/** Returns false, after telling the user why, if the region was not added. */
async function addRegionWithinLimits(region: Region): Promise<boolean> {
  try {
    const exceededLimit = await addRegion(region);
    if (exceededLimit) showError(LIMIT_MESSAGES[exceededLimit]);
    return !exceededLimit;
  } catch (error) {
    showSaveError(error);
    return false;
  }
}

/** Queues a new region. Returns false, after telling the user why, if it was not added. */
export function createRegion(name: string, bbox: Bounds, manifest: Manifest): Promise<boolean> {
  const { system, clock } = getServices();
  return addRegionWithinLimits({
    id: system.createUuid(),
    name: name.trim(),
    bbox,
    createdAt: new Date(clock.now()).toISOString(),
    copy: null,
    download: { manifest, resumeCount: 0, failure: null },
  });
}

/** Queues an update of a ready region, or another try of a failed download. */
export async function queueDownload(region: Region): Promise<void> {
  const manifest = getLatestManifest(region);
  if (manifest)
    await updateRegion(region.id, { download: { manifest, resumeCount: 0, failure: null } }).catch(showSaveError);
}

/** Gives up an update and keeps the region's copy. */
export async function cancelUpdate(region: Region): Promise<void> {
  await updateRegion(region.id, { download: null }).catch(showSaveError);
  await removeUnusedFiles();
}

async function restoreRegions(regions: readonly Region[]): Promise<void> {
  for (const region of regions) await addRegionWithinLimits(region);
}

/** Deletes `regions` and offers Undo. */
export async function deleteRegions(regions: readonly Region[]): Promise<void> {
  getServices().clock.setTimer(() => void releaseRegions(regions), UNDO_WINDOW_MS);
  try {
    await Promise.all(regions.map(removeRegion));
    const subject = regions.length === 1 ? `“${regions[0]?.name}”` : `${regions.length} regions`;
    showToast(`Deleted ${subject}`, { label: "Undo", onPress: () => void restoreRegions(regions) });
  } catch (error) {
    showError("Couldn’t delete the download. Try again.", error);
  }
}

export function setMobileDataAllowed(isAllowed: boolean): void {
  offlinePreferences.allowsMobileData = isAllowed;
}
