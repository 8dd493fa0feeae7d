import { LIMITS } from '../../../../src/utils/domain/limits';
import type { Context } from '../../../platform/context';
import { fieldError } from '../../../platform/http/apiError';
import { SECOND_MS } from '../../../platform/time';
import { WorkerPool } from '../../../platform/workers/pool';
import { type TaskOptions, WorkerError } from '../../../platform/workers/tasks';
import { type Conversion, formatOfFile } from './conversion';
import type { convert } from './convert';

/** One heavy task runs at a time, so the two children never hold more than the sum of these. */
const MOST_BYTES = { light: 280e6, heavy: 670e6 };

/** A phone's 12 MP HEIC takes a second or two, and a receipt's PDF half of one. */
const LIGHT_CPU_MS = { photo: 4000, pdf: 1500 };

const AS_HEAVY = { isHeavy: true, mostBytes: MOST_BYTES.heavy };
const AS_LIGHT_PHOTO = { mostBytes: MOST_BYTES.light, mostCpuMs: LIGHT_CPU_MS.photo };
/** No header tells what a PDF will cost, so it takes its turn as if it were going to fail this trial. */
const AS_LIGHT_PDF = { mostBytes: MOST_BYTES.light, mostCpuMs: LIGHT_CPU_MS.pdf, yieldsMs: LIGHT_CPU_MS.pdf };

/** `sharesTurnWith` has all the accounts of the person, this one included. `signal` aborts when they hang up. */
export type Sender = { userId: string; sharesTurnWith: string[]; signal: AbortSignal };

export const converters = new WorkerPool<{ convert: typeof convert }>({
  folder: 'features/photos/conversion',
  size: 2,
  deadlineMs: LIMITS.secondsPerPhoto * SECOND_MS,
  keptBytes: 180e6,
});

function givenUp(isPdf: boolean, isOutOfTime: boolean): Conversion {
  const [noun, advice] = isPdf
    ? ['PDF', 'Use a screenshot of the receipt.']
    : ['photo', 'Take it again, or choose a smaller one.'];
  const cause = isOutOfTime
    ? `That ${noun} took more than ${LIMITS.secondsPerPhoto} seconds to convert.`
    : `We could not convert that ${noun}.`;
  return { outcome: 'photo_unreadable', message: `${cause} ${advice}` };
}

/** Every file starts as a light task. It comes back as a heavy one if its header says so, or if it outgrows the first. */
export async function toStoredJpeg({ log }: Context, path: string, sender: Sender): Promise<Buffer> {
  const isPdf = (await formatOfFile(path)) === 'pdf';
  async function attempt(weight: Partial<TaskOptions>): Promise<Conversion> {
    const { isHeavy = false } = weight;
    try {
      return await converters.run('convert', { path, mayBeHeavy: isHeavy }, { ...weight, ...sender });
    } catch (error) {
      if (!(error instanceof WorkerError) || (error.reason !== 'crashed' && error.reason !== 'deadline')) throw error;
      if (error.reason === 'crashed' && !isHeavy) return { outcome: 'heavy' };
      log.warn({ err: error, userId: sender.userId }, 'A photo could not be converted');
      return givenUp(isPdf, error.reason === 'deadline');
    }
  }

  let conversion = await attempt(isPdf ? AS_LIGHT_PDF : AS_LIGHT_PHOTO);
  while (conversion.outcome === 'heavy') conversion = await attempt(AS_HEAVY);
  if (conversion.outcome !== 'converted') throw fieldError(conversion.outcome, 'photo', conversion.message);
  return conversion.jpeg;
}
