import WifiOff from "lucide-react-native/icons/wifi-off";
import { useSnapshot } from "valtio";

import { useNetwork } from "@/api/networkState";
import { useSettledViewport } from "@/chart/camera";
import { rendererState } from "@/chart/rendererState";
import { useIsInsideRegion } from "@/offline/regionData";
import { Notice } from "@/ui/Notice";

export function ChartBanner() {
  const { hasFailed, tileStatus } = useSnapshot(rendererState);
  const { isOnline } = useNetwork();
  const isInsideRegion = useIsInsideRegion(useSettledViewport()?.center ?? null);

  if (hasFailed) {
    return (
      <Notice
        tone="danger"
        title="The chart can’t be drawn"
        detail="Close Leadline and open it again. Your spots are safe."
      />
    );
  }
  if (isInsideRegion || (isOnline && tileStatus !== "missing")) return null;
  return <Notice tone="warning" icon={WifiOff} title="Offline – no chart data here" />;
}
