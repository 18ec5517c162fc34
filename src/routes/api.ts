import { apiClient, type Schemas } from "@/api/client";
import { useRequest } from "@/api/useRequest";
import type { Position } from "@/geo/position";
import { MIN_ROUTE_POINTS } from "@/records/types";
import { useSettings } from "@/settings/state";

const DEBOUNCE_MS = 150;

const toPosition = ({ lat, lon }: Position): Position => ({ lat, lon });

function useBoatLimits() {
  const { safetyM, airDraftM } = useSettings();
  return { safetyM, airDraftM: airDraftM ?? undefined };
}

/** Requests the route through `stops` (start, via points, destination) whenever they or the boat's limits change. */
export function useAutoroute(stops: readonly Position[] | null) {
  const { cruiseSpeedKn } = useSettings();
  const limits = useBoatLimits();
  const [start, ...via] = stops?.map(toPosition) ?? [];
  const destination = via.pop();
  const query = start && destination ? { start, via, destination, ...limits } : null;
  // The speed does not change the path, so it is not part of the key.
  return useRequest(
    query && JSON.stringify(query),
    async (signal) =>
      (await apiClient.post<Schemas["Autoroute"]>("/route", { ...query, speedKn: cruiseSpeedKn }, { signal })).data,
    DEBOUNCE_MS,
  );
}

/** Checks `points` against the chart whenever they or the boat's limits change. */
export function useRouteCheck(points: readonly Position[]) {
  const query = { points: points.map(toPosition), ...useBoatLimits() };
  return useRequest(
    points.length >= MIN_ROUTE_POINTS ? JSON.stringify(query) : null,
    async (signal) => (await apiClient.post<Schemas["RouteCheck"]>("/route/check", query, { signal })).data,
    DEBOUNCE_MS,
  );
}
