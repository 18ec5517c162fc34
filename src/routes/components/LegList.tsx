import { useState } from "react";

import { getLegs } from "@/geo/distance";
import { formatBearing, toText } from "@/geo/units";
import type { RoutePoint } from "@/records/types";
import { useFormatters } from "@/settings/formatters";
import { RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";

const PAGE_SIZE = 25;

export function LegList({ points }: { points: readonly RoutePoint[] }) {
  const { formatDistance } = useFormatters();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const hiddenCount = points.length - 1 - shownCount;
  return (
    <RowGroup title="Legs">
      {getLegs(points.slice(0, shownCount + 1)).map(({ lengthM, bearingDeg }, index) => (
        <Row
          key={index}
          title={`${index + 1}. To ${points[index + 1]?.name ?? `point ${index + 2}`}`}
          value={`${toText(formatBearing(bearingDeg))} · ${toText(formatDistance(lengthM))}`}
        />
      ))}
      {hiddenCount > 0 && (
        <Row
          color="accent"
          title={`Show more (${hiddenCount})`}
          onPress={() => setShownCount(shownCount + 4 * PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
