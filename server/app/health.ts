import { programSchema } from '../../src/utils/domain/schemas/program';
import { readTerms, toProgram } from '../features/program/program';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { ApiError } from '../platform/http/apiError';

export function healthRoutes(api: Api, { db, settings, sweepWatch }: Context): void {
  api.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'The program, as proof that the database answers and the sweeps run',
        response: { 200: programSchema },
      },
    },
    async () => {
      const stalled = sweepWatch.stalled();
      if (stalled.length > 0) throw new ApiError('unavailable', `Background work has stalled: ${stalled.join(', ')}.`);
      return toProgram(await readTerms(db), settings.mode);
    },
  );
}
