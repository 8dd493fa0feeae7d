import { programSchema } from '../../src/utils/domain/schemas/program';
import { readTerms, toProgram } from '../features/program/program';
import { readingOffMs } from '../features/reading/asking/readers';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { ApiError } from '../platform/http/apiError';
import { STALLED_AFTER_MS } from '../platform/jobs/sweepWatch';

export function healthRoutes(api: Api, { db, settings, sweepWatch }: Context): void {
  api.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'The program, as proof that the database answers, the sweeps run and the photo reader loads',
        response: { 200: programSchema },
      },
    },
    async () => {
      const stalled = sweepWatch.stalled();
      if (readingOffMs() > STALLED_AFTER_MS) stalled.push('the photo reader cannot load');
      if (stalled.length > 0) throw new ApiError('unavailable', `Background work has stalled: ${stalled.join(', ')}.`);
      return toProgram(await readTerms(db), settings.mode);
    },
  );
}
