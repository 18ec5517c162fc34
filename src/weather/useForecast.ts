import { useNetwork } from "@/api/networkState";
import { type RequestResult, useRequest } from "@/api/useRequest";
import { MINUTE_MS, useNow } from "@/ui/time";
import type { CacheEntry, Forecast } from "@/weather/forecastCache";
import { type ForecastProblem, getStaleReason, type StaleReason } from "@/weather/freshness";

const REFRESH_AGE_MS = 30 * MINUTE_MS;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** With neither an entry nor a problem, the forecast is loading. */
export type ForecastStatus<T extends Forecast> = {
  entry: CacheEntry<T> | undefined;
  problem: ForecastProblem | null;
  staleReason: StaleReason | null;
  nowMs: number;
  retry(): void;
};

type Options<T extends Forecast> = {
  /** Identifies the request. Null sends nothing. */
  key: string | null;
  /** The cached answer to this request. It is fetched again once it is 30 minutes old. */
  entry: CacheEntry<T> | undefined;
  /** Returns what to show while there is no `entry`. */
  findFallback?(problem: ForecastProblem | null): CacheEntry<T> | undefined;
  /** Fetches the forecast into its cache. */
  refresh(signal: AbortSignal): Promise<void>;
  debounceMs?: number;
};

function getProblem(result: RequestResult<void>, isOnline: boolean): ForecastProblem | null {
  if (result.status !== "failure") return isOnline ? null : "offline";
  if (result.failure.kind === "unreachable") return "offline";
  return result.failure.code === "no_forecast" ? "noForecast" : "serverError";
}

/** Keeps a cached forecast current while the component is mounted. */
export function useForecast<T extends Forecast>({
  key,
  entry,
  findFallback,
  refresh,
  debounceMs,
}: Options<T>): ForecastStatus<T> {
  const nowMs = useNow();
  const { isOnline } = useNetwork();
  const isCurrent = entry !== undefined && Math.abs(nowMs - entry.receivedAtMs) < REFRESH_AGE_MS;
  const requestKey = key === null || isCurrent ? null : `${key}@${Math.floor(nowMs / RETRY_INTERVAL_MS)}`;
  const request = useRequest(requestKey, refresh, debounceMs);
  const problem = getProblem(request, isOnline);
  const shownEntry = entry ?? findFallback?.(problem);
  const staleReason = shownEntry ? getStaleReason(shownEntry, problem, nowMs) : null;
  return { entry: shownEntry, problem, staleReason, nowMs, retry: request.retry };
}
