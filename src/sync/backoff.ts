import { getBackoffDelayMs } from "@/api/backoff";

export const MAX_RETRY_DELAY_MS = 5 * 60_000;
const BACKOFF = { firstDelayMs: 2000, maxDelayMs: MAX_RETRY_DELAY_MS };

/** The random part keeps phones from returning all at once after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  return getBackoffDelayMs(failureCount, BACKOFF) * (1 - Math.random() / 2);
}
