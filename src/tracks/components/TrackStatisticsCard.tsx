import { useMemo } from "react";

import { formatDuration } from "@/geo/units";
import type { TrackGeometry } from "@/records/types";
import { useFormatters } from "@/settings/formatters";
import { SpeedGraph } from "@/tracks/components/SpeedGraph";
import { getTrackStatistics } from "@/tracks/statistics";
import { Card } from "@/ui/Card";
import { Stat, StatRow } from "@/ui/Stat";
import { Text } from "@/ui/Text";

export function TrackStatisticsCard({ distanceM, geometry }: { distanceM: number; geometry: TrackGeometry }) {
  const { formatDistance, formatSpeed } = useFormatters();
  const { durationS, averageSpeedKn, maxSpeedKn, speedProfileKn } = useMemo(
    () => getTrackStatistics(geometry),
    [geometry],
  );
  return (
    <Card>
      <StatRow>
        <Stat label="Distance" quantity={formatDistance(distanceM)} />
        <Stat label="Time" quantity={durationS === null ? null : formatDuration(durationS)} />
        <Stat label="Average" quantity={averageSpeedKn === null ? null : formatSpeed(averageSpeedKn)} />
      </StatRow>
      {maxSpeedKn !== null && speedProfileKn.length > 1 ? (
        <SpeedGraph speedsKn={speedProfileKn} maxSpeedKn={maxSpeedKn} />
      ) : (
        <Text variant="secondary">This track has no speeds to graph.</Text>
      )}
    </Card>
  );
}
