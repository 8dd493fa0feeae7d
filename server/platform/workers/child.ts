import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import type { Socket } from 'node:net';
import { constants, getPriority, setPriority } from 'node:os';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { MINUTE_MS } from '../time';
import { STOP_SIGNALS, type TaskReply, type TaskRequest, WorkerError } from './tasks';

/** A third of the server's share of a busy core. Much less, and a busy machine would run tasks into their deadlines. */
const NICER_BY = 5;
const LOADS_WITHIN_MS = MINUTE_MS;
/** These come from outside, where a broken entry exits or crashes. A child cannot ignore Ctrl-C until it has loaded. */
const KILLS: (string | null)[] = ['SIGKILL', ...STOP_SIGNALS];
/** More in a row have a lasting cause, such as too little memory. */
const MOST_KILLS_WHILE_LOADING = 3;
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

  return {
    ready: nextReply('cannot start'),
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

/**
 * Node's arguments for running `server/FOLDER/worker.ts`. The build makes `FOLDER/worker.mjs` of each such file, and
 * defines `__filename`, which is used because Playwright loads the source as CommonJS.
 */
function workerArguments(folder: string): string[] {
  const here = dirname(__filename);
  if (!__filename.endsWith('.ts')) return [join(here, folder, 'worker.mjs')];
  const tsx = pathToFileURL(createRequire(__filename).resolve('tsx')).href;
  return ['--import', tsx, join(here, '..', '..', folder, 'worker.ts')];
}

function spawnChild(folder: string): Child {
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

/** A process that something else kills while it loads is replaced at once, since that says nothing of the entry. */
export function startChild(folder: string): Child {
  let child = spawnChild(folder);
  let isWanted = true;
  function kill(): Promise<unknown> {
    isWanted = false;
    return child.kill();
  }
  async function load(kills: number): Promise<unknown> {
    try {
      return await child.ready;
    } catch (error) {
      if (!KILLS.includes(await child.ended) || !isWanted || kills === MOST_KILLS_WHILE_LOADING) throw error;
      child = spawnChild(folder);
      return load(kills + 1);
    }
  }

  const overdue = setTimeout(kill, LOADS_WITHIN_MS).unref();
  const ready = load(0).finally(() => clearTimeout(overdue));
  const ended = (): Promise<string | null> => child.ended;
  return {
    ready,
    ask: (request) => child.ask(request),
    ended: ready.then(ended, ended),
    kill,
    holdOpen: (isHeld) => child.holdOpen(isHeld),
  };
}
