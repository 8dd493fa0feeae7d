import { LIMITS } from '../../../../src/utils/domain/limits';
import type { Context } from '../../../platform/context';
import { fieldError } from '../../../platform/http/apiError';
import { SECOND_MS } from '../../../platform/time';
import { WorkerPool } from '../../../platform/workers/pool';
import { WorkerError } from '../../../platform/workers/tasks';
import { type Conversion, formatOfFile } from './conversion';
import type { convert } from './convert';

/** One heavy task runs at a time, so the two children never hold more than the sum of these. */
const MOST_BYTES = { light: 280e6, heavy: 670e6 };

export const converters = new WorkerPool<{ convert: typeof convert }>({
  folder: 'features/photos/conversion',
  size: 2,
  deadlineMs: LIMITS.secondsPerPhoto * SECOND_MS,
  keptBytes: 180e6,
});

async function givenUp(path: string, isOutOfTime: boolean): Promise<Conversion> {
  const [noun, advice] =
    (await formatOfFile(path)) === 'pdf'
      ? ['PDF', 'Use a screenshot of the receipt.']
      : ['photo', 'Take it again, or choose a smaller one.'];
  const cause = isOutOfTime
    ? `That ${noun} took more than ${LIMITS.secondsPerPhoto} seconds to convert.`
    : `We could not convert that ${noun}.`;
  return { outcome: 'photo_unreadable', message: `${cause} ${advice}` };
}

/** Every file starts as a light task. It comes back as a heavy one if its header says so, or if it outgrows the first. */
export async function toStoredJpeg(
  { log }: Context,
  path: string,
  sender: { userId: string; signal: AbortSignal },
): Promise<Buffer> {
  async function attempt(isHeavy: boolean): Promise<Conversion> {
    const mostBytes = isHeavy ? MOST_BYTES.heavy : MOST_BYTES.light;
    try {
      return await converters.run('convert', { path, mayBeHeavy: isHeavy }, { ...sender, isHeavy, mostBytes });
    } catch (error) {
      if (!(error instanceof WorkerError) || (error.reason !== 'crashed' && error.reason !== 'deadline')) throw error;
      if (error.reason === 'crashed' && !isHeavy) return { outcome: 'heavy' };
      log.warn({ err: error, userId: sender.userId }, 'A photo could not be converted');
      return givenUp(path, error.reason === 'deadline');
    }
  }

  let conversion = await attempt(false);
  while (conversion.outcome === 'heavy') conversion = await attempt(true);
  if (conversion.outcome !== 'converted') throw fieldError(conversion.outcome, 'photo', conversion.message);
  return conversion.jpeg;
}
