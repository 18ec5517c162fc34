const FIRST_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Doubles with each failure. The random part keeps phones from returning all at once after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1)) * (1 - Math.random() / 2);
}
