import { getServices } from "@/platform/services";
import { deleteWithUndo } from "@/records/deleteWithUndo";
import { trackStore } from "@/records/stores";
import { MAX_ROUTE_POINTS, type Route, type TrackGeometry, type TrackSummary } from "@/records/types";
import { createRoute } from "@/routes/actions";
import { trackGeometryStore } from "@/tracks/geometryStore";
import { simplifyPath } from "@/tracks/simplify";

/** About the accuracy of a phone's GPS, so that the route stays in the water that the boat passed through. */
const ROUTE_TOLERANCE_M = 5;

export async function copyPoints(sourceId: string, targetId: string): Promise<void> {
  await trackGeometryStore.write(targetId, await trackGeometryStore.read(sourceId));
}

/** Frees the points of purged tracks. It runs at launch, when no Undo, import or sync can still refer to them. */
export async function removeOrphanedPoints(): Promise<void> {
  // A summary that this release cannot read is not in the store, and keeps its points.
  const storedKeys = new Set(await getServices().storage.getAllKeys());
  await trackGeometryStore.removeWhere((id) => !trackStore.get(id) && !storedKeys.has(trackStore.getStorageKey(id)));
}

export function deleteTracks(tracks: readonly TrackSummary[]): Promise<void> {
  return deleteWithUndo(trackStore, tracks, copyPoints);
}

/** `deviationM` is the largest distance between the track and the route. A gap between segments becomes a straight leg. */
export async function convertToRoute(
  name: string,
  { points }: TrackGeometry,
): Promise<{ route: Route; deviationM: number }> {
  const { positions, deviationM } = simplifyPath(points, ROUTE_TOLERANCE_M, MAX_ROUTE_POINTS);
  return { route: await createRoute(name, positions), deviationM };
}
