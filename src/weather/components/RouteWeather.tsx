import type { Position } from "@/geo/position";

/** A Card with the weather along a route. routeId is null for an unsaved route. */
export function RouteWeather(_props: {
  routeId: string | null;
  points: readonly Position[];
  speedKn: number;
  departureMs: number;
}) {
  return null;
}
