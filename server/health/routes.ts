import { programSchema } from '../../src/utils/domain/schemas/program';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { ApiError } from '../http/apiError';
import { readTerms, toProgram } from '../program/program';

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
