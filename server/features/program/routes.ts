import { programSchema } from '../../../src/utils/domain/schemas/program';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { readTerms, toProgram } from './program';

export function programRoutes(api: Api, { db, settings }: Context): void {
  api.get(
    '/program',
    {
      config: { access: 'anyone' },
      schema: { summary: "The program's dates and terms", response: { 200: programSchema } },
    },
    async () => toProgram(await readTerms(db), settings.mode),
  );
}
