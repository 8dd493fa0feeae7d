import { dateInZone } from '../../../src/utils/domain/calendarDate';
import { figuresSchema } from '../../../src/utils/domain/schemas/figures';
import { rescuedSchema, usualWaitsSchema } from '../../../src/utils/domain/schemas/progress';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { currentFigures } from './figures';
import { rescuedBy } from './progress/rescued';
import { usualWaits } from './progress/usualWaits';

export function figureRoutes(api: Api, context: Context): void {
  const { db, now } = context;

  api.get(
    '/rescued',
    { schema: { summary: 'What the caller has rescued and earned so far', response: { 200: rescuedSchema } } },
    ({ caller }) => rescuedBy(db, caller.user.id),
  );

  api.get(
    '/usual-waits',
    {
      config: { access: 'any account' },
      schema: { summary: 'How long review and payment usually take', response: { 200: usualWaitsSchema } },
    },
    () => usualWaits(db, now()),
  );

  api.get(
    '/figures',
    { config: { access: 'reviewer' }, schema: { summary: "The program's figures", response: { 200: figuresSchema } } },
    ({ caller }) => currentFigures(context, dateInZone(now(), caller.user.timeZone)),
  );
}
