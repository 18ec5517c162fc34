import type { Position } from "@/geo/position";
import { getServices } from "@/platform/services";
import { createNumberedName, truncateText } from "@/records/names";
import { waypointStore } from "@/records/stores";
import { DEFAULT_WAYPOINT_COLOUR, DEFAULT_WAYPOINT_ICON, type RecordFields, type Waypoint } from "@/records/types";
import { showSaveError, showToast } from "@/ui/toast";

export type NewWaypointFields = Position & Partial<RecordFields<Waypoint>>;

/** Stores a waypoint in one step and confirms it. A failed write is shown, and the result is then null. */
export async function saveWaypoint({
  name,
  lat,
  lon,
  icon,
  colour,
  notes,
  depthM,
}: NewWaypointFields): Promise<Waypoint | null> {
  try {
    const waypoint = await waypointStore.create({
      name: truncateText(name ?? createNumberedName("Mark", waypointStore.getVisible())),
      lat,
      lon,
      icon: icon ?? DEFAULT_WAYPOINT_ICON,
      colour: colour ?? DEFAULT_WAYPOINT_COLOUR,
      notes,
      depthM,
    });
    getServices().system.playHaptic("success");
    showToast(`Saved “${waypoint.name}”`);
    return waypoint;
  } catch (error) {
    showSaveError(error);
    return null;
  }
}

/** Moves a waypoint and offers Undo. */
export async function moveWaypoint({ id, name, lat, lon }: Waypoint, position: Position): Promise<void> {
  try {
    await waypointStore.update(id, { lat: position.lat, lon: position.lon });
    showToast(`Moved “${name}”`, {
      label: "Undo",
      onPress: () => void waypointStore.update(id, { lat, lon }).catch(showSaveError),
    });
  } catch (error) {
    showSaveError(error);
  }
}
