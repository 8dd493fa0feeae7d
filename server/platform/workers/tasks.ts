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
  /** A child that has had no task for this long is ended, unless another is busy. One fresh child always stands by. */
  idleMs?: number;
};

/** What a worker can do, by name. Inputs and results cross as structured clones, Buffers included. */
export type Tasks = Record<string, (input: never) => unknown>;

/** Past one of these the child is killed, and the task fails as `crashed`. A busy machine brings neither nearer. */
export type TaskLimits = { mostBytes?: number; mostCpuMs?: number };

export type TaskOptions = Turn &
  TaskLimits & {
    /** Aborting drops the task from the line or kills its child, and rejects with the signal's reason. */
    signal?: AbortSignal;
  };

export type TaskRequest = { name: string; input: unknown; limits: TaskLimits };

/** A child sends one of these when it has loaded, and one for each request. */
export type TaskReply = { residentBytes: number; result?: unknown; failure?: string };

/** A terminal or a supervisor sends these to every process, and the server needs its workers until it has drained. */
export const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** `failed`: the task threw. `stopped`: the pool was stopped first. */
type Reason = 'cannot start' | 'failed' | 'crashed' | 'deadline' | 'stopped';

export class WorkerError extends Error {
  constructor(
    readonly reason: Reason,
    message: string,
  ) {
    super(message);
  }
}
