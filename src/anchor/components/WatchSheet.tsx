import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Move from "lucide-react-native/icons/move";

import { cancelWatch, setDraft, setRadius, testAlarm } from "@/anchor/actions";
import { DistanceGauge } from "@/anchor/components/DistanceGauge";
import { PlaceAnchorSheet } from "@/anchor/components/PlaceAnchorSheet";
import { RadiusRow } from "@/anchor/components/RadiusRow";
import { WatchNotices } from "@/anchor/components/WatchNotices";
import { frameCircle } from "@/anchor/frameCircle";
import { useWatchSummary } from "@/anchor/useWatchSummary";
import type { AnchorWatch } from "@/anchor/watch";
import { useSheetFraming } from "@/chart/camera";
import { toText } from "@/geo/units";
import { getServices } from "@/platform/services";
import { useFormatters } from "@/settings/formatters";
import { Button, ButtonRow } from "@/ui/Button";
import { Card, RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { closeAllSheets, pushSheet } from "@/ui/sheets";
import { formatTime } from "@/ui/time";
import { showError } from "@/ui/toast";

export function WatchSheet({ watch }: { watch: AnchorWatch }) {
  const { title, color, boat, distanceM } = useWatchSummary(watch);
  const { formatLength } = useFormatters();
  const { openExactAlarmSettings } = getServices().notifications;
  useSheetFraming(watch.radiusM, () => frameCircle(watch, boat));

  function openMoveSheet() {
    setDraft(watch);
    pushSheet(<PlaceAnchorSheet />);
  }

  function endWatch() {
    closeAllSheets();
    void cancelWatch();
  }

  const gpsText = boat
    ? `GPS ±${toText(formatLength(boat.accuracyM, 0))}`
    : `no position since ${formatTime(watch.lastFixAtMs)}`;
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Test alarm" onPress={() => void testAlarm()} />
      <Button variant="secondary" label="Cancel watch" onPress={endWatch} />
    </ButtonRow>
  );
  return (
    <Sheet
      title={title}
      subtitle={`Watching since ${formatTime(Date.parse(watch.startedAt))} · ${gpsText}`}
      footer={footer}
    >
      <Card>
        <DistanceGauge distanceM={distanceM} radiusM={watch.radiusM} color={color} />
      </Card>
      <WatchNotices watch={watch} />
      <RowGroup>
        <RadiusRow radiusM={watch.radiusM} onChange={(radiusM) => void setRadius(radiusM)} />
        <Row icon={Move} title="Move anchor" hasChevron onPress={openMoveSheet} />
        {openExactAlarmSettings && (
          <Row
            icon={AlarmClock}
            title="Alarms & reminders"
            subtitle="Allow it, or “GPS lost” can come late"
            hasChevron
            onPress={() => void openExactAlarmSettings().catch((error) => showError("Couldn’t open Settings.", error))}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
