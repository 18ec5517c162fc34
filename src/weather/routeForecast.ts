import { useMemo } from "react";

import { apiClient } from "@/api/client";
import type { Position } from "@/geo/position";
import { routeStore } from "@/records/stores";
import { ForecastCache, useCacheEntries } from "@/weather/forecastCache";
import type { RouteForecast } from "@/weather/routeConditions";
import { type RouteSample, sampleRoute } from "@/weather/routeSamples";
import { type ForecastStatus, useForecast } from "@/weather/useForecast";

/** A route that is being dragged changes many times a second. */
const DEBOUNCE_MS = 300;

function formatPositions(positions: readonly (Position | undefined)[]): string {
  return positions.map((position) => `${position?.lat.toFixed(3)},${position?.lon.toFixed(3)};`).join("");
}

function getEndsKey(points: readonly Position[]): string {
  return formatPositions([points[0], points.at(-1)]);
}

/** The key follows the geometry, not the record, so a forecast fetched in the planner stays with the route once saved. */
function getRouteKey(samples: readonly RouteSample[]): string {
  const positions = samples.map(({ position }) => position);
  return getEndsKey(positions) + formatPositions(positions.slice(1, -1));
}

function isSavedRoute(key: string): boolean {
  return routeStore
    .getVisible()
    .some(({ points }) => key.startsWith(getEndsKey(points)) && key === getRouteKey(sampleRoute(points)));
}

export const routeForecasts = new ForecastCache<RouteForecast>("forecast:route:", 3, isSavedRoute);

export function useRouteForecast(
  points: readonly Position[],
): ForecastStatus<RouteForecast> & { samples: RouteSample[] } {
  const samples = useMemo(() => sampleRoute(points), [points]);
  const key = getRouteKey(samples);
  const status = useForecast({
    key: samples.length > 0 ? key : null,
    debounceMs: DEBOUNCE_MS,
    entry: useCacheEntries(routeForecasts).find((entry) => entry.key === key),
    async refresh(signal) {
      const positions = samples.map(({ position }) => position);
      const { data } = await apiClient.post<RouteForecast>("/weather/route", { positions }, { signal });
      await routeForecasts.put(key, data);
    },
  });
  return { ...status, samples };
}
