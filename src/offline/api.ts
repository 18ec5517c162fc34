import { apiClient, type ApiFailure } from "@/api/client";
import type { Bounds } from "@/geo/position";
import type { DownloadFailure, Manifest } from "@/offline/region";
import type { Bytes } from "@/platform/regionFiles";

/** A block has up to a few megabytes, and a marina's Wi-Fi is slow. */
const OBJECT_TIMEOUT_MS = 120_000;

const PREMIUM_STATUSES = [401, 402, 403];

export function classifyApiFailure(failure: ApiFailure): DownloadFailure {
  if (failure.kind === "unreachable") return "connection";
  if (failure.code === "region_too_large") return "sizeLimit";
  return PREMIUM_STATUSES.includes(failure.status) ? "premiumRequired" : "server";
}

export async function fetchManifest(bbox: Bounds, signal: AbortSignal): Promise<Manifest> {
  const response = await apiClient.get<Manifest>("/regions/manifest", { params: { bbox: bbox.join(",") }, signal });
  return response.data;
}

export function getBlockPath(sha256: string): string {
  return `/regions/blocks/${sha256}`;
}

export function getCatalogPath(bbox: Bounds): string {
  return `/regions/catalog?bbox=${encodeURIComponent(bbox.join(","))}`;
}

export async function fetchObject(
  path: string,
  signal: AbortSignal,
  onProgress: (loadedBytes: number) => void,
): Promise<Bytes> {
  const response = await apiClient.get<ArrayBuffer>(path, {
    responseType: "arraybuffer",
    timeout: OBJECT_TIMEOUT_MS,
    signal,
    onDownloadProgress: ({ loaded }) => onProgress(loaded),
  });
  return new Uint8Array(response.data);
}
