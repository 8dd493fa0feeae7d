import type { Turn } from './line';

export type PoolOptions = {
  /** Children run `server/FOLDER/worker.ts`. */
  folder: string;
  /** The most children at once. Each runs one task at a time. */
  size: number;
  /** Counted from when a child takes the task. */
  deadlineMs: number;
  /** A child that holds more than this after a task is replaced. */
  keptBytes: number;
  /** A child that has had no task for this long is ended. One fresh child always stands by. */
  idleMs?: number;
};

/** `isBackground` is read afresh while the task waits, so its sender can clear it when someone starts to wait. */
export type TaskOptions = Turn & {
  /** The child is killed, and the task fails as `crashed`, once the child holds more memory than this. */
  mostBytes?: number;
  /** Aborting drops the task from the line or kills its child, and rejects with the signal's reason. */
  signal?: AbortSignal;
};
