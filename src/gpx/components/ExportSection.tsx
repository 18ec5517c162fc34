import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import Share from "lucide-react-native/icons/share";
import { countItems, describeCollection } from "@/gpx/collection";
import { ProgressCard } from "@/gpx/components/ProgressCard";
import { useExport } from "@/gpx/components/useExport";
import { useRecords } from "@/records/hooks";
import { routeStore, trackStore, waypointStore } from "@/records/stores";
import { RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";

export function ExportSection() {
  const records = {
    waypoints: useRecords(waypointStore),
    routes: useRecords(routeStore),
    tracks: useRecords(trackStore).filter(({ state }) => state === "saved"),
  };
  const { progress, startExport, cancelExport } = useExport();
  if (progress !== null) return <ProgressCard label="Exporting…" fraction={progress} onCancel={cancelExport} />;
  if (countItems(records) === 0) {
    return (
      <RowGroup title="Export">
        <Row icon={Share} title="Nothing saved yet" subtitle="Long-press the chart to save your first spot." />
      </RowGroup>
    );
  }
  return (
    <RowGroup title="Export" footnote="Keep a backup, send spots to a friend, or copy them to a plotter’s memory card.">
      <Row
        icon={Share}
        title="Export everything"
        subtitle={describeCollection(records)}
        onPress={() => startExport(records)}
      />
      <Row
        icon={ListChecks}
        title="Choose what to export"
        subtitle="Pick waypoints, routes and tracks"
        hasChevron
        onPress={() => router.push("/export")}
      />
    </RowGroup>
  );
}
