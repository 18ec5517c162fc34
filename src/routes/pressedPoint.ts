import type { ChartPress } from "@/chart/gestures";
import { waypointStore } from "@/records/stores";
import type { RoutePoint } from "@/records/types";
import { WAYPOINT_OVERLAY_ID } from "@/waypoints/overlay";

/** A press on a waypoint gives a route point that refers to it. */
export function toPressedPoint({ position: { lat, lon }, shape }: ChartPress): RoutePoint {
  const waypoint = shape?.overlayId === WAYPOINT_OVERLAY_ID ? waypointStore.get(shape.shapeId) : undefined;
  return waypoint ? { lat, lon, name: waypoint.name, waypointId: waypoint.id } : { lat, lon };
}
