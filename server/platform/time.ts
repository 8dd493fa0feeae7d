export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant as ISO text in UTC, the form in which both databases store and compare it. */
export type Timestamp = string;

/** The one way in which anything backs off: each wait is twice the last. */
export function backOffMs(earlierTries: number, firstMs: number, longestMs: number): number {
  return Math.min(firstMs * 2 ** earlierTries, longestMs);
}

export function shifted(instant: Date | Timestamp, byMs: number): Timestamp {
  return new Date(new Date(instant).getTime() + byMs).toISOString();
}
