import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useSnapshot } from "valtio";

import { useNetwork } from "@/api/networkState";
import { syncNow } from "@/sync/scheduler";
import { type SyncFailure, syncHistory, syncStatus } from "@/sync/state";
import { formatSyncTime } from "@/sync/statusText";
import { RowGroup } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { formatCount } from "@/utils/text";

const MAX_LISTED_REJECTIONS = 10;
const SAFE_ON_PHONE = "Your changes are safe on this phone";

const FAILURE_NOTICES: Record<SyncFailure | "offline", { title: string; detail: string }> = {
  offline: { title: "No signal", detail: `${SAFE_ON_PHONE}, and will sync when you’re back in range.` },
  unreachable: { title: "Can’t reach Leadline", detail: `${SAFE_ON_PHONE}. We’ll keep trying.` },
  refused: { title: "Leadline is having trouble", detail: `${SAFE_ON_PHONE}. We’ll keep trying.` },
  storage: { title: "This phone is full", detail: "Free up some space so that sync can finish." },
};

const REJECTION_REASONS: Partial<Record<string, string>> = {
  quota_exceeded: "Your cloud storage is full. Delete some old tracks.",
  too_large: "Too long to sync. Export it as GPX to keep a copy.",
  unreadable: "Its points can’t be read on this phone.",
};

/** The sync status of a signed-in account. */
export function SyncSection() {
  const { isOnline } = useNetwork();
  const { isSyncing, failure, queuedCount, rejectedItems } = useSnapshot(syncStatus);
  const { lastSyncAtMs } = useSnapshot(syncHistory);
  const problem = isOnline ? failure : "offline";
  const isUpToDate = queuedCount === 0 && lastSyncAtMs !== null && !problem;
  const idleTitle = isUpToDate ? "Everything is synced" : "Nothing waiting to sync";

  return (
    <>
      <RowGroup title="Sync">
        <Row
          icon={problem ? CloudOff : isUpToDate ? CloudCheck : CloudUpload}
          title={queuedCount > 0 ? `${formatCount(queuedCount, "change")} waiting to sync` : idleTitle}
          subtitle={lastSyncAtMs === null ? "Not synced yet" : `Last synced ${formatSyncTime(lastSyncAtMs)}`}
        />
        {rejectedItems.slice(0, MAX_LISTED_REJECTIONS).map(({ kind, id, name, code }) => (
          <Row
            key={id}
            icon={CircleAlert}
            color="danger"
            title={`“${name}” can’t sync`}
            subtitle={REJECTION_REASONS[code] ?? `Open this ${kind}, check it and save it again.`}
          />
        ))}
        <Row
          icon={RefreshCw}
          color="accent"
          title={isSyncing ? "Syncing…" : "Sync now"}
          isDisabled={isSyncing}
          onPress={() => void syncNow()}
        />
      </RowGroup>
      {problem && <Notice tone="warning" {...FAILURE_NOTICES[problem]} />}
    </>
  );
}
