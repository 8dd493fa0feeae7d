/** What a worker can do, by name. Inputs and results cross as structured clones, Buffers included. */
export type Tasks = Record<string, (input: never) => unknown>;

export type TaskRequest = { name: string; input: unknown; mostBytes?: number };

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
