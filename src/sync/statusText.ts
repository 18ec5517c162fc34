import { useSnapshot } from "valtio";

import { useSession } from "@/account/session";
import { useNetwork } from "@/api/networkState";
import { getServices } from "@/platform/services";
import { syncHistory, syncStatus } from "@/sync/state";
import { formatDate, formatTime, isSameDay } from "@/ui/time";
import { formatCount } from "@/utils/text";

/** "09:38" today, otherwise "12 May". */
export function formatSyncTime(timeMs: number): string {
  return isSameDay(timeMs, getServices().clock.now()) ? formatTime(timeMs) : formatDate(timeMs);
}

/** A short status for Lists, such as "synced 09:38"; null while signed out. */
export function useSyncStatusText(): string | null {
  const { account, token } = useSession();
  const { isOnline } = useNetwork();
  const { isSyncing, failure, queuedCount, rejectedItems } = useSnapshot(syncStatus);
  const { lastSyncAtMs } = useSnapshot(syncHistory);
  if (!account) return null;
  if (!token) return "sign in to sync";
  if (isSyncing && (queuedCount > 0 || lastSyncAtMs === null)) return "syncing…";
  if (queuedCount > rejectedItems.length) return `${formatCount(queuedCount, "change")} to sync`;
  if (rejectedItems.length > 0) return `${rejectedItems.length} can’t sync`;
  if (lastSyncAtMs === null) return "not synced yet";
  return `${failure || !isOnline ? "last synced" : "synced"} ${formatSyncTime(lastSyncAtMs)}`;
}
