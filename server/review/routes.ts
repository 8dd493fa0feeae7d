import { pageOf, pageQuerySchema } from '../../src/utils/domain/schemas/fields';
import { approvalSchema, rejectionSchema, reviewSchema } from '../../src/utils/domain/schemas/review';
import { submissionRowSchema, submissionSchema } from '../../src/utils/domain/schemas/submissions';
import type { Context } from '../context';
import { type Api, idParams } from '../http/api';
import { queuePage } from '../submissions/lists';
import { approve, reject, showReview } from './review';

export function reviewRoutes(api: Api, context: Context): void {
  const config = { access: 'reviewer' } as const;
  const decision = { params: idParams, response: { 200: submissionSchema } };

  api.get(
    '/review/queue',
    {
      config,
      schema: {
        summary: "Other people's pending submissions, oldest first",
        querystring: pageQuerySchema,
        response: { 200: pageOf(submissionRowSchema) },
      },
    },
    ({ caller, query }) => queuePage(context.db, caller.user.id, query.cursor),
  );

  api.get(
    '/review/:id',
    {
      config,
      schema: {
        summary: 'A submission with its reading and warnings',
        params: idParams,
        response: { 200: reviewSchema },
      },
    },
    ({ caller, params }) => showReview(context, caller, params.id),
  );

  api.post(
    '/review/:id/approve',
    {
      config,
      schema: { ...decision, summary: 'Approve, at the submitted reward or another', body: approvalSchema.nullish() },
    },
    ({ caller, params, body }) => approve(context, caller, params.id, body ?? {}),
  );

  api.post(
    '/review/:id/reject',
    { config, schema: { ...decision, summary: 'Reject, with a reason and a note', body: rejectionSchema } },
    ({ caller, params, body }) => reject(context, caller, params.id, body),
  );
}
