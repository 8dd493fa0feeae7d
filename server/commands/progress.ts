import { SECOND_MS } from '../platform/time';

/** Shows a bar while `work` runs, which calls `step` for each of `total` things. */
export async function withProgress<Result>(
  total: number,
  work: (step: () => void) => Promise<Result>,
): Promise<Result> {
  const { default: progress } = await import('cli-progress');
  const bar = new progress.SingleBar({
    format: '[{bar}] {percentage}% | {value} of {total} | {eta_formatted} left',
    etaBuffer: 1000,
    // A log file gets a line now and then.
    noTTYOutput: true,
    notTTYSchedule: 10 * SECOND_MS,
    // Otherwise Ctrl-C leaves the terminal without line wrapping.
    linewrap: true,
  });
  if (total > 0) bar.start(total, 0);
  try {
    return await work(() => bar.increment());
  } finally {
    bar.stop();
  }
}
