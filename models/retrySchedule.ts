const FIRST_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const STEADY_RETRY_DELAY_MS = 600_000;

/** `failureCount` includes the attempt that has just failed. */
export function getRetryDelayMs(failureCount: number): number {
  return FIRST_RETRY_DELAYS_MS[failureCount - 1] ?? STEADY_RETRY_DELAY_MS;
}
