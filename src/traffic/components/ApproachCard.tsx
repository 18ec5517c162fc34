import LocateFixed from "lucide-react-native/icons/locate-fixed";

import { getBearingDeg, getDistanceM } from "@/geo/distance";
import { formatBearing, formatDuration, toText } from "@/geo/units";
import { requestPosition, useLiveFix } from "@/location/position";
import { useFormatters } from "@/settings/formatters";
import { getClosestApproach, isClosePass } from "@/traffic/closestApproach";
import type { Vessel } from "@/traffic/vessel";
import { Card, RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Stat, StatRow } from "@/ui/Stat";
import { Text } from "@/ui/Text";

const NOTES = {
  opening: "Not getting closer on your present courses.",
  unknown: "The closest approach needs the speed and course of both boats.",
};

export function ApproachCard({ vessel, nowMs }: { vessel: Vessel; nowMs: number }) {
  const boat = useLiveFix();
  const { formatDistance } = useFormatters();
  if (!boat) {
    return (
      <RowGroup>
        <Row
          icon={LocateFixed}
          title="Show closest approach"
          subtitle="It needs your GPS position"
          onPress={() => void requestPosition()}
        />
      </RowGroup>
    );
  }
  const approach = getClosestApproach(boat, vessel, nowMs);
  const color = isClosePass(approach) ? "danger" : "text";
  return (
    <Card>
      <StatRow>
        <Stat label="Distance" quantity={formatDistance(getDistanceM(boat, vessel))} />
        <Stat label="Bearing" quantity={formatBearing(getBearingDeg(boat, vessel))} />
        <Stat
          label="Closest"
          quantity={approach.kind === "closing" ? formatDistance(approach.distanceM) : null}
          color={color}
        />
      </StatRow>
      <Text variant="secondary" color={color === "danger" ? color : undefined}>
        {approach.kind === "closing"
          ? `Closest approach in ${toText(formatDuration(approach.timeS))} if you both hold course and speed.`
          : NOTES[approach.kind]}
      </Text>
    </Card>
  );
}
