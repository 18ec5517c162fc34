import { proxy, useSnapshot } from "valtio";

import { fitPositions } from "@/chart/camera";
import type { Position } from "@/geo/position";
import { getServices } from "@/platform/services";
import { persistState } from "@/records/persistState";
import type { Route } from "@/records/types";
import { advanceNextIndex } from "@/routes/progress";
import { closeAllSheets } from "@/ui/sheets";
import { showToast } from "@/ui/toast";

/** A copy, so that neither sync nor a delete changes the route under a boat that is following it. */
export type ActiveRoute = Pick<Route, "name" | "points" | "cruiseSpeedKn">;

const navigationState = proxy<{ route: ActiveRoute | null; nextIndex: number }>({ route: null, nextIndex: 0 });

export function useNavigation() {
  return useSnapshot(navigationState);
}

export function loadNavigation(): Promise<void> {
  return persistState("navigation", navigationState);
}

/** "Go": returns to the chart with the route active. */
export function startNavigation({ name, points, cruiseSpeedKn }: ActiveRoute): void {
  navigationState.route = { name, points: points.map((point) => ({ ...point })), cruiseSpeedKn };
  navigationState.nextIndex = 0;
  closeAllSheets();
  fitPositions(points);
}

export function endNavigation(): void {
  const { route, nextIndex } = navigationState;
  navigationState.route = null;
  showToast("Route ended", { label: "Undo", onPress: () => Object.assign(navigationState, { route, nextIndex }) });
}

export function skipPoint(): void {
  navigationState.nextIndex++;
}

export function updateProgress(boat: Position): void {
  const { route, nextIndex } = navigationState;
  if (!route) return;
  navigationState.nextIndex = advanceNextIndex(route.points, nextIndex, boat);
  if (navigationState.nextIndex !== nextIndex) getServices().system.playHaptic("success");
}
