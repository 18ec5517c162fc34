import type { ChartInspection } from "@/chart/messages";
import { Sheet } from "@/ui/Sheet";

export function ChartObjectSheet(_props: { inspection: ChartInspection }) {
  return <Sheet title="Chart" />;
}
