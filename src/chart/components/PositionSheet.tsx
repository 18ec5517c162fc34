import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Route from "lucide-react-native/icons/route";
import Ruler from "lucide-react-native/icons/ruler";
import type { ReactNode } from "react";

import { revealPosition, showPosition, useSheetFraming } from "@/chart/camera";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { getBearingDeg, getDistanceM } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { formatBearing, type Quantity } from "@/geo/units";
import { requestPosition, usePosition } from "@/location/position";
import { MeasureSheet } from "@/measure/components/MeasureSheet";
import { getServices } from "@/platform/services";
import { truncateText } from "@/records/names";
import { openRoutePlanner } from "@/routes/openRoutePlanner";
import { useFormatters } from "@/settings/formatters";
import { ActionTiles, type TileAction } from "@/ui/ActionTiles";
import { Card, RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { openSheet, pushSheet } from "@/ui/sheets";
import { Stat, StatRow } from "@/ui/Stat";
import { showError, showToast } from "@/ui/toast";
import type { NewWaypointFields } from "@/waypoints/actions";
import { WaypointEditSheet } from "@/waypoints/components/WaypointEditSheet";
import { WeatherSheet } from "@/weather/components/WeatherSheet";

type Props = {
  title: string;
  position: Position;
  depth?: Quantity | null;
  depthLabel?: string;
  /** Centres the chart on `position`, as for a search result; otherwise the chart pans only to uncover it. */
  isCentered?: boolean;
  /** What "Save" fills in. The name defaults to `title`. */
  waypointFields?: Partial<NewWaypointFields>;
  /** For a saved waypoint: its id and the actions that replace "Save". It draws its own marker. */
  waypoint?: { id: string; actions: readonly TileAction[] };
  children?: ReactNode;
};

/** The detail sheet of anything with a position: its actions, distance and bearing, then `children`. */
export function PositionSheet({
  title,
  position: { lat, lon },
  depth,
  depthLabel = "Depth",
  isCentered,
  waypointFields,
  waypoint,
  children,
}: Props) {
  const position = { lat, lon };
  const { system } = getServices();
  const { formatDistance, formatPosition } = useFormatters();
  const boat = usePosition();
  const name = truncateText(title);
  useChartOverlay("selection", waypoint ? [] : [{ id: "ring", kind: "ring", position, color: "accent" }], {
    zIndex: Z_INDEX.selection,
  });
  useSheetFraming(`${lat},${lon}`, () => (isCentered ? showPosition(position) : revealPosition(position)));

  const copyCoordinates = () =>
    system.copyText(formatPosition(position)).then(
      () => showToast("Coordinates copied"),
      (error: unknown) => showError("Couldn’t copy the coordinates.", error),
    );
  const openOutside = () =>
    system
      .openInNavigationApp(position, title)
      .catch((error: unknown) => showError("No navigation app could be opened.", error));
  const saveAction = {
    label: "Save",
    icon: BookmarkPlus,
    onPress: () => pushSheet(<WaypointEditSheet initialFields={{ name, ...waypointFields, ...position }} />),
  };

  return (
    <Sheet title={title} subtitle={formatPosition(position)} size="half">
      <ActionTiles
        actions={[
          {
            label: "Route here",
            icon: Route,
            onPress: () => openRoutePlanner({ ...position, name, waypointId: waypoint?.id }),
          },
          ...(waypoint?.actions ?? [saveAction]),
          { label: "Copy", icon: Copy, onPress: copyCoordinates },
        ]}
      />
      {(boat || depth) && (
        <Card>
          <StatRow>
            {boat && <Stat label="Distance" quantity={formatDistance(getDistanceM(boat, position))} />}
            {boat && <Stat label="Bearing" quantity={formatBearing(getBearingDeg(boat, position))} />}
            {depth && <Stat label={depthLabel} quantity={depth} />}
          </StatRow>
        </Card>
      )}
      {children}
      <RowGroup>
        {!boat && <Row icon={LocateFixed} title="Show distance and bearing" onPress={requestPosition} />}
        <Row
          hasChevron
          icon={CloudSun}
          title="Weather and tide here"
          onPress={() => pushSheet(<WeatherSheet position={position} title={title} />)}
        />
        <Row
          hasChevron
          icon={Ruler}
          title="Measure from here"
          onPress={() => openSheet(<MeasureSheet start={position} />)}
        />
        <Row icon={ExternalLink} title="Open in another app" onPress={openOutside} />
      </RowGroup>
    </Sheet>
  );
}
