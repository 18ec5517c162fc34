import { HOUR_MS } from "@/ui/time";
import { getHourIndex, type RouteForecast } from "@/weather/routeConditions";
import { getTravelTimeMs, type RouteSample } from "@/weather/routeSamples";

/** Wind or waves above this share of a limit are marginal. */
const MARGINAL_SHARE = 0.8;

export type Limits = { windLimitKn: number; waveLimitM: number };

/** `unknown` means that the forecast does not cover the whole trip, and that the covered part is within the limits. */
export type Rating = "good" | "marginal" | "overLimit" | "unknown";

export type Trip = { samples: readonly RouteSample[]; speedKn: number; stayHours: number };

/** The worst conditions from leaving until returning. Null is a quantity with no forecast on the trip. */
export type Departure = {
  departureMs: number;
  returnMs: number;
  rating: Rating;
  maxWindKn: number | null;
  maxGustKn: number | null;
  maxWaveM: number | null;
};

/** Rates a value against a limit that the user has set. */
export function rateValue(value: number, limit: number): Exclude<Rating, "unknown"> {
  return value > limit ? "overLimit" : value > MARGINAL_SHARE * limit ? "marginal" : "good";
}

/** Returns when the boat is at which sample: on the way out, each hour at the destination, and on the way back. */
function listVisits({ samples, speedKn, stayHours }: Trip): { sampleIndex: number; elapsedMs: number }[] {
  const outbound = samples.map(({ distanceM }, sampleIndex) => ({
    sampleIndex,
    elapsedMs: getTravelTimeMs(distanceM, speedKn),
  }));
  const arrivalMs = outbound.at(-1)?.elapsedMs ?? 0;
  const stay = Array.from({ length: stayHours }, (_, hourIndex) => ({
    sampleIndex: samples.length - 1,
    elapsedMs: arrivalMs + (hourIndex + 1) * HOUR_MS,
  }));
  const totalMs = 2 * arrivalMs + stayHours * HOUR_MS;
  const inbound = outbound.map(({ sampleIndex, elapsedMs }) => ({ sampleIndex, elapsedMs: totalMs - elapsedMs }));
  // A slow boat takes more than an hour between samples, so each sample also stands for the hours until the next.
  return [...outbound, ...stay, ...inbound.reverse()].flatMap((visit, index, visits) => {
    const gapMs = (visits[index + 1]?.elapsedMs ?? 0) - visit.elapsedMs;
    return Array.from({ length: Math.max(1, Math.ceil(gapMs / HOUR_MS)) }, (_, hourIndex) => ({
      sampleIndex: visit.sampleIndex,
      elapsedMs: visit.elapsedMs + hourIndex * HOUR_MS,
    }));
  });
}

function getGreater(current: number | null, value: number | null): number | null {
  return current === null || (value !== null && value > current) ? value : current;
}

/** Rates leaving at each of `departureTimesMs`. A sample with no waves at any hour is rated on wind alone. */
export function rateDepartures(
  forecast: RouteForecast | undefined,
  trip: Trip,
  departureTimesMs: readonly number[],
  limits: Limits,
): Departure[] {
  const { startTime, series: allSeries } = forecast ?? { startTime: "", series: [] };
  const startMs = Date.parse(startTime);
  const visits = listVisits(trip);
  const hasWavesBySample = allSeries.map(({ waveM }) => waveM.some((value) => value !== null));

  return departureTimesMs.map((departureMs) => {
    let maxWindKn: number | null = null;
    let maxGustKn: number | null = null;
    let maxWaveM: number | null = null;
    let isCovered = true;
    for (const { sampleIndex, elapsedMs } of visits) {
      const series = allSeries[sampleIndex];
      const hourIndex = getHourIndex(startMs, departureMs + elapsedMs);
      const windKn = series?.windKn[hourIndex] ?? null;
      const waveM = series?.waveM[hourIndex] ?? null;
      if (windKn === null || (waveM === null && hasWavesBySample[sampleIndex])) isCovered = false;
      maxWindKn = getGreater(maxWindKn, windKn);
      maxGustKn = getGreater(maxGustKn, series?.gustKn[hourIndex] ?? null);
      maxWaveM = getGreater(maxWaveM, waveM);
    }
    const worst = { maxWindKn, maxGustKn, maxWaveM };
    const returnMs = departureMs + (visits.at(-1)?.elapsedMs ?? 0);
    return { ...worst, departureMs, returnMs, rating: rateTrip(worst, isCovered, limits) };
  });
}

function rateTrip(
  { maxWindKn, maxGustKn, maxWaveM }: Pick<Departure, "maxWindKn" | "maxGustKn" | "maxWaveM">,
  isCovered: boolean,
  { windLimitKn, waveLimitM }: Limits,
): Rating {
  const ratings = [rateValue(maxWindKn ?? 0, windLimitKn), rateValue(maxWaveM ?? 0, waveLimitM)];
  if (ratings.includes("overLimit")) return "overLimit";
  if (!isCovered) return "unknown";
  return ratings.includes("marginal") || (maxGustKn ?? 0) > windLimitKn ? "marginal" : "good";
}
