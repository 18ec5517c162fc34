import { useSnapshot } from "valtio";

import { formatBearing } from "@/geo/units";
import { LocationProblemNotice } from "@/location/components/LocationProblemNotice";
import { getCourseDeg, isAccurate } from "@/location/fix";
import { useLiveFix } from "@/location/position";
import { locationState } from "@/location/state";
import { useFormatters } from "@/settings/formatters";
import { FloatingCard } from "@/ui/Card";
import { Stat, StatRow } from "@/ui/Stat";
import { Text } from "@/ui/Text";

/** Speed and course over ground, shown while the chart follows the boat. */
export function SpeedCard() {
  const { followMode } = useSnapshot(locationState);
  const fix = useLiveFix();
  const { formatSpeed, formatLength } = useFormatters();
  if (followMode === "off") return null;

  const courseDeg = fix && getCourseDeg(fix);
  const accuracy = fix && Number.isFinite(fix.accuracyM) ? formatLength(fix.accuracyM, 0) : null;
  return (
    <FloatingCard>
      <StatRow>
        <Stat isLabelOptional label="Speed" quantity={fix && fix.speedKn !== null ? formatSpeed(fix.speedKn) : null} />
        <Stat isLabelOptional label="Course" quantity={courseDeg === null ? null : formatBearing(courseDeg)} />
        <Stat
          isLabelOptional
          label="GPS"
          quantity={accuracy && { ...accuracy, value: `±${accuracy.value}` }}
          color={fix && isAccurate(fix) ? "text" : "warning"}
        />
      </StatRow>
      {!fix && (
        <Text role="status" variant="secondary" color="warning">
          Waiting for GPS. Your phone needs a clear view of the sky.
        </Text>
      )}
      <LocationProblemNotice subject="Live GPS" />
    </FloatingCard>
  );
}
