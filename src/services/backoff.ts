const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that devices do not all retry at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  return (
    Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) *
    (0.5 + Math.random() / 2)
  );
}
