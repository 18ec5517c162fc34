import { getServices } from "@/platform/services";
import { RecordStore } from "@/records/recordStore";
import type { Route, TrackSummary, Waypoint } from "@/records/types";
import { showError } from "@/ui/toast";

export const waypointStore = new RecordStore<Waypoint>("waypoint:", getServices);
export const routeStore = new RecordStore<Route>("route:", getServices);
export const trackStore = new RecordStore<TrackSummary>("track:", getServices);

export async function loadRecords(): Promise<void> {
  const unreadableCounts = await Promise.all([waypointStore.load(), routeStore.load(), trackStore.load()]);
  const unreadableCount = unreadableCounts.reduce((sum, count) => sum + count);
  if (unreadableCount > 0) {
    showError(`Leadline could not read ${unreadableCount} of your saved items. They are kept; try updating the app.`);
  }
}
