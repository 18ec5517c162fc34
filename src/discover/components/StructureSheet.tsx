import { PositionSheet } from "@/chart/components/PositionSheet";
import { getBottomLabel, getDanger, getKindLabel, getTitle, toWaypointFields } from "@/discover/descriptions";
import type { Structure } from "@/discover/filters";
import { toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { useSettings } from "@/settings/state";
import { RowGroup } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";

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
  const describeDepth = (valueM: number | undefined, isEstimate: boolean) => {
    if (valueM === undefined) return "Not charted";
    if (valueM < 0) return "Dries";
    return `${isEstimate ? "About " : ""}${toText(formatters.formatDepth(valueM))}`;
  };
  return (
    <PositionSheet
      title={getTitle(structure)}
      position={structure}
      waypointFields={toWaypointFields(structure, formatters)}
    >
      {danger && <Notice tone="danger" {...danger} />}
      <RowGroup footnote="Depths at low water. “About” marks a depth interpolated between the chart’s soundings.">
        <Row title="Type" value={getKindLabel(structure)} />
        <Row title={depthLabel} value={describeDepth(depthM, isInterpolated)} />
        <Row title={surroundingLabel} value={describeDepth(surroundingDepthM, true)} />
        {!!bottom && <Row title="Bottom" value={bottom} />}
      </RowGroup>
    </PositionSheet>
  );
}
