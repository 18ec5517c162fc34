import { PositionSheet } from "@/chart/components/PositionSheet";
import { getBottomLabel, getDanger, getKindLabel, getTitle, toWaypointFields } from "@/discover/descriptions";
import type { Structure } from "@/discover/filters";
import type { Quantity } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { useSettings } from "@/settings/state";
import { Card, RowGroup } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Stat, StatRow } from "@/ui/Stat";

const DEPTH_LABELS: Partial<Record<Structure["kind"], readonly [depth: string, surrounding: string]>> = {
  hole: ["Deepest", "Rim"],
  reef: ["Least depth allowed", "Bottom depth"],
  dropOff: ["Top", "Foot"],
};

export function StructureSheet({ structure }: { structure: Structure }) {
  const formatters = useFormatters();
  const { depthM, surroundingDepthM, isInterpolated } = structure;
  const danger = getDanger(structure, useSettings().safetyM, formatters);
  const bottom = getBottomLabel(structure);
  const [depthLabel, surroundingLabel] = DEPTH_LABELS[structure.kind] ?? ["Top", "Around it"];
  const describeDepth = (valueM: number | undefined, isEstimate: boolean): Quantity | null => {
    if (valueM === undefined) return null;
    if (valueM < 0) return { value: "Dries", unit: "" };
    const { value, unit } = formatters.formatDepth(valueM);
    return { value: isEstimate ? `≈${value}` : value, unit };
  };
  return (
    <PositionSheet
      title={getTitle(structure)}
      position={structure}
      waypointFields={toWaypointFields(structure, formatters)}
    >
      {danger && <Notice tone="danger" {...danger} />}
      <Card>
        <StatRow>
          <Stat label={depthLabel} quantity={describeDepth(depthM, isInterpolated)} />
          <Stat label={surroundingLabel} quantity={describeDepth(surroundingDepthM, true)} />
        </StatRow>
      </Card>
      <RowGroup footnote="Depths at low water. ≈ marks a depth interpolated between the chart’s soundings.">
        <Row title="Type" value={getKindLabel(structure)} />
        {!!bottom && <Row title="Bottom" value={bottom} />}
      </RowGroup>
    </PositionSheet>
  );
}
