import Navigation from "lucide-react-native/icons/navigation";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";

import { fitPositions, useSheetFraming } from "@/chart/camera";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { shareRecords } from "@/gpx/shareRecords";
import { DeletedSheet } from "@/records/components/DeletedSheet";
import { deleteWithUndo } from "@/records/deleteWithUndo";
import { useOpenedRecord } from "@/records/hooks";
import { routeStore } from "@/records/stores";
import type { Route } from "@/records/types";
import { useRouteCheck } from "@/routes/api";
import { CheckStatus } from "@/routes/components/CheckStatus";
import { DepartureRow } from "@/routes/components/DepartureRow";
import { LegList } from "@/routes/components/LegList";
import { RouteEditorSheet } from "@/routes/components/RouteEditorSheet";
import { RouteSummary } from "@/routes/components/RouteSummary";
import { formatDeparture, resolveDepartureMs } from "@/routes/departure";
import { startNavigation } from "@/routes/navigation";
import { createEndPin, createRouteLine, createUnsafeMarks } from "@/routes/shapes";
import { SpeedRow } from "@/settings/components/BoatSettings";
import { ActionTiles } from "@/ui/ActionTiles";
import { Card, RowGroup } from "@/ui/Card";
import { Sheet } from "@/ui/Sheet";
import { closeAllSheets, openSheet, pushSheet } from "@/ui/sheets";
import { Text } from "@/ui/Text";
import { useNow } from "@/ui/time";
import { showSaveError } from "@/ui/toast";
import { RouteWeather } from "@/weather/components/RouteWeather";

export function openRouteDetail(routeId: string): void {
  openSheet(<RouteDetailSheet routeId={routeId} />);
}

export function RouteDetailSheet({ routeId }: { routeId: string }) {
  const route = useOpenedRecord(routeStore, routeId);
  return route ? <RouteDetail route={route} /> : <DeletedSheet title="Route" />;
}

function RouteDetail({ route }: { route: Route }) {
  const { id, points, cruiseSpeedKn } = route;
  const nowMs = useNow();
  const savedDepartureMs = route.departureAt ? Date.parse(route.departureAt) : null;
  const departureMs = resolveDepartureMs(savedDepartureMs, nowMs);
  const check = useRouteCheck(points);
  const report = check.status === "success" ? check.data : undefined;
  const shapes = [
    ...createRouteLine(points),
    ...createUnsafeMarks(report?.unsafeStretches ?? []),
    ...createEndPin("start", points[0]),
    ...createEndPin("destination", points.at(-1)),
  ];
  useChartOverlay("opened-route", shapes, { zIndex: Z_INDEX.tool });
  useSheetFraming(id, () => fitPositions(points));

  const updateRoute = (changes: Partial<Route>) => void routeStore.update(id, changes).catch(showSaveError);
  const deleteRoute = () => {
    closeAllSheets();
    void deleteWithUndo(routeStore, [route]);
  };
  return (
    <Sheet
      title={route.name}
      subtitle={`${route.autoRouted ? "Autoroute" : "Your own route"} · leave ${formatDeparture(departureMs, nowMs)}`}
      size="half"
    >
      <ActionTiles
        actions={[
          { label: "Go", icon: Navigation, onPress: () => startNavigation(route) },
          {
            label: "Edit",
            icon: Pencil,
            onPress: () => pushSheet(<RouteEditorSheet initialFields={route} routeId={id} onSaved={openRouteDetail} />),
          },
          { label: "Share", icon: Share, onPress: () => shareRecords({ routeIds: [id] }) },
          { label: "Delete", icon: Trash, onPress: deleteRoute },
        ]}
      />
      <CheckStatus check={check} />
      <RouteSummary lengthM={route.lengthM} speedKn={cruiseSpeedKn} departureMs={departureMs} report={report} />
      <RouteWeather points={points} speedKn={cruiseSpeedKn} departureMs={departureMs} />
      <RowGroup>
        <DepartureRow
          points={points}
          speedKn={cruiseSpeedKn}
          initialDepartureMs={savedDepartureMs}
          onChange={(timeMs) =>
            updateRoute({ departureAt: timeMs === null ? undefined : new Date(timeMs).toISOString() })
          }
        />
        <SpeedRow speedKn={cruiseSpeedKn} onChange={(speedKn) => updateRoute({ cruiseSpeedKn: speedKn })} />
      </RowGroup>
      {!!route.notes && (
        <Card>
          <Text selectable>{route.notes}</Text>
        </Card>
      )}
      <LegList points={points} />
    </Sheet>
  );
}
