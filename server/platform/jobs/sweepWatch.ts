import { MINUTE_MS } from '../time';

/** Longer than any deadline that a sweep waits under, and than one failure and its retry. */
export const STALLED_AFTER_MS = 2 * MINUTE_MS;

/** Knows which of this process's sweeps are getting nowhere. It goes by elapsed time, which a wrong clock leaves alone. */
export class SweepWatch {
  private readonly awaitedSinceMs = new Map<string, number>();

  /** A pass that follows a failed one is no progress. */
  started(name: string): void {
    if (!this.awaitedSinceMs.has(name)) this.progressed(name);
  }

  progressed(name: string): void {
    this.awaitedSinceMs.set(name, performance.now());
  }

  finished(name: string): void {
    this.awaitedSinceMs.delete(name);
  }

  stalled(): string[] {
    return [...this.awaitedSinceMs]
      .filter(([, sinceMs]) => performance.now() - sinceMs > STALLED_AFTER_MS)
      .map(([name]) => name);
  }
}
