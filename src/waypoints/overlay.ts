import type { OverlayShape } from "@/chart/messages";
import { patchOverlay, removeOverlay, Z_INDEX } from "@/chart/overlays";
import type { RecordChange } from "@/records/recordStore";
import { waypointStore } from "@/records/stores";
import type { Waypoint } from "@/records/types";

export const WAYPOINT_OVERLAY_ID = "waypoints";

const OPTIONS = { zIndex: Z_INDEX.waypoints, isClustered: true, isTappable: true };

type PinFields = Pick<Waypoint, "id" | "lat" | "lon" | "icon" | "colour"> & { name?: string };

export function toWaypointPin({ id, lat, lon, icon, colour, name }: PinFields): Extract<OverlayShape, { kind: "pin" }> {
  return { id, kind: "pin", position: { lat, lon }, icon, color: colour as `#${string}`, label: name };
}

function applyChange({ upserts, purgedIds }: RecordChange<Waypoint>): void {
  const pins = upserts.filter((waypoint) => !waypoint.deleted).map(toWaypointPin);
  const deletedIds = upserts.filter((waypoint) => waypoint.deleted).map((waypoint) => waypoint.id);
  patchOverlay(WAYPOINT_OVERLAY_ID, OPTIONS, pins, [...deletedIds, ...purgedIds]);
}

/** Draws every waypoint, then forwards each change. Returns a function that removes the overlay. */
export function showWaypointOverlay(): () => void {
  applyChange({ upserts: waypointStore.getVisible(), purgedIds: [] });
  const unsubscribe = waypointStore.subscribe(applyChange);
  return () => {
    unsubscribe();
    removeOverlay(WAYPOINT_OVERLAY_ID);
  };
}
