import Navigation from "lucide-react-native/icons/navigation";
import PencilLine from "lucide-react-native/icons/pencil-line";

import { truncateText } from "@/records/names";
import { useAutoroute } from "@/routes/api";
import { DepartureRow } from "@/routes/components/DepartureRow";
import { openRouteDetail } from "@/routes/components/RouteDetailSheet";
import { RouteEditorSheet } from "@/routes/components/RouteEditorSheet";
import { RouteSummary, RouteWarnings, WarningCountBadge } from "@/routes/components/RouteSummary";
import { SaveRouteSheet } from "@/routes/components/SaveRouteSheet";
import { StopList } from "@/routes/components/StopList";
import { formatDeparture, resolveDepartureMs } from "@/routes/departure";
import { describeAutorouteFailure } from "@/routes/messages";
import { startNavigation } from "@/routes/navigation";
import { getStopName, setDeparture, toRoutePoints, usePlan } from "@/routes/plan";
import { usePlanOverlay } from "@/routes/usePlanOverlay";
import { BoatSettings } from "@/settings/components/BoatSettings";
import { useSettings } from "@/settings/state";
import { Button, ButtonRow } from "@/ui/Button";
import { Card, RowGroup } from "@/ui/Card";
import { LoadingState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { pushSheet } from "@/ui/sheets";
import { useNow } from "@/ui/time";
import { RouteWeather } from "@/weather/components/RouteWeather";

export function RoutePlannerSheet() {
  const plan = usePlan();
  const { start, via, destination } = plan;
  const { cruiseSpeedKn } = useSettings();
  const nowMs = useNow();
  const departureMs = resolveDepartureMs(plan.departureMs, nowMs);
  const request = useAutoroute(start && destination && [start, ...via, destination]);
  const route = request.status === "success" ? request.data : undefined;
  const failure = request.status === "failure" ? describeAutorouteFailure(request.failure) : undefined;
  usePlanOverlay(route);

  const title = destination?.name ? `To ${destination.name}` : "Plan a route";
  const fields = {
    name: truncateText(destination?.name ? title : "New route"),
    points: route && start && destination ? toRoutePoints(route, start, destination) : [],
    lengthM: route?.lengthM ?? 0,
    autoRouted: true,
    cruiseSpeedKn,
    departureAt: departureMs > nowMs ? new Date(departureMs).toISOString() : undefined,
  };

  return (
    <Sheet
      title={title}
      subtitle={
        start && destination
          ? `From ${getStopName(start)} · leave ${formatDeparture(departureMs, nowMs)}`
          : `Tap the chart to set the ${destination ? "start" : "destination"}`
      }
      size="half"
      header={route && <WarningCountBadge report={route} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Save"
            isDisabled={!route}
            onPress={() => pushSheet(<SaveRouteSheet fields={fields} />)}
          />
          <Button label="Go" icon={Navigation} isDisabled={!route} onPress={() => startNavigation(fields)} />
        </ButtonRow>
      }
    >
      {request.status === "loading" && (
        <Card>
          <LoadingState label="Finding safe water…" />
        </Card>
      )}
      {failure && (
        <Notice {...failure} action={failure.canRetry ? { label: "Try again", onPress: request.retry } : undefined} />
      )}
      {route && (
        <>
          {/* First, so that Go is never on screen without the warnings. */}
          <RouteWarnings report={route} />
          <RouteSummary lengthM={route.lengthM} speedKn={cruiseSpeedKn} departureMs={departureMs} report={route} />
          <RouteWeather points={route.points} speedKn={cruiseSpeedKn} departureMs={departureMs} />
        </>
      )}
      <StopList routePoints={fields.points} />
      <RowGroup>
        <DepartureRow
          points={fields.points}
          speedKn={cruiseSpeedKn}
          initialDepartureMs={plan.departureMs}
          onChange={setDeparture}
        />
        <Row
          hasChevron
          icon={PencilLine}
          title={route ? "Edit by hand" : "Draw by hand"}
          onPress={() => pushSheet(<RouteEditorSheet initialFields={fields} onSaved={openRouteDetail} />)}
        />
      </RowGroup>
      <BoatSettings />
    </Sheet>
  );
}
