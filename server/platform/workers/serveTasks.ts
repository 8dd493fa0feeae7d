import { Worker } from 'node:worker_threads';
import { STOP_SIGNALS, type TaskReply, type TaskRequest, type Tasks } from './tasks';

// A thread of its own, since a task may hold the main one. It kills, since an exit would wait for native code to finish.
// Standard input closes when the server dies, however it dies. Each message is a limit on memory, or the end of one.
const WATCHDOG = `
  const die = () => process.kill(process.pid, 'SIGKILL');
  const input = new (require('node:net').Socket)({ fd: 0, writable: false });
  input.on('error', () => {}).on('close', die).resume();

  let watching;
  require('node:worker_threads').parentPort.on('message', (mostBytes) => {
    clearInterval(watching);
    if (!mostBytes) return;
    watching = setInterval(() => {
      if (process.memoryUsage.rss() <= mostBytes) return;
      require('node:fs').writeSync(2, 'It needed more than ' + mostBytes + ' bytes.');
      die();
    }, 10);
  });
`;

function reply(outcome: Omit<TaskReply, 'residentBytes'>): void {
  process.send?.({ ...outcome, residentBytes: process.memoryUsage.rss() } satisfies TaskReply);
}

/** The last line of a `worker.ts`. The child counts as started once `tasks` has resolved. */
export async function serveTasks(tasks: Tasks | Promise<Tasks>): Promise<void> {
  for (const signal of STOP_SIGNALS) process.on(signal, () => {});
  const watchdog = new Worker(WATCHDOG, { eval: true, execArgv: [] });

  const loaded = await tasks;
  // An idle child would otherwise hold on to whatever loading left behind.
  globalThis.gc?.();
  process.on('message', async ({ name, input, mostBytes }: TaskRequest) => {
    watchdog.postMessage(mostBytes);
    try {
      reply({ result: await (loaded[name] as Tasks[string])(input as never) });
    } catch (error) {
      reply({ failure: (error instanceof Error && error.stack) || String(error) });
    }
    watchdog.postMessage(undefined);
  });
  reply({});
}
