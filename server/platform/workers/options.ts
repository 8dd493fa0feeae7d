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
};

/** `isBackground` is read afresh while the job waits, so its sender can clear it when someone starts to wait. */
export type JobOptions = Turn & {
  /** The child is killed, and the job fails as `crashed`, once the child holds more memory than this. */
  mostBytes?: number;
  /** Aborting drops the job from the line or kills its child, and rejects with the signal's reason. */
  signal?: AbortSignal;
};
