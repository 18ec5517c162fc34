import { revealPosition, useSettledViewport, useSheetFraming } from "@/chart/camera";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { formatBearing, formatDuration, type Quantity, toText } from "@/geo/units";
import { getCourseDeg } from "@/location/fix";
import { useFormatters } from "@/settings/formatters";
import { ApproachCard } from "@/traffic/components/ApproachCard";
import { useTraffic } from "@/traffic/state";
import { formatMmsi, getTypeName, MAX_AGE_MS, STALE_AGE_MS, type Vessel } from "@/traffic/vessel";
import { Card, RowGroup } from "@/ui/Card";
import { Badge, Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { Stat, StatRow } from "@/ui/Stat";
import { MINUTE_MS, useNow } from "@/ui/time";

const SELECTION_RADIUS_PT = 20;

function formatAge(ageMs: number): Quantity {
  const { value, unit } =
    ageMs < MINUTE_MS
      ? { value: String(Math.max(0, Math.floor(ageMs / 1000))), unit: "s" }
      : formatDuration(ageMs / 1000);
  return { value, unit: `${unit} ago` };
}

export function VesselSheet({ mmsi }: { mmsi: number }) {
  const nowMs = useNow(1000);
  const vessel = useTraffic().vessels.find((candidate) => candidate.mmsi === mmsi);
  if (vessel && nowMs - vessel.timeMs <= MAX_AGE_MS) return <VesselDetail vessel={vessel} nowMs={nowMs} />;
  return (
    <Sheet title={`MMSI ${formatMmsi(mmsi)}`}>
      <Notice title="No longer tracked" detail="This vessel has left the chart’s view or stopped reporting." />
    </Sheet>
  );
}

function VesselDetail({ vessel, nowMs }: { vessel: Vessel; nowMs: number }) {
  const { isSample } = useTraffic();
  const { formatSpeed, formatLength } = useFormatters();
  const { mmsi, lat, lon, name, speedKn, lengthM, callSign, destination, source } = vessel;
  useSheetFraming(mmsi, () => revealPosition(vessel));
  const radiusM = SELECTION_RADIUS_PT * (useSettledViewport()?.metersPerPoint ?? 0);
  useChartOverlay("selection", [{ id: "ring", kind: "circle", center: { lat, lon }, radiusM, color: "accent" }], {
    zIndex: Z_INDEX.selection,
  });

  const ageMs = nowMs - vessel.timeMs;
  const courseDeg = getCourseDeg(vessel);
  const subtitle = [getTypeName(vessel), lengthM && toText(formatLength(lengthM, 0))].filter(Boolean).join(" · ");
  return (
    <Sheet title={name ?? `MMSI ${formatMmsi(mmsi)}`} subtitle={subtitle} size="half">
      {isSample && source === "server" && <Badge label="Sample data" />}
      <ApproachCard vessel={vessel} nowMs={nowMs} />
      <Card>
        <StatRow>
          <Stat label="Speed" quantity={speedKn === null ? null : formatSpeed(speedKn)} />
          <Stat label="Course" quantity={courseDeg === null ? null : formatBearing(courseDeg)} />
          <Stat label="Reported" quantity={formatAge(ageMs)} color={ageMs > STALE_AGE_MS ? "warning" : "text"} />
        </StatRow>
      </Card>
      <RowGroup footnote="Many boats send no AIS, and reports can be late. Keep a good lookout.">
        <Row title="MMSI" value={formatMmsi(mmsi)} />
        {callSign && <Row title="Call sign" value={callSign} />}
        {destination && <Row title="Bound for" value={destination} />}
        <Row title="Received by" value={source === "boat" ? "Your boat’s AIS" : "Traffic feed"} />
      </RowGroup>
    </Sheet>
  );
}
