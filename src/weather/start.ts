import { persistState } from "@/records/persistState";
import { gridForecasts } from "@/weather/gridForecast";
import { chipForecasts, sheetForecasts } from "@/weather/pointForecast";
import { routeForecasts } from "@/weather/routeForecast";
import { tripState } from "@/weather/tripState";

/** Restores the forecast caches. The routes must be loaded, since saved routes keep their forecasts. */
export async function startWeather(): Promise<void> {
  const caches = [sheetForecasts, chipForecasts, routeForecasts, gridForecasts];
  await Promise.all([persistState("trip", tripState), ...caches.map((cache) => cache.load())]);
}
