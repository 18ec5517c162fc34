import type { Position } from "@/geo/position";

/** The When to leave strip, shown in its own sheet. routeId is null for an unsaved route. */
export function DepartureStrip(_props: {
  routeId: string | null;
  points: readonly Position[];
  speedKn: number;
  departureMs: number;
  onSelectDeparture(departureMs: number): void;
}) {
  return null;
}
