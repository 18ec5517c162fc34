import { apiClient, type Schemas } from "@/api/client";
import { getDistanceM, METERS_PER_NAUTICAL_MILE } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { HOUR_MS } from "@/ui/time";
import { type CacheEntry, ForecastCache, useCacheEntries } from "@/weather/forecastCache";
import { type ForecastStatus, useForecast } from "@/weather/useForecast";

export type PointForecast = Schemas["PointForecast"];
export type WeatherPoint = Schemas["WeatherPoint"];

/** A small fraction of a model cell, so a forecast this near is the forecast for the position. */
export const SAME_FORECAST_DISTANCE_M = METERS_PER_NAUTICAL_MILE;

/** Two caches, so that panning the chart cannot evict the spots that the user looked up. */
export const sheetForecasts = new ForecastCache<PointForecast>("forecast:sheet:", 10);
export const chipForecasts = new ForecastCache<PointForecast>("forecast:chip:", 3);

/** `fallbackDistanceM` is how far away a cached forecast may be when none can be fetched. */
const CONSUMERS = {
  sheet: { cache: sheetForecasts, debounceMs: 0, fallbackDistanceM: 50 * METERS_PER_NAUTICAL_MILE },
  chip: { cache: chipForecasts, debounceMs: 500, fallbackDistanceM: 10 * METERS_PER_NAUTICAL_MILE },
};

export function getForecastDistanceM({ points }: PointForecast, position: Position): number {
  return points[0] ? getDistanceM({ lat: points[0].lat, lon: points[0].lon }, position) : Infinity;
}

/** Returns the row of the hour that contains `timeMs`. */
export function findWeatherPoint({ points }: PointForecast, timeMs: number): WeatherPoint | undefined {
  return points.find(({ time }) => timeMs >= Date.parse(time) && timeMs < Date.parse(time) + HOUR_MS);
}

/** Returns the newest entry for `position` itself, or else the nearest within `maxDistanceM`. */
function findEntry(entries: readonly CacheEntry<PointForecast>[], position: Position, maxDistanceM: number) {
  return entries
    .map((entry) => ({
      entry,
      distanceM: Math.max(SAME_FORECAST_DISTANCE_M, getForecastDistanceM(entry.forecast, position)),
    }))
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .sort((a, b) => a.distanceM - b.distanceM || b.entry.receivedAtMs - a.entry.receivedAtMs)[0]?.entry;
}

export function usePointForecast(position: Position, consumer: keyof typeof CONSUMERS): ForecastStatus<PointForecast> {
  const { cache, debounceMs, fallbackDistanceM } = CONSUMERS[consumer];
  const entries = [...useCacheEntries(sheetForecasts), ...useCacheEntries(chipForecasts)];
  const params = { lat: position.lat.toFixed(3), lon: position.lon.toFixed(3) };
  const key = `${params.lat},${params.lon}`;
  const newestEntry = findEntry(entries, position, SAME_FORECAST_DISTANCE_M);
  const hasOwnEntry = findEntry(cache.getEntries(), position, SAME_FORECAST_DISTANCE_M) !== undefined;
  return useForecast({
    key,
    debounceMs,
    entry: hasOwnEntry ? newestEntry : undefined,
    // The chip keeps a neighbour's wind while it loads, so that it does not blink at each pan.
    findFallback: (problem) =>
      problem || consumer === "chip" ? findEntry(entries, position, fallbackDistanceM) : newestEntry,
    refresh: async (signal) =>
      cache.put(key, (await apiClient.get<PointForecast>("/weather", { params, signal })).data),
  });
}
