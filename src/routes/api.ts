import { proxy, ref, useSnapshot } from "valtio";

import { apiClient, type Schemas } from "@/api/client";
import { useRequest } from "@/api/useRequest";
import { useChartSummary } from "@/chart/summary";
import type { Position } from "@/geo/position";
import { MIN_ROUTE_POINTS } from "@/records/types";
import { useSettings } from "@/settings/state";

const DEBOUNCE_MS = 150;

/** The last computed route, so that the planner still has it after another sheet, with or without signal. */
const autorouteState = proxy<{ last: { key: string | null; route: Schemas["Autoroute"] } | null }>({ last: null });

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
  const packId = useChartSummary()?.packId;
  // The speed does not change the path, so it is not part of the key.
  const key = query && JSON.stringify([query, packId]);
  const { last } = useSnapshot(autorouteState);
  const knownRoute = last?.key === key ? (last.route as Schemas["Autoroute"]) : undefined;
  const request = useRequest(
    knownRoute ? null : key,
    async (signal) => {
      const { data } = await apiClient.post<Schemas["Autoroute"]>(
        "/route",
        { ...query, speedKn: cruiseSpeedKn },
        { signal },
      );
      autorouteState.last = ref({ key, route: data });
      return data;
    },
    DEBOUNCE_MS,
  );
  return knownRoute ? { status: "success" as const, data: knownRoute, retry: request.retry } : request;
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
