import { Worker } from 'node:worker_threads';
import { type JobReply, type JobRequest, type Jobs, STOP_SIGNALS } from './jobs';

// Standard input closes when the server dies, however it dies. A thread watches it, since a job may hold this one,
// and kills, since an exit would wait for native code to finish.
const DIE_WITH_SERVER = `
  const input = new (require('node:net').Socket)({ fd: 0, writable: false });
  input.on('error', () => {}).on('close', () => process.kill(process.pid, 'SIGKILL')).resume();
`;

function reply(outcome: Omit<JobReply, 'residentBytes'>): void {
  process.send?.({ ...outcome, residentBytes: process.memoryUsage.rss() } satisfies JobReply);
}

/** The last line of a `worker.ts`. The child counts as started once `jobs` has resolved. */
export async function serveJobs(jobs: Jobs | Promise<Jobs>): Promise<void> {
  for (const signal of STOP_SIGNALS) process.on(signal, () => {});
  new Worker(DIE_WITH_SERVER, { eval: true, execArgv: [] });

  const loaded = await jobs;
  process.on('message', async ({ name, input }: JobRequest) => {
    try {
      reply({ result: await (loaded[name] as Jobs[string])(input as never) });
    } catch (error) {
      reply({ failure: (error instanceof Error && error.stack) || String(error) });
    }
  });
  reply({});
}
