import type { Position } from "@/geo/position";
import type { RecordFields, Waypoint } from "@/records/types";
import { Sheet } from "@/ui/Sheet";

export function WaypointEditSheet(_props: { initialFields: Position & Partial<RecordFields<Waypoint>> }) {
  return <Sheet title="Waypoint" />;
}
