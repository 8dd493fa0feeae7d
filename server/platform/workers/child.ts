import { type ChildProcess, spawn } from 'node:child_process';
import type { Socket } from 'node:net';
import { constants, getPriority, setPriority } from 'node:os';
import { MINUTE_MS } from '../time';
import { workerArguments } from './entry';
import { type TaskReply, type TaskRequest, WorkerError } from './tasks';

/** A third of the server's share of a busy core. Much less, and a busy machine would run tasks into their deadlines. */
const NICER_BY = 5;
const LOADS_WITHIN_MS = MINUTE_MS;
const KEPT_ERROR_CHARACTERS = 4000;
/** glibc otherwise keeps what each thread has freed, and a child doubles in size within a few photos. */
const THRIFTY_MALLOC = { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: String(1024 * 1024) };
/**
 * Pixels and weights lie outside the heap, so a child has no use for the 32 MB that V8 would keep for new objects.
 * It collects on its own thread, which takes less time in all and leaves the other cores to requests.
 */
const THRIFTY_HEAP = ['--max-semi-space-size=4', '--single-threaded-gc', '--expose-gc'];

export type Child = {
  /** Rejects if the entry does not load. */
  ready: Promise<unknown>;
  /** One request at a time. Rejects if the process ends first. */
  ask(request: TaskRequest): Promise<TaskReply>;
  /** Resolves once the process is gone, and its memory with it, with the signal that ended it. */
  ended: Promise<string | null>;
  kill(): Promise<unknown>;
  /** Whether the child keeps this process from exiting. */
  holdOpen(isHeld: boolean): void;
};

function attend(child: ChildProcess, folder: string): Child {
  const pipes = [child.stdin, child.stderr] as (Socket | undefined)[];
  let errors = '';
  const noteError = (text: unknown): void => {
    errors = `${errors}${text}`.slice(-KEPT_ERROR_CHARACTERS);
  };
  child.on('error', noteError).stderr?.on('data', noteError);
  // At once, because on Linux a priority is one thread's, and passes only to the threads that it starts later.
  if (child.pid) setPriority(child.pid, Math.min(getPriority() + NICER_BY, constants.priority.PRIORITY_LOW));

  let awaited: { resolve(reply: TaskReply): void; reject(ending: string): void } | undefined;
  const nextReply = (reason: 'cannot start' | 'crashed'): Promise<TaskReply> =>
    new Promise((resolve, reject) => {
      awaited = {
        resolve,
        reject: (ending) => reject(new WorkerError(reason, `The ${folder} worker ended with ${ending}. ${errors}`)),
      };
    });
  child.on('message', (reply: TaskReply) => awaited?.resolve(reply));
  const ended = new Promise<string | null>((resolve) => {
    child.on('close', (code, signal) => {
      awaited?.reject(signal ?? `code ${code}`);
      resolve(signal);
    });
  });

  function holdOpen(isHeld: boolean): void {
    for (const handle of [child, child.channel, ...pipes]) handle?.[isHeld ? 'ref' : 'unref']();
  }

  function kill(): Promise<unknown> {
    holdOpen(true);
    child.kill('SIGKILL');
    return ended;
  }

  const loading = setTimeout(kill, LOADS_WITHIN_MS).unref();
  return {
    ready: nextReply('cannot start').finally(() => clearTimeout(loading)),
    ask(request) {
      errors = '';
      child.send(request);
      return nextReply('crashed');
    },
    ended,
    kill,
    holdOpen,
  };
}

export function startChild(folder: string): Child {
  try {
    const child = spawn(process.execPath, [...THRIFTY_HEAP, ...workerArguments(folder)], {
      env: { ...THRIFTY_MALLOC, ...process.env },
      stdio: ['pipe', 'ignore', 'pipe', 'ipc'],
      serialization: 'advanced',
    });
    return attend(child, folder);
  } catch (error) {
    // Node throws some refusals, such as a lack of memory, where it reports the others as events.
    const refused = Promise.reject(new WorkerError('cannot start', `The ${folder} worker did not start. ${error}`));
    const ended = Promise.resolve(null);
    return { ready: refused, ask: () => refused, ended, kill: () => ended, holdOpen() {} };
  }
}
