import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";

import { PositionSheet } from "@/chart/components/PositionSheet";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { shareRecords } from "@/gpx/shareRecords";
import { DeletedSheet } from "@/records/components/DeletedSheet";
import { useOpenedRecord } from "@/records/hooks";
import { waypointStore } from "@/records/stores";
import { useFormatters } from "@/settings/formatters";
import { Card } from "@/ui/Card";
import { pushSheet } from "@/ui/sheets";
import { Text } from "@/ui/Text";
import { moveWaypoint } from "@/waypoints/actions";
import { WaypointEditSheet } from "@/waypoints/components/WaypointEditSheet";
import { toWaypointPin } from "@/waypoints/overlay";

export function WaypointDetailSheet({ waypointId, isCentered }: { waypointId: string; isCentered?: boolean }) {
  const waypoint = useOpenedRecord(waypointStore, waypointId);
  const { formatDepth } = useFormatters();
  useChartOverlay(
    "selected-waypoint",
    waypoint ? [{ ...toWaypointPin(waypoint), label: undefined, size: "large", isDraggable: true }] : [],
    {
      zIndex: Z_INDEX.selection,
      onDrag: (_, position, phase) => waypoint && phase === "end" && void moveWaypoint(waypoint, position),
    },
  );
  if (!waypoint) return <DeletedSheet title="Waypoint" />;

  const actions = [
    {
      label: "Edit",
      icon: Pencil,
      onPress: () => pushSheet(<WaypointEditSheet initialFields={waypoint} waypointId={waypointId} />),
    },
    { label: "Share", icon: Share, onPress: () => shareRecords({ waypointIds: [waypointId] }) },
  ];
  return (
    <PositionSheet
      title={waypoint.name}
      position={waypoint}
      depth={waypoint.depthM === undefined ? null : formatDepth(waypoint.depthM)}
      isCentered={isCentered}
      waypoint={{ id: waypointId, actions }}
    >
      {!!waypoint.notes && (
        <Card>
          <Text selectable>{waypoint.notes}</Text>
        </Card>
      )}
    </PositionSheet>
  );
}
