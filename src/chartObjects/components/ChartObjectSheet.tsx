import { PositionSheet } from "@/chart/components/PositionSheet";
import type { ChartInspection } from "@/chart/messages";
import { DescriptionCards } from "@/chartObjects/components/DescriptionCards";
import { describeInspection, getHeadlineDepth } from "@/chartObjects/inspection";
import { useFormatters } from "@/settings/formatters";
import { useSettings } from "@/settings/state";

/** The detail sheet of whatever the user tapped on the chart. */
export function ChartObjectSheet({ inspection }: { inspection: ChartInspection }) {
  const formatters = useFormatters();
  const description = describeInspection(inspection, formatters, useSettings());
  const depth = getHeadlineDepth(inspection);
  return (
    <PositionSheet
      title={description.title}
      position={inspection.object?.position ?? inspection.position}
      depth={depth && formatters.formatDepth(depth.depthM)}
      depthLabel={depth?.label}
      // A waypoint's depth has no label, so an estimate is not saved with it.
      waypointFields={{ icon: description.waypointIcon, ...(depth?.isMeasuredHere && { depthM: depth.depthM }) }}
    >
      <DescriptionCards description={description} />
    </PositionSheet>
  );
}
