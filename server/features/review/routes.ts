import { pageQuerySchema } from '../../../src/utils/domain/schemas/fields';
import {
  approvalSchema,
  rejectionSchema,
  reopeningSchema,
  reviewQuerySchema,
  reviewSchema,
  revisedSchema,
} from '../../../src/utils/domain/schemas/review';
import {
  DESK_HEADER,
  decisionsSchema,
  deskHeadersSchema,
  nextRequestSchema,
  nextSchema,
  queueQuerySchema,
  queueSchema,
  shopperSchema,
  suspensionSchema,
} from '../../../src/utils/domain/schemas/staff';
import type { Context } from '../../platform/context';
import { type Api, idParams, noContent } from '../../platform/http/api';
import type { Caller } from '../accounts/signIn/sessions';
import { type Holder, releaseHolds } from '../submissions/queueEntries';
import { approve, reject } from './desk/decide';
import { reopen } from './desk/reopen';
import { showReview } from './desk/review';
import { holdNext } from './queue/holds';
import { decisionsPage, queuePage } from './queue/queue';
import { changeSuspension, showShopper } from './shoppers';

const config = { access: 'reviewer' } as const;

function holderOf({ caller, headers }: { caller: Caller; headers: { [DESK_HEADER]?: string } }): Holder {
  return { reviewerId: caller.user.id, deskId: headers[DESK_HEADER] };
}

function queueRoutes(api: Api, context: Context): void {
  api.get(
    '/review/queue',
    {
      config,
      schema: {
        summary: "Other people's pending submissions, oldest first",
        querystring: queueQuerySchema,
        response: { 200: queueSchema },
      },
    },
    ({ caller, query }) => queuePage(context, caller.user.id, query),
  );

  api.post(
    '/review/next',
    {
      config,
      schema: {
        summary: 'Hold the oldest submission that no other reviewer holds',
        headers: deskHeadersSchema,
        body: nextRequestSchema.nullish(),
        response: { 200: nextSchema },
      },
    },
    (request) => holdNext(context, holderOf(request), request.body ?? {}),
  );

  api.delete(
    '/review/holds',
    {
      config,
      schema: {
        summary: "Let go of the caller's holds, or of one desk's",
        headers: deskHeadersSchema,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await releaseHolds(context.db, holderOf(request));
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/review/decisions',
    {
      config,
      schema: { summary: 'Decisions, newest first', querystring: pageQuerySchema, response: { 200: decisionsSchema } },
    },
    ({ caller, query }) => decisionsPage(context.db, caller.user.id, query.cursor),
  );
}

function decisionRoutes(api: Api, context: Context): void {
  const decision = { params: idParams, response: { 200: revisedSchema } };

  api.get(
    '/review/:id',
    {
      config,
      schema: {
        summary: 'A submission with its reading, warnings and shopper. Opening it holds it',
        params: idParams,
        querystring: reviewQuerySchema,
        headers: deskHeadersSchema,
        response: { 200: reviewSchema },
      },
    },
    (request) => {
      const { caller, params, query } = request;
      return showReview(context, caller, params.id, query.hold === 'false' ? null : holderOf(request));
    },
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

  api.post(
    '/review/:id/reopen',
    {
      config,
      schema: { ...decision, summary: 'Undo a decision', headers: deskHeadersSchema, body: reopeningSchema.nullish() },
    },
    (request) => reopen(context, request.caller, request.params.id, request.body ?? {}, holderOf(request)),
  );
}

function shopperRoutes(api: Api, context: Context): void {
  const shopper = { params: idParams, response: { 200: shopperSchema } };

  api.get(
    '/review/shoppers/:id',
    { config, schema: { ...shopper, summary: 'A shopper, with their submissions and linked accounts' } },
    ({ caller, params }) => showShopper(context.db, caller, params.id),
  );

  api.post(
    '/review/shoppers/:id/suspend',
    {
      config,
      schema: {
        ...shopper,
        summary: 'Suspend a shopper, and any chosen linked accounts',
        body: suspensionSchema.nullish(),
      },
    },
    ({ caller, params, body }) => changeSuspension(context, caller, { userId: params.id, isSuspended: true, ...body }),
  );

  api.post(
    '/review/shoppers/:id/restore',
    { config, schema: { ...shopper, summary: 'End a suspension' } },
    ({ caller, params }) => changeSuspension(context, caller, { userId: params.id, isSuspended: false }),
  );
}

export function reviewRoutes(api: Api, context: Context): void {
  for (const routes of [queueRoutes, decisionRoutes, shopperRoutes]) routes(api, context);
}
