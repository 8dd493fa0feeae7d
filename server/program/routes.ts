import { programSchema } from '../../src/utils/domain/schemas/program';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readTerms, toProgram } from './program';

export function programRoutes(api: Api, { db, settings }: Context): void {
  const summaries = {
    '/program': "The program's dates and terms",
    '/health': 'The same, as proof that the database answers',
  };
  for (const [path, summary] of Object.entries(summaries)) {
    api.get(path, { config: { access: 'anyone' }, schema: { summary, response: { 200: programSchema } } }, async () =>
      toProgram(await readTerms(db), settings.mode),
    );
  }
}
