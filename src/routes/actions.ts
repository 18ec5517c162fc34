import { getPathLengthM } from "@/geo/distance";
import { routeStore } from "@/records/stores";
import type { Route, RoutePoint } from "@/records/types";
import { settingsState } from "@/settings/state";

/** Stores a route that was not computed by the router, such as one converted from a track. */
export function createRoute(name: string, points: readonly RoutePoint[]): Promise<Route> {
  return routeStore.create({ name, ...getEditedRouteFields(points), cruiseSpeedKn: settingsState.cruiseSpeedKn });
}

/** The fields that change when the user edits a route's points. */
export function getEditedRouteFields(points: readonly RoutePoint[]): Pick<Route, "points" | "lengthM" | "autoRouted"> {
  return { points, lengthM: getPathLengthM(points), autoRouted: false };
}
