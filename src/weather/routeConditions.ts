import type { Schemas } from "@/api/client";
import { HOUR_MS } from "@/ui/time";
import { getTravelTimeMs, type RouteSample } from "@/weather/routeSamples";

export type RouteForecast = Schemas["RouteForecast"];

/** The forecast at one sample and time. Null is an unknown value. */
export type SampleConditions = RouteSample & {
  timeMs: number;
  windKn: number | null;
  gustKn: number | null;
  windDirDeg: number | null;
  waveM: number | null;
};

/** Returns the index in a series of the forecast hour nearest to `timeMs`. It may be outside the series. */
export function getHourIndex(startMs: number, timeMs: number): number {
  return Math.round((timeMs - startMs) / HOUR_MS);
}

/** Returns the conditions at each sample, at the forecast hour of its ETA. */
export function getConditionsAlongRoute(
  forecast: RouteForecast,
  samples: readonly RouteSample[],
  departureMs: number,
  speedKn: number,
): SampleConditions[] {
  const startMs = Date.parse(forecast.startTime);
  return samples.map((sample, sampleIndex) => {
    const timeMs = departureMs + getTravelTimeMs(sample.distanceM, speedKn);
    const series = forecast.series[sampleIndex];
    const hourIndex = getHourIndex(startMs, timeMs);
    return {
      ...sample,
      timeMs,
      windKn: series?.windKn[hourIndex] ?? null,
      gustKn: series?.gustKn[hourIndex] ?? null,
      windDirDeg: series?.windDirDeg[hourIndex] ?? null,
      waveM: series?.waveM[hourIndex] ?? null,
    };
  });
}
