/** Downloads the queued regions, one at a time, while the connection and the user's plan allow it. */
import { networkState } from "@/api/networkState";
import { type Download, type DownloadFailure, MAX_RESUME_COUNT, type Region } from "@/offline/region";
import { removeUnusedFiles, updateRegion, updateRegionInMemory } from "@/offline/regionStore";
import { findRegion, offlinePreferences, offlineState } from "@/offline/state";
import { getDownloadFailure, transferRegion } from "@/offline/transfer";
import { getServices } from "@/platform/services";
import { hasPremium } from "@/premium/entitlement";

const RESUME_DELAYS_MS = [2000, 10_000, 30_000];
const RESUMABLE_FAILURES: readonly DownloadFailure[] = ["connection", "server", "checksum"];

let activeAttempt: { regionId: string; controller: AbortController } | null = null;

function isDownloadAllowed(): boolean {
  return hasPremium() && networkState.isOnline && (networkState.isWifi || offlinePreferences.allowsMobileData);
}

function isPending(region: Region | undefined): region is Region & { download: Download } {
  return region?.download?.failure === null;
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    getServices().clock.setTimer(resolve, delayMs);
    signal.addEventListener("abort", () => resolve());
  });
}

async function recordFailure(regionId: string, failure: DownloadFailure, signal: AbortSignal): Promise<void> {
  const region = findRegion(regionId);
  if (!isPending(region)) return;
  const { resumeCount } = region.download;
  const willResume = RESUMABLE_FAILURES.includes(failure) && resumeCount < MAX_RESUME_COUNT;
  const download = { ...region.download, ...(willResume ? { resumeCount: resumeCount + 1 } : { failure }) };
  await updateRegion(regionId, { download }).catch(() => updateRegionInMemory(regionId, { download }));
  if (willResume) await waitUnlessAborted(RESUME_DELAYS_MS[resumeCount] ?? 0, signal);
}

async function runAttempt(region: Region, download: Download): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const reportProgress = (progress: number) => (offlineState.activeDownload = { regionId: region.id, progress });
  activeAttempt = { regionId: region.id, controller };
  if (offlineState.activeDownload?.regionId !== region.id) reportProgress(0);
  try {
    await transferRegion(region, download, signal, reportProgress);
  } catch (error) {
    // A pause or a cancellation uses up no resume.
    if (!signal.aborted) await recordFailure(region.id, getDownloadFailure(error), signal);
  }
  await removeUnusedFiles();
  activeAttempt = null;
  advanceDownloadQueue();
}

/** Starts, pauses or cancels a download to match the current state. Call it after any change of that state. */
export function advanceDownloadQueue(): void {
  if (activeAttempt) {
    if (!isDownloadAllowed() || !isPending(findRegion(activeAttempt.regionId))) activeAttempt.controller.abort();
    return;
  }
  const region = isDownloadAllowed() ? offlineState.regions.find(isPending) : undefined;
  if (region) void runAttempt(region, region.download);
  else offlineState.activeDownload = null;
}
