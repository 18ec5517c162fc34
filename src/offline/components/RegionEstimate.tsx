import { router } from "expo-router";
import WifiOff from "lucide-react-native/icons/wifi-off";

import type { ApiFailure } from "@/api/client";
import type { RequestResult } from "@/api/useRequest";
import { getDistanceM } from "@/geo/distance";
import type { Bounds } from "@/geo/position";
import { LIMIT_MESSAGES } from "@/offline/actions";
import { classifyApiFailure } from "@/offline/api";
import { getSizeQuantity, type Manifest, type RegionLimit } from "@/offline/region";
import { useFormatters } from "@/settings/formatters";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Stat, StatRow } from "@/ui/Stat";

type Props = {
  bbox: Bounds;
  request: RequestResult<Manifest> & { retry(): void };
  exceededLimit: RegionLimit | null;
};

function FailureNotice({ failure, onRetry }: { failure: ApiFailure; onRetry(): void }) {
  const retryAction = { label: "Try again", onPress: onRetry };
  switch (classifyApiFailure(failure)) {
    case "connection":
      return <Notice tone="warning" icon={WifiOff} title="Downloading needs a connection" action={retryAction} />;
    case "sizeLimit":
      return <Notice tone="warning" title={LIMIT_MESSAGES.size} />;
    case "premiumRequired":
      return (
        <Notice
          tone="warning"
          title="Your Premium plan couldn’t be confirmed"
          action={{ label: "Open Account", onPress: () => router.push("/account") }}
        />
      );
    default:
      return <Notice tone="danger" title="The chart server had a problem" action={retryAction} />;
  }
}

function CoverageNotice({ manifest }: { manifest: Manifest }) {
  if (manifest.hasDetailedChart) return null;
  return (
    <Notice
      tone="warning"
      title="No detailed chart here"
      detail="Move the rectangle to water that shows depths and buoys."
    />
  );
}

export function RegionEstimate({ bbox: [west, south, east, north], request, exceededLimit }: Props) {
  const { formatDistance } = useFormatters();
  const lat = (south + north) / 2;
  const manifest = request.status === "success" ? request.data : null;
  return (
    <>
      <Card>
        <StatRow>
          <Stat label="Width" quantity={formatDistance(getDistanceM({ lat, lon: west }, { lat, lon: east }))} />
          <Stat
            label="Height"
            quantity={formatDistance(getDistanceM({ lat: south, lon: west }, { lat: north, lon: west }))}
          />
          <Stat label="Size" quantity={manifest && getSizeQuantity(manifest.sizeBytes)} />
        </StatRow>
      </Card>
      {request.status === "failure" && <FailureNotice failure={request.failure} onRetry={request.retry} />}
      {exceededLimit && <Notice tone="warning" title={LIMIT_MESSAGES[exceededLimit]} />}
      {manifest && <CoverageNotice manifest={manifest} />}
    </>
  );
}
