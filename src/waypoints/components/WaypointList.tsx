import MapPin from "lucide-react-native/icons/map-pin";

import { getDistanceM } from "@/geo/distance";
import { toText } from "@/geo/units";
import { RecordList } from "@/lists/components/RecordList";
import { usePosition } from "@/location/position";
import { waypointStore } from "@/records/stores";
import { useFormatters } from "@/settings/formatters";
import { EmptyState } from "@/ui/EmptyState";
import { IconDisc } from "@/ui/IconDisc";
import { goBack } from "@/ui/Screen";
import { openSheetOnChart } from "@/ui/sheets";
import { getWaypointGlyph } from "@/waypoints/appearance";
import { WaypointDetailSheet } from "@/waypoints/components/WaypointDetailSheet";

export function WaypointList() {
  const { formatDepth, formatDistance } = useFormatters();
  const boat = usePosition();
  return (
    <RecordList
      kind="waypoint"
      store={waypointStore}
      getPosition={(waypoint) => waypoint}
      describeRecord={(waypoint) => ({
        leading: <IconDisc glyph={getWaypointGlyph(waypoint.icon)} hexColor={waypoint.colour} />,
        detail: waypoint.depthM === undefined ? undefined : toText(formatDepth(waypoint.depthM)),
        value: boat ? toText(formatDistance(getDistanceM(boat, waypoint))) : undefined,
      })}
      onOpen={({ id }) => openSheetOnChart(<WaypointDetailSheet waypointId={id} isCentered />)}
      emptyState={
        <EmptyState
          icon={MapPin}
          title="No waypoints yet – long-press the chart to add one"
          action={{ label: "Go to the chart", onPress: goBack }}
        />
      }
    />
  );
}
