const FIRST_DELAY_MS = 1_000;
const LONGEST_DELAY_MS = 60_000;

/** Doubles with each failure. The randomness keeps phones from returning all at once after an outage. */
export function backOffMs(failureCount: number, retryAfterMs = 0): number {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), LONGEST_DELAY_MS);
  return Math.max(delay * (1 - Math.random() / 4), retryAfterMs);
}
