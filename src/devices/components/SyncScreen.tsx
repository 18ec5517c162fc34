import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import Cloud from "lucide-react-native/icons/cloud";
import Wifi from "lucide-react-native/icons/wifi";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { DeviceProps } from "@/devices/components/withDevice";
import { OUTCOMES, type ItemResult } from "@/devices/exchange/results";
import { describeOutcome, describeReport, describeSkippedKind, UPDATE_MESSAGE } from "@/devices/messages";
import { restoreItem, syncDevice, type DeviceSyncReport } from "@/devices/syncDevice";
import { ListCell } from "@/gpx/components/ListCell";
import { ProgressCard } from "@/gpx/components/ProgressCard";
import { KIND_GLYPHS } from "@/gpx/components/SelectionList";
import { Button, ButtonRow } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { goBack, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { SAVE_ERROR_MESSAGE, showSaveError } from "@/ui/toast";

export function SyncScreen({ device }: DeviceProps) {
  const [attemptCount, setAttemptCount] = useState(0);
  if (device.compatible)
    return <SyncAttempt key={attemptCount} deviceId={device.id} onRetry={() => setAttemptCount(attemptCount + 1)} />;
  return (
    <Screen title="Sync">
      <Notice tone="warning" title={UPDATE_MESSAGE} />
    </Screen>
  );
}

/** Syncs while it is mounted. */
function SyncAttempt({ deviceId, onRetry }: { deviceId: string; onRetry(): void }) {
  const [progress, setProgress] = useState(0);
  const [report, setReport] = useState<DeviceSyncReport | "storageFailure">();
  const [restoredIds, setRestoredIds] = useState<readonly string[]>([]);
  useEffect(() => {
    const controller = new AbortController();
    const onProgress = (fraction: number) => setProgress(Math.round(fraction * 100) / 100);
    syncDevice(deviceId, { signal: controller.signal, onProgress }).then(
      (result) => {
        result.items.sort((a, b) => OUTCOMES.indexOf(a.outcome) - OUTCOMES.indexOf(b.outcome));
        if (!controller.signal.aborted) setReport(result);
      },
      (error: unknown) => {
        console.warn("device sync failed", error);
        setReport("storageFailure");
      },
    );
    return () => controller.abort();
  }, [deviceId]);

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Sync again" onPress={onRetry} />
      <Button label="Done" onPress={goBack} />
    </ButtonRow>
  );
  if (typeof report !== "object") {
    return (
      <Screen title="Sync" footer={report && footer}>
        {report ? (
          <Notice tone="danger" title={SAVE_ERROR_MESSAGE} />
        ) : (
          <ProgressCard label="Syncing…" fraction={progress} onCancel={goBack} />
        )}
      </Screen>
    );
  }

  function renderRow(item: ItemResult, path: DeviceSyncReport["path"]) {
    const isRestored = restoredIds.includes(item.id);
    const restore = () => restoreItem(item).then(() => setRestoredIds((ids) => [...ids, item.id]), showSaveError);
    return (
      <Row
        icon={KIND_GLYPHS[item.kind]}
        title={item.name}
        subtitle={isRestored ? "Restored on this phone" : (item.problem ?? describeOutcome(item.outcome, path))}
        color={item.outcome === "failed" ? "danger" : item.outcome === "conflict" ? "warning" : undefined}
        trailing={item.deletedRecord && !isRestored && <Button variant="plain" label="Undo" onPress={restore} />}
      />
    );
  }
  return (
    <Screen isScrollable={false} footer={footer}>
      <FlashList
        data={report.items}
        extraData={restoredIds}
        ListHeaderComponent={<ReportHeader deviceId={deviceId} report={report} />}
        renderItem={({ item, index }) => (
          <ListCell index={index} count={report.items.length}>
            {renderRow(item, report.path)}
          </ListCell>
        )}
      />
    </Screen>
  );
}

function ReportHeader({ deviceId, report }: { deviceId: string; report: DeviceSyncReport }) {
  const needsPairing = report.path === "cloud" ? report.reason === "unpaired" : report.interruption === "unauthorized";
  const pairAction = { label: "Pair on the boat’s Wi-Fi", onPress: () => router.replace(`/devices/${deviceId}/pair`) };
  const pathIcon = report.path === "wifi" ? Wifi : Cloud;
  return (
    <View style={styles.header}>
      <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
        Sync
      </Text>
      <Notice
        {...describeReport(report)}
        icon={report.interruption ? undefined : pathIcon}
        action={needsPairing ? pairAction : undefined}
      />
      {report.skippedKinds.map((skipped) => (
        <Notice key={skipped.kind} tone="warning" {...describeSkippedKind(skipped)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: GUTTER.small, paddingBottom: GUTTER.small } });
