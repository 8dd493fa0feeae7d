import type { Turn } from './line';

export type PoolOptions = {
  /** Children run `server/FOLDER/worker.ts`. */
  folder: string;
  /** The most children at once. Each runs one job at a time. */
  size: number;
  /** Counted from when a child takes the job. */
  deadlineMs: number;
  /** A child that holds more than this after a job is replaced. */
  keptBytes: number;
  /** A child that has had no job for this long is ended. One fresh child always stands by. */
  idleMs?: number;
  environment?: Record<string, string>;
};

/** Aborting `signal` drops the job from the line or kills its child, and rejects with the signal's reason. */
export type JobOptions = Turn & { signal?: AbortSignal };
