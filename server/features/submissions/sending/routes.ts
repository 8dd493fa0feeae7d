import { claimRequestSchema, shelfieRequestSchema } from '../../../../src/utils/domain/schemas/submissionRequests';
import { closedIdSchema } from '../../../../src/utils/domain/schemas/submissions';
import type { Context } from '../../../platform/context';
import { type Api, idParams, noContent } from '../../../platform/http/api';
import { submitClaim } from './claims';
import { closeId } from './closedIds';
import { submitShelfie } from './shelfies';

/** What an outbox asks about a submission, without sending it. */
export function outboxRoutes(api: Api, context: Context): void {
  api.post(
    '/submissions/:id/close',
    {
      schema: {
        summary: 'Refuse any later claim or Shelfie of yours under this id, unless one has arrived',
        params: idParams,
        response: { 200: closedIdSchema },
      },
    },
    async ({ caller, params }) => ({ submission: await closeId(context.db, { ...params, userId: caller.user.id }) }),
  );

  api.post(
    '/claims/check',
    { schema: { summary: 'Whether a claim would be taken', body: claimRequestSchema, response: { 204: noContent } } },
    async ({ caller, body }, reply) => {
      await submitClaim(context, caller, body, 'check');
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/shelfies/check',
    {
      schema: { summary: 'Whether a Shelfie would be taken', body: shelfieRequestSchema, response: { 204: noContent } },
    },
    async ({ caller, body }, reply) => {
      await submitShelfie(context, caller, body, 'check');
      return reply.code(204).send(null);
    },
  );
}
