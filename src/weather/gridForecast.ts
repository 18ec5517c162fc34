import { apiClient, type Schemas } from "@/api/client";
import type { Viewport } from "@/chart/messages";
import { containsPosition } from "@/geo/position";
import { ForecastCache, useCacheEntries } from "@/weather/forecastCache";
import { getGridArea, type GridArea } from "@/weather/overlayGrid";
import { type ForecastStatus, useForecast } from "@/weather/useForecast";

const DEBOUNCE_MS = 200;

export type WeatherLayerName = Schemas["WeatherLayer"];
export type GridForecast = Schemas["GridForecast"] & { layer: WeatherLayerName; area: GridArea };

export const gridForecasts = new ForecastCache<GridForecast>("forecast:grid:", 5);

export function useGridForecast(layer: WeatherLayerName, viewport: Viewport): ForecastStatus<GridForecast> {
  const area = getGridArea(viewport.bounds);
  const key = `${layer}:${area.bounds.join()}`;
  const entries = useCacheEntries(gridForecasts).filter(({ forecast }) => forecast.layer === layer);
  return useForecast({
    key,
    debounceMs: DEBOUNCE_MS,
    entry: entries.find((entry) => entry.key === key),
    findFallback: (problem) =>
      problem === "noForecast"
        ? undefined
        : entries.find(({ forecast }) => containsPosition(forecast.area.bounds, viewport.center)),
    async refresh(signal) {
      const [west, south, east, north] = area.bounds;
      const params = { layer, west, south, east, north, columnCount: area.columnCount, rowCount: area.rowCount };
      const { data } = await apiClient.get<Schemas["GridForecast"]>("/weather/grid", { params, signal });
      await gridForecasts.put(key, { ...data, layer, area });
    },
  });
}
