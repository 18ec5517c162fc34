import { proxy, useSnapshot } from "valtio";

import type { Schemas } from "@/api/client";
import type { Position } from "@/geo/position";
import { requestPosition } from "@/location/position";
import { truncateText } from "@/records/names";
import type { RoutePoint } from "@/records/types";

export const MAX_VIA_COUNT = 20;

/** The start, the destination, or an index into `via`. The index after the last one adds a via point. */
export type StopSlot = "start" | "destination" | number;

type Plan = {
  start: RoutePoint | null;
  via: RoutePoint[];
  destination: RoutePoint | null;
  departureMs: number | null;
  isLocating: boolean;
};

/** The Route Planner's inputs. A null departure means now. */
const planState = proxy<Plan>({ start: null, via: [], destination: null, departureMs: null, isLocating: false });

export function usePlan() {
  return useSnapshot(planState);
}

export async function requestBoatStop(): Promise<RoutePoint | null> {
  const fix = await requestPosition();
  return fix && { lat: fix.lat, lon: fix.lon, name: "My position" };
}

/** Starts a plan from the boat's position, unless the user picks another start first. */
export async function startPlan(destination: RoutePoint | null): Promise<void> {
  Object.assign(planState, { start: null, via: [], destination, departureMs: null, isLocating: true });
  const boatStop = await requestBoatStop();
  planState.start ??= boatStop;
  planState.isLocating = false;
}

export function setStop(slot: StopSlot, stop: RoutePoint): void {
  if (typeof slot === "number") planState.via[slot] = stop;
  else planState[slot] = stop;
}

export function removeVia(index: number): void {
  planState.via.splice(index, 1);
}

export function swapEnds(): void {
  Object.assign(planState, {
    start: planState.destination,
    destination: planState.start,
    via: [...planState.via].reverse(),
  });
}

export function setDeparture(departureMs: number | null): void {
  planState.departureMs = departureMs;
}

export function getStopName(stop: RoutePoint): string {
  return stop.name ?? "Point on the chart";
}

/** Names the ends of a computed route. An end that the router moved into safe water is no longer its waypoint. */
export function toRoutePoints(
  { points, uncheckedStretches }: Schemas["Autoroute"],
  start: RoutePoint,
  destination: RoutePoint,
): RoutePoint[] {
  const describeEnd = (
    position: Position,
    slot: "start" | "destination",
    { name, waypointId }: RoutePoint,
  ): RoutePoint => {
    const isMoved = uncheckedStretches.some(({ stop }) => stop === slot);
    return isMoved ? { ...position, name: name && truncateText(`Near ${name}`) } : { ...position, name, waypointId };
  };
  return points.map((position, index) => {
    if (index === 0)
      return describeEnd(position, "start", start.waypointId ? start : { lat: start.lat, lon: start.lon });
    return index === points.length - 1 ? describeEnd(position, "destination", destination) : position;
  });
}
