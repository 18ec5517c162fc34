export type BackoffLimits = { firstDelayMs: number; maxDelayMs: number };

/** Returns the delay after `failureCount` consecutive failures. It doubles with each. */
export function getBackoffDelayMs(failureCount: number, { firstDelayMs, maxDelayMs }: BackoffLimits): number {
  return Math.min(maxDelayMs, firstDelayMs * 2 ** (failureCount - 1));
}
