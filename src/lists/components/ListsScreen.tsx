import { useEffect } from "react";
import { useSnapshot } from "valtio";

import { listState, setSelection, showListKind } from "@/lists/state";
import { useRecords } from "@/records/hooks";
import { routeStore, trackStore, waypointStore } from "@/records/stores";
import { RouteList } from "@/routes/components/RouteList";
import { TrackList } from "@/tracks/components/TrackList";
import { Button } from "@/ui/Button";
import { SegmentedControl } from "@/ui/Choice";
import { Screen } from "@/ui/Screen";
import { WaypointList } from "@/waypoints/components/WaypointList";

const TABS = [
  { value: "waypoint", label: "Waypoints" },
  { value: "route", label: "Routes" },
  { value: "track", label: "Tracks" },
] as const;

const LISTS = { waypoint: WaypointList, route: RouteList, track: TrackList };

export function ListsScreen() {
  const { kind, selectedIds } = useSnapshot(listState);
  const counts = {
    waypoint: useRecords(waypointStore).length,
    route: useRecords(routeStore).length,
    track: useRecords(trackStore).length,
  };
  const List = LISTS[kind];
  useEffect(() => () => setSelection(null), []);

  const selectButton = (
    <Button
      variant="plain"
      label={selectedIds ? "Done" : "Select"}
      onPress={() => setSelection(selectedIds ? null : [])}
    />
  );
  return (
    <Screen title="Saved" backLabel="Chart" isScrollable={false} headerAction={counts[kind] > 0 && selectButton}>
      <SegmentedControl label="Kind" options={TABS} value={kind} onChange={showListKind} />
      <List />
    </Screen>
  );
}
