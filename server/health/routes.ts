import { programSchema } from '../../src/utils/domain/schemas/program';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readTerms, toProgram } from '../program/program';

export function healthRoutes(api: Api, { db, settings }: Context): void {
  api.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: { summary: 'The program, as proof that the database answers', response: { 200: programSchema } },
    },
    async () => toProgram(await readTerms(db), settings.mode),
  );
}
