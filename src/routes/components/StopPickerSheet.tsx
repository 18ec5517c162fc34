import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useMemo, useState } from "react";

import { getChartCenter } from "@/chart/camera";
import { useChartGestures } from "@/chart/gestures";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import type { Position } from "@/geo/position";
import { sortRecords } from "@/lists/sortRecords";
import { useRecords } from "@/records/hooks";
import { truncateText } from "@/records/names";
import { waypointStore } from "@/records/stores";
import type { RoutePoint } from "@/records/types";
import { requestBoatStop, setStop, type StopSlot, usePlan } from "@/routes/plan";
import { toPressedPoint } from "@/routes/pressedPoint";
import { createEndPin, createRouteLine } from "@/routes/shapes";
import { SearchField } from "@/search/components/SearchField";
import { SearchResultRow, SearchResults } from "@/search/components/SearchResults";
import type { SearchResult } from "@/search/useSearch";
import { RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { closeSheet } from "@/ui/sheets";

const NEARBY_WAYPOINT_COUNT = 20;

export function StopPickerSheet({ slot, routePoints }: { slot: StopSlot; routePoints: readonly Position[] }) {
  const { start, destination } = usePlan();
  const [query, setQuery] = useState("");
  const [origin] = useState(getChartCenter);
  const waypoints = useRecords(waypointStore);
  const nearbyWaypoints = useMemo(
    () => sortRecords(waypoints, "distance", origin, (waypoint) => waypoint).slice(0, NEARBY_WAYPOINT_COUNT),
    [waypoints, origin],
  );

  function selectStop(stop: RoutePoint | null) {
    if (!stop) return;
    setStop(slot, stop);
    closeSheet();
  }
  const selectResult = (result: SearchResult) =>
    selectStop({
      lat: result.lat,
      lon: result.lon,
      name: truncateText(result.name),
      waypointId: "kind" in result ? undefined : result.id,
    });
  useChartOverlay(
    "route-preview",
    [...createRouteLine(routePoints), ...createEndPin("start", start), ...createEndPin("destination", destination)],
    { zIndex: Z_INDEX.route },
  );
  useChartGestures((press) => selectStop(toPressedPoint(press)));

  return (
    <Sheet
      title={typeof slot === "number" ? "Via point" : slot === "start" ? "Start" : "Destination"}
      subtitle="Tap the chart, or pick a spot"
      size="half"
      header={<SearchField query={query} onChange={setQuery} />}
    >
      <SearchResults query={query} onSelectResult={selectResult} onSelectPosition={selectStop} />
      {query.trim() === "" && (
        <RowGroup>
          <Row icon={LocateFixed} title="My position" onPress={() => void requestBoatStop().then(selectStop)} />
          {nearbyWaypoints.map((waypoint) => (
            <SearchResultRow key={waypoint.id} result={waypoint} origin={null} onPress={() => selectResult(waypoint)} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
