import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import Signal from "lucide-react-native/icons/signal";
import { useSnapshot } from "valtio";

import { deleteRegions, LIMIT_MESSAGES, setMobileDataAllowed } from "@/offline/actions";
import { RegionCard } from "@/offline/components/RegionCard";
import { RegionPickerSheet } from "@/offline/components/RegionPickerSheet";
import { formatBytes, getTotalBytes, MAX_REGION_COUNT, MAX_TOTAL_BYTES, type Region } from "@/offline/region";
import { offlinePreferences, useOfflineState } from "@/offline/state";
import { useHasPremium } from "@/premium/entitlement";
import { Button } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { SwitchRow } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { openSheetOnChart } from "@/ui/sheets";
import { Text } from "@/ui/Text";

const TITLE = "Offline charts";

function LockedScreen({ regions }: { regions: readonly Region[] }) {
  const size = formatBytes(getTotalBytes(regions));
  const hasRegions = regions.length > 0;
  const footer = (
    <>
      <Button label="See Premium" onPress={() => router.push("/paywall")} />
      {hasRegions && (
        <Button variant="plain" label={`Delete my downloads (${size})`} onPress={() => deleteRegions(regions)} />
      )}
    </>
  );
  return (
    <Screen title={TITLE} backLabel="Chart" footer={footer}>
      <EmptyState
        icon={Lock}
        title="Offline charts are part of Premium"
        detail={
          hasRegions
            ? "Your downloads are still on this phone. They come back as soon as you subscribe."
            : "Take the chart, the bottom detail and every ramp and fuel dock where there is no signal."
        }
      />
    </Screen>
  );
}

export function OfflineRegionsScreen() {
  const { regions } = useOfflineState();
  const { allowsMobileData } = useSnapshot(offlinePreferences);
  if (!useHasPremium()) return <LockedScreen regions={regions} />;

  const isFull = regions.length >= MAX_REGION_COUNT;
  const addButton = (
    <Button
      icon={Plus}
      label="Add a region"
      isDisabled={isFull}
      onPress={() => openSheetOnChart(<RegionPickerSheet />)}
    />
  );
  return (
    <Screen title={TITLE} backLabel="Chart" footer={addButton}>
      {regions.length === 0 ? (
        <EmptyState
          icon={Download}
          title="No regions yet"
          detail="Download your waters before you leave the dock. The chart, relief, search and Discover then work with no signal."
        />
      ) : (
        <Text variant="secondary">
          {`${formatBytes(getTotalBytes(regions))} of ${formatBytes(MAX_TOTAL_BYTES)} · ${regions.length} of ${MAX_REGION_COUNT} regions`}
        </Text>
      )}
      {isFull && <Notice title={LIMIT_MESSAGES.count} />}
      {[...regions].reverse().map((region) => (
        <RegionCard key={region.id} region={region} />
      ))}
      <RowGroup footnote="Keep Leadline open while a region downloads. If you leave, it carries on when you come back.">
        <SwitchRow
          icon={Signal}
          title="Download on mobile data"
          isOn={allowsMobileData}
          onChange={setMobileDataAllowed}
        />
      </RowGroup>
    </Screen>
  );
}
