import type { Schemas } from "@/api/client";
import { getTravelTimeS } from "@/geo/distance";
import { formatDuration, toText } from "@/geo/units";
import { DepthProfile } from "@/routes/components/DepthProfile";
import { describeWarnings } from "@/routes/messages";
import { useFormatters } from "@/settings/formatters";
import { Card } from "@/ui/Card";
import { Badge, Notice } from "@/ui/Notice";
import { Stat, StatRow } from "@/ui/Stat";
import { formatTime } from "@/ui/time";

type Report = Schemas["Autoroute"] | Schemas["RouteCheck"];
type Props = { lengthM: number; speedKn: number; departureMs: number; report?: Report };

export function RouteSummary({ lengthM, speedKn, departureMs, report }: Props) {
  const { formatDistance, formatSpeed } = useFormatters();
  const durationS = getTravelTimeS(lengthM, speedKn);
  return (
    <Card>
      <StatRow>
        <Stat label="Length" quantity={formatDistance(lengthM)} />
        <Stat label={`At ${toText(formatSpeed(speedKn, 0))}`} quantity={formatDuration(durationS)} />
        <Stat label="Arrive" quantity={{ value: formatTime(departureMs + durationS * 1000), unit: "" }} />
      </StatRow>
      {report && <DepthProfile samples={report.depthProfile} shallowestM={report.shallowestM} />}
    </Card>
  );
}

export function RouteWarnings({ report }: { report: Report }) {
  return describeWarnings(report, useFormatters()).map((warning, index) => <Notice key={index} {...warning} />);
}

/** For a sheet's header, where it stays visible when the later warnings are scrolled out of view. */
export function WarningCountBadge({ report }: { report: Report }) {
  const count = describeWarnings(report, useFormatters()).length;
  return count > 1 && <Badge label={`${count} warnings`} />;
}
