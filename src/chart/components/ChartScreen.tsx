import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { AnchorLayer } from "@/anchor/components/AnchorLayer";
import { ChartControls } from "@/chart/components/ChartControls";
import { ChartView } from "@/chart/components/ChartView";
import { ChartObjectSheet } from "@/chartObjects/components/ChartObjectSheet";
import type { Position } from "@/geo/position";
import { PositionLayer } from "@/location/components/PositionLayer";
import { getServices } from "@/platform/services";
import { ActiveRouteLayer } from "@/routes/components/ActiveRouteLayer";
import { TrackLayer } from "@/tracks/components/TrackLayer";
import { openSheet, useTopSheet } from "@/ui/sheets";
import { WaypointEditSheet } from "@/waypoints/components/WaypointEditSheet";
import { WaypointLayer } from "@/waypoints/components/WaypointLayer";

function dropWaypoint(position: Position): void {
  getServices().system.playHaptic("longPress");
  openSheet(<WaypointEditSheet initialFields={position} />);
}

function TopSheet() {
  const sheet = useTopSheet();
  return sheet && <Fragment key={sheet.key}>{sheet.element}</Fragment>;
}

export function ChartScreen() {
  return (
    <View style={styles.screen}>
      <ChartView
        onTap={(inspection) => openSheet(<ChartObjectSheet inspection={inspection} />)}
        onLongPress={dropWaypoint}
      />
      <TrackLayer />
      <AnchorLayer />
      <ActiveRouteLayer />
      <WaypointLayer />
      <PositionLayer />
      <ChartControls />
      <TopSheet />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: "hidden" } });
