import type { Waypoint } from "@/records/types";
import { createIndexEntry, type IndexEntry } from "@/search/rankMatches";

const indexes = new WeakMap<readonly Waypoint[], IndexEntry<Waypoint>[]>();

/** Indexes names and notes. The result is reused until the store returns a new array. */
export function getWaypointIndex(waypoints: readonly Waypoint[]): readonly IndexEntry<Waypoint>[] {
  const index = indexes.get(waypoints) ?? waypoints.map((waypoint) => createIndexEntry(waypoint, waypoint.notes));
  indexes.set(waypoints, index);
  return index;
}
