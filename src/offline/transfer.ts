/** One attempt to download a region. */
import { isAxiosError } from "axios";

import { getApiFailure } from "@/api/client";
import { classifyApiFailure, fetchManifest, fetchObject, getBlockPath, getCatalogPath } from "@/offline/api";
import {
  type Download,
  type DownloadFailure,
  findExceededLimit,
  listObjects,
  type Manifest,
  type Region,
  sumDistinctBytes,
} from "@/offline/region";
import { updateRegion, writeObject } from "@/offline/regionStore";
import { offlineState } from "@/offline/state";
import { getServices } from "@/platform/services";

/** Left free, so that a download never stops a waypoint or a track from being saved. */
const RESERVED_BYTES = 50e6;

class TransferError extends Error {
  constructor(
    readonly failure: DownloadFailure,
    message: string,
  ) {
    super(message);
  }
}

/** Classifies a rejection of `transferRegion`. Apart from requests and its own checks, only file access can fail. */
export function getDownloadFailure(error: unknown): DownloadFailure {
  if (error instanceof TransferError) return error.failure;
  return isAxiosError(error) ? classifyApiFailure(getApiFailure(error)) : "diskFull";
}

async function transferMissingObjects(
  region: Region,
  manifest: Manifest,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<void> {
  const { regionFiles } = getServices();
  const storedNames = new Set(await regionFiles.listNames());
  const missingObjects = listObjects(manifest).filter(({ sha256 }) => !storedNames.has(sha256));
  let missingBytes = sumDistinctBytes(missingObjects);
  const freeBytes = await regionFiles.getFreeBytes();
  if (missingBytes > 0 && missingBytes + RESERVED_BYTES > freeBytes) {
    throw new TransferError("diskFull", `${missingBytes} bytes are needed and ${freeBytes} are free`);
  }

  const reportProgress = (loadedBytes: number) =>
    onProgress(Math.min(1, 1 - (missingBytes - loadedBytes) / manifest.sizeBytes));
  for (const object of missingObjects) {
    reportProgress(0);
    const path = object === manifest.catalog ? getCatalogPath(region.bbox) : getBlockPath(object.sha256);
    const content = await fetchObject(path, signal, reportProgress);
    const sha256 = await regionFiles.computeSha256(content);
    if (sha256 !== object.sha256)
      throw new TransferError("checksum", `${path} has SHA-256 ${sha256}, expected ${object.sha256}`);
    await writeObject(sha256, content);
    missingBytes -= object.sizeBytes;
  }
}

/** Fetches the current manifest and the objects that the phone lacks, then makes them the region's copy. */
export async function transferRegion(
  region: Region,
  download: Download,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<void> {
  const manifest = await fetchManifest(region.bbox, signal);
  const otherRegions = offlineState.regions.filter(({ id }) => id !== region.id);
  if (findExceededLimit(otherRegions, manifest)) {
    throw new TransferError("sizeLimit", `A region of ${manifest.sizeBytes} bytes exceeds the total limit`);
  }
  if (signal.aborted) return;
  // Stored first, so that the objects of this manifest count as used.
  await updateRegion(region.id, { download: { ...download, manifest } });
  await transferMissingObjects(region, manifest, signal, onProgress);
  if (signal.aborted) return;
  const downloadedAt = new Date(getServices().clock.now()).toISOString();
  await updateRegion(region.id, { copy: { manifest, downloadedAt }, download: null });
}
