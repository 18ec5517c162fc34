/** Offline regions and their rules; pure. */
import type { Snapshot } from "valtio";

import type { Schemas } from "@/api/client";
import type { Bounds } from "@/geo/position";
import { type Quantity, toText } from "@/geo/units";

export const MAX_REGION_COUNT = 20;
export const MAX_TOTAL_BYTES = 2e9;
export const MAX_RESUME_COUNT = 3;
const REGION_LIFETIME_MS = 90 * 24 * 3600 * 1000;

export type Manifest = Snapshot<Schemas["RegionManifest"]>;

/** A block or a catalog. Its file is named by its hash, so regions and versions share it. */
export type RegionObject = Manifest["catalog"];

export type DownloadFailure = "connection" | "server" | "checksum" | "diskFull" | "sizeLimit" | "premiumRequired";

export type Download = {
  manifest: Manifest;
  resumeCount: number;
  /** Set when the download has stopped and waits for the user. */
  failure: DownloadFailure | null;
};

export type Region = {
  id: string;
  name: string;
  bbox: Bounds;
  createdAt: string;
  /** The whole, verified copy. An update replaces it only when the new one is whole too. */
  copy: { manifest: Manifest; downloadedAt: string } | null;
  download: Download | null;
};

export type RegionLimit = "count" | "size";

export type RegionStatus = "queued" | "downloading" | "ready" | "failed" | "expired";

export function listObjects(manifest: Manifest): RegionObject[] {
  return [...manifest.blocks, manifest.catalog];
}

/** Returns the manifest that the region has, or will have once its download ends. */
export function getLatestManifest({ download, copy }: Region): Manifest | undefined {
  return (download ?? copy)?.manifest;
}

/** Returns the whole copies of `regions`, oldest download first. */
export function listCopies(regions: readonly Region[]) {
  const copies = regions.flatMap(({ bbox, copy }) => (copy ? [{ bbox, ...copy }] : []));
  return copies.sort((a, b) => a.downloadedAt.localeCompare(b.downloadedAt));
}

export function sumDistinctBytes(objects: readonly RegionObject[]): number {
  const sizesByHash = new Map(objects.map(({ sha256, sizeBytes }) => [sha256, sizeBytes]));
  return [...sizesByHash.values()].reduce((sum, sizeBytes) => sum + sizeBytes, 0);
}

/** Returns the space that `regions` and `addedManifest` take together, counting a shared block once. */
export function getTotalBytes(regions: readonly Region[], addedManifest?: Manifest): number {
  const manifests = [...regions.map(getLatestManifest), addedManifest];
  return sumDistinctBytes(manifests.flatMap((manifest) => (manifest ? listObjects(manifest) : [])));
}

/** Returns the limit that one more region with `manifest` would exceed. */
export function findExceededLimit(regions: readonly Region[], manifest?: Manifest): RegionLimit | null {
  if (regions.length >= MAX_REGION_COUNT) return "count";
  return getTotalBytes(regions, manifest) > MAX_TOTAL_BYTES ? "size" : null;
}

export function getExpiryMs({ copy }: Region): number | null {
  return copy && Date.parse(copy.downloadedAt) + REGION_LIFETIME_MS;
}

export function isExpired(region: Region, nowMs: number): boolean {
  return nowMs >= (getExpiryMs(region) ?? Infinity);
}

export function getRegionStatus(region: Region, activeRegionId: string | null, nowMs: number): RegionStatus {
  if (region.download?.failure) return "failed";
  if (region.download) return region.id === activeRegionId ? "downloading" : "queued";
  return isExpired(region, nowMs) ? "expired" : "ready";
}

/** Uses decimal units, as the phone's own storage screen does. */
export function getSizeQuantity(sizeBytes: number): Quantity {
  if (sizeBytes >= 999.5e6) return { value: String(Number((sizeBytes / 1e9).toFixed(2))), unit: "GB" };
  if (sizeBytes >= 999e3) return { value: (sizeBytes / 1e6).toFixed(sizeBytes < 100e6 ? 1 : 0), unit: "MB" };
  return { value: String(Math.ceil(sizeBytes / 1e3)), unit: "KB" };
}

export function formatBytes(sizeBytes: number): string {
  return toText(getSizeQuantity(sizeBytes));
}
