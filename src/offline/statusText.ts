import { LIMIT_MESSAGES } from "@/offline/actions";
import {
  type DownloadFailure,
  formatBytes,
  getExpiryMs,
  getLatestManifest,
  type Region,
  type RegionStatus,
} from "@/offline/region";
import type { NetworkStatus } from "@/platform/network";
import { formatDate } from "@/ui/time";

export const FAILURE_MESSAGES: Record<DownloadFailure, string> = {
  connection: "The connection kept dropping. Try again with a better signal; it carries on where it stopped.",
  server: "The chart server had a problem. Try again in a few minutes.",
  checksum: "Part of the chart arrived damaged. Try again, on another network if you can.",
  diskFull: "Your phone is out of space. Free some up and try again.",
  sizeLimit: LIMIT_MESSAGES.size,
  premiumRequired: "Your Premium plan couldn’t be confirmed. Sign in and try again.",
};

export type StatusContext = {
  status: RegionStatus;
  progress: number;
  nowMs: number;
  network: NetworkStatus;
  allowsMobileData: boolean;
};

function getQueueText({ network, allowsMobileData }: StatusContext): string {
  if (!network.isOnline) return "Waiting for a connection";
  return network.isWifi || allowsMobileData ? "Waiting for its turn" : "Waiting for Wi-Fi";
}

/** Returns the line below a region's name, such as "12.4 MB · expires 3 Sep". */
export function getStatusText(region: Region, context: StatusContext): string {
  const size = formatBytes(getLatestManifest(region)?.sizeBytes ?? 0);
  const expiryDate = formatDate(getExpiryMs(region) ?? context.nowMs, context.nowMs);
  switch (context.status) {
    case "queued":
      return `${size} · ${getQueueText(context)}`;
    case "downloading":
      return `${region.copy ? "Updating" : "Downloading"} · ${Math.floor(context.progress * 100)}% of ${size}`;
    case "failed":
      return region.copy ? `${size} · Your earlier copy still works` : `${size} · Not ready`;
    case "expired":
      return `${size} · Expired ${expiryDate}`;
    case "ready":
      return `${size} · Ready · Expires ${expiryDate}`;
  }
}
