import { NotificationWarning } from "@/anchor/components/NotificationWarning";
import { useAnchorState } from "@/anchor/state";
import type { AnchorWatch, Gap } from "@/anchor/watch";
import { formatDuration, toText } from "@/geo/units";
import { LocationProblemNotice } from "@/location/components/LocationProblemNotice";
import { Notice } from "@/ui/Notice";
import { formatTime } from "@/ui/time";

const MAX_LISTED_GAP_COUNT = 3;

export function describeGap({ fromMs, toMs }: Gap): string {
  return `${formatTime(fromMs)} to ${formatTime(toMs)} (${toText(formatDuration((toMs - fromMs) / 1000))})`;
}

/** Everything that makes, or has made, the watch less reliable. */
export function WatchNotices({ watch }: { watch: AnchorWatch }) {
  const { hasStorageError } = useAnchorState();
  const { gaps } = watch;
  return (
    <>
      <LocationProblemNotice subject="The anchor alert" />
      <NotificationWarning />
      {hasStorageError && (
        <Notice
          tone="warning"
          title="The watch couldn’t be saved"
          detail="It keeps running, but won’t come back after a restart. Free up some space on your phone."
        />
      )}
      {gaps.length > 0 && (
        <Notice
          tone="warning"
          title={gaps.length === 1 ? "The watch had a gap" : `The watch had ${gaps.length} gaps`}
          detail={`No position from ${gaps.slice(-MAX_LISTED_GAP_COUNT).map(describeGap).join(", ")}.`}
        />
      )}
    </>
  );
}
