import { WorkerPool } from '../pool';
import type { testJobs } from './tasks';

// Stands for the server: it runs one blocking task, and never stops its pool.
const pool = new WorkerPool<typeof testJobs>({
  folder: 'platform/workers/testing',
  size: 1,
  deadlineMs: 60_000,
  keptBytes: Number.POSITIVE_INFINITY,
});
pool.run('block', process.argv[2] as string, { userId: 'a' });
