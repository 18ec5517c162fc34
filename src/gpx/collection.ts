import { routeStore, trackStore, waypointStore } from "@/records/stores";
import type { Route, TrackSummary, Waypoint } from "@/records/types";
import { formatCount } from "@/utils/text";

/** Items of the three kinds. */
export type Collection<W = unknown, R = unknown, T = unknown> = {
  waypoints: readonly W[];
  routes: readonly R[];
  tracks: readonly T[];
};

export type RecordCollection = Collection<Waypoint, Route, TrackSummary>;

/** Leaves out deleted records and a track that is still being recorded. */
export function getSavedRecords(): RecordCollection {
  return {
    waypoints: waypointStore.getVisible(),
    routes: routeStore.getVisible(),
    tracks: trackStore.getVisible().filter(({ state }) => state === "saved"),
  };
}

export function filterCollection<W, R, T>(
  { waypoints, routes, tracks }: Collection<W, R, T>,
  isIncluded: (item: W | R | T) => boolean,
): Collection<W, R, T> {
  return {
    waypoints: waypoints.filter(isIncluded),
    routes: routes.filter(isIncluded),
    tracks: tracks.filter(isIncluded),
  };
}

export function countItems({ waypoints, routes, tracks }: Collection): number {
  return waypoints.length + routes.length + tracks.length;
}

/** Returns, for example, "3 waypoints, 1 track". */
export function describeCollection({ waypoints, routes, tracks }: Collection): string {
  return Object.entries({ waypoint: waypoints.length, route: routes.length, track: tracks.length })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(", ");
}
