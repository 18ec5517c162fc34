import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Download from "lucide-react-native/icons/download";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View } from "react-native";
import { Bar as ProgressBar } from "react-native-progress";
import { useSnapshot } from "valtio";

import { useNetwork } from "@/api/networkState";
import { cancelUpdate, deleteRegions, queueDownload } from "@/offline/actions";
import { RegionOutlineSheet } from "@/offline/components/RegionOutlineSheet";
import { getRegionStatus, type Region, type RegionStatus } from "@/offline/region";
import { offlinePreferences, useOfflineState } from "@/offline/state";
import { FAILURE_MESSAGES, getStatusText } from "@/offline/statusText";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Icon, type IconGlyph } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import type { ColorRole } from "@/ui/palette";
import { openSheetOnChart } from "@/ui/sheets";
import { Text } from "@/ui/Text";
import { GUTTER, useTheme } from "@/ui/theme";
import { useNow } from "@/ui/time";

const STATUS_ICONS: Record<RegionStatus, { glyph: IconGlyph; color: ColorRole }> = {
  queued: { glyph: Clock, color: "secondaryText" },
  downloading: { glyph: Download, color: "accent" },
  ready: { glyph: CircleCheck, color: "success" },
  failed: { glyph: CircleAlert, color: "danger" },
  expired: { glyph: Clock, color: "warning" },
};

export function RegionCard({ region }: { region: Region }) {
  const { colors } = useTheme();
  const { activeDownload } = useOfflineState();
  const { allowsMobileData } = useSnapshot(offlinePreferences);
  const network = useNetwork();
  const nowMs = useNow();
  const status = getRegionStatus(region, activeDownload?.regionId ?? null, nowMs);
  const progress = activeDownload?.progress ?? 0;
  const failure = region.download?.failure;

  return (
    <Card>
      <View style={styles.header}>
        <Icon {...STATUS_ICONS[status]} />
        <View style={styles.texts}>
          <Text variant="headline">{region.name}</Text>
          <Text variant="secondary">
            {getStatusText(region, { status, progress, nowMs, network, allowsMobileData })}
          </Text>
        </View>
        <IconButton
          icon={Trash}
          color="secondaryText"
          label={`Delete ${region.name}`}
          onPress={() => deleteRegions([region])}
        />
      </View>
      {status === "downloading" && (
        <View
          accessible
          role="progressbar"
          aria-label={`Downloading ${region.name}`}
          aria-valuenow={Math.floor(progress * 100)}
        >
          <ProgressBar
            progress={progress}
            width={null}
            height={8}
            borderWidth={0}
            color={colors.accent}
            unfilledColor={colors.separator}
          />
        </View>
      )}
      {failure && <Notice tone="danger" title="The download stopped" detail={FAILURE_MESSAGES[failure]} />}
      {status === "expired" && (
        <Notice
          tone="warning"
          title="Time to update this chart"
          detail="It still works, but buoys and depths may have changed."
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="plain"
          label="Show on chart"
          onPress={() => openSheetOnChart(<RegionOutlineSheet region={region} />)}
        />
        {region.download && region.copy && (
          <Button variant="plain" label="Cancel update" onPress={() => cancelUpdate(region)} />
        )}
        {(failure || !region.download) && (
          <Button variant="plain" label={failure ? "Try again" : "Update"} onPress={() => queueDownload(region)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: GUTTER.small, marginRight: -10 },
  texts: { flex: 1, gap: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: -8,
    marginVertical: -6,
  },
});
