import { router } from "expo-router";
import RouteGlyph from "lucide-react-native/icons/route";

import { toText } from "@/geo/units";
import { RecordList } from "@/lists/components/RecordList";
import { routeStore } from "@/records/stores";
import { RouteDetailSheet } from "@/routes/components/RouteDetailSheet";
import { openRoutePlanner } from "@/routes/openRoutePlanner";
import { useFormatters } from "@/settings/formatters";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconDisc } from "@/ui/IconDisc";
import { PALETTES } from "@/ui/palette";
import { openSheetOnChart } from "@/ui/sheets";

function planRoute(): void {
  router.dismissTo("/");
  openRoutePlanner();
}

export function RouteList() {
  const { formatDistance } = useFormatters();
  return (
    <RecordList
      kind="route"
      store={routeStore}
      getPosition={(route) => route.points[0]}
      describeRecord={({ points, lengthM }) => ({
        leading: <IconDisc glyph={RouteGlyph} hexColor={PALETTES.day.route} />,
        detail: points.length === 2 ? "1 leg" : `${points.length - 1} legs`,
        value: toText(formatDistance(lengthM)),
      })}
      onOpen={({ id }) => openSheetOnChart(<RouteDetailSheet routeId={id} />)}
      emptyState={
        <EmptyState
          icon={RouteGlyph}
          title="No routes yet"
          detail="Tap a spot and choose Route here, or draw your own."
          action={{ label: "Plan a route", onPress: planRoute }}
        />
      }
      footer={<Button variant="secondary" label="Plan a route" onPress={planRoute} />}
    />
  );
}
