import Anchor from "lucide-react-native/icons/anchor";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useMemo, useState } from "react";

import { moveAnchor, setDraft, setRadius, startWatch, testAlarm } from "@/anchor/actions";
import { NotificationWarning } from "@/anchor/components/NotificationWarning";
import { RadiusRow } from "@/anchor/components/RadiusRow";
import { useAnchorState, usePreferredRadiusM } from "@/anchor/state";
import { useDraftCircle } from "@/anchor/useDraftCircle";
import { isOutside } from "@/anchor/watch";
import { getDistanceM } from "@/geo/distance";
import { toText } from "@/geo/units";
import { LocationProblemNotice } from "@/location/components/LocationProblemNotice";
import { isAccurate } from "@/location/fix";
import { useFreshFix } from "@/location/state";
import { useLocationNeed } from "@/location/updates";
import { useFormatters } from "@/settings/formatters";
import { Button, ButtonRow } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { closeSheet } from "@/ui/sheets";

/** Chooses the anchor's position: for a new watch, or a new position for the running one. */
export function PlaceAnchorSheet() {
  const { watch, draft } = useAnchorState();
  const preferredRadiusM = usePreferredRadiusM();
  const { formatLength } = useFormatters();
  const [isSaving, setIsSaving] = useState(false);
  const freshFix = useFreshFix();
  const boat = freshFix && isAccurate(freshFix) ? freshFix : null;
  const center = draft ?? boat;
  const radiusM = watch?.radiusM ?? preferredRadiusM;
  const circle = useMemo(() => center && { lat: center.lat, lon: center.lon, radiusM }, [center, radiusM]);
  const distanceText = circle && boat ? toText(formatLength(getDistanceM(circle, boat), 0)) : undefined;
  const isBoatOutside = circle && boat && isOutside(circle, boat);

  useLocationNeed("anchorSetup", true);
  useDraftCircle(circle, boat, watch === null && draft !== null);

  async function confirmPosition() {
    if (!circle) return;
    setIsSaving(true);
    await (watch ? moveAnchor(circle).then(closeSheet) : startWatch(circle));
  }

  const confirmLabel = `${watch ? "Move" : "Start"} ${isBoatOutside ? "anyway" : watch ? "here" : "watch"}`;
  const footer = (
    <ButtonRow>
      {watch ? (
        <Button variant="secondary" label="Keep in place" onPress={closeSheet} />
      ) : (
        <Button variant="secondary" label="Test alarm" onPress={() => void testAlarm()} />
      )}
      <Button label={confirmLabel} isDisabled={!circle} isBusy={isSaving} onPress={() => void confirmPosition()} />
    </ButtonRow>
  );
  return (
    <Sheet
      title={watch ? "Move anchor" : "Anchor alert"}
      subtitle="Tap the chart where the anchor lies"
      footer={footer}
    >
      <LocationProblemNotice subject="The anchor alert" />
      {isBoatOutside && (
        <Notice
          tone="danger"
          title="Your boat is outside this circle"
          detail={`It is ${distanceText} from the anchor, so the alarm would sound at once. Widen the radius or move the anchor.`}
        />
      )}
      {!boat && <Notice tone="warning" title="Waiting for GPS" detail="Your phone needs a clear view of the sky." />}
      <NotificationWarning />
      <RowGroup>
        {draft ? (
          <Row
            icon={LocateFixed}
            title="Set at my boat"
            value={distanceText && `${distanceText} away`}
            color="accent"
            onPress={() => setDraft(null)}
          />
        ) : (
          <Row icon={Anchor} title="Anchor" value="At my boat" />
        )}
        <RadiusRow radiusM={radiusM} onChange={(value) => void setRadius(value)} />
      </RowGroup>
    </Sheet>
  );
}
