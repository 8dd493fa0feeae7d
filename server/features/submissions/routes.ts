import { pageOf } from '../../../src/utils/domain/schemas/fields';
import { homeSchema } from '../../../src/utils/domain/schemas/home';
import { claimRequestSchema, shelfieRequestSchema } from '../../../src/utils/domain/schemas/submissionRequests';
import {
  type Claim,
  claimSchema,
  historyQuerySchema,
  type Shelfie,
  type Submission,
  shelfieSchema,
  submissionRowSchema,
} from '../../../src/utils/domain/schemas/submissions';
import type { Context } from '../../platform/context';
import { type Api, idParams } from '../../platform/http/api';
import { notFound } from '../../platform/http/apiError';
import { storedOrInvalid } from '../../platform/http/repeatedId';
import type { Caller } from '../accounts/signIn/sessions';
import { canSee } from '../accounts/signIn/sessions';
import { rewardHistory } from '../money/ledger/repayments';
import { historyPage, latestSubmissions } from './lists';
import { findCorrectionId } from './replacing';
import { submitClaim } from './sending/claims';
import { submitShelfie } from './sending/shelfies';
import { deleteSubmission } from './settle';
import { findOwn, findStored, toSubmission } from './storedSubmissions';

export function submissionRoutes(api: Api, context: Context): void {
  const { db } = context;

  async function show(caller: Caller, kind: Submission['kind'], id: string): Promise<Submission> {
    const stored = await findStored(db, id);
    const isShown = stored?.submission.kind === kind && stored.submission.status !== 'deleted';
    if (!isShown || !canSee(caller.user, stored.submission.userId)) throw notFound();
    return {
      ...toSubmission(stored),
      ...(stored.submission.revision > 0 && (await rewardHistory(db, id))),
      ...(stored.submission.replacedBy && { correctionId: await findCorrectionId(db, stored.submission) }),
    };
  }

  api.get(
    '/home',
    { schema: { summary: 'Balances, the program and the latest submissions', response: { 200: homeSchema } } },
    async ({ caller: { user, program, isBudgetSpent } }) => ({
      user,
      program,
      latest: await latestSubmissions(db, { userId: user.id }),
      budgetSpent: isBudgetSpent,
    }),
  );

  api.post(
    '/claims',
    {
      attachValidation: true,
      schema: { summary: 'Submit a claim', body: claimRequestSchema, response: { 200: claimSchema } },
    },
    (request) =>
      (request.validationError
        ? storedOrInvalid(request, (id) => findOwn(db, { id, kind: 'claim', userId: request.caller.user.id }))
        : submitClaim(context, request.caller, request.body)) as Promise<Claim>,
  );

  api.get(
    '/claims/:id',
    { schema: { summary: 'A claim', params: idParams, response: { 200: claimSchema } } },
    ({ caller, params }) => show(caller, 'claim', params.id) as Promise<Claim>,
  );

  api.delete(
    '/claims/:id',
    { schema: { summary: 'Delete a pending claim', params: idParams, response: { 200: claimSchema } } },
    ({ caller, params }) =>
      deleteSubmission(context, { id: params.id, kind: 'claim', userId: caller.user.id }) as Promise<Claim>,
  );

  api.post(
    '/shelfies',
    {
      attachValidation: true,
      schema: { summary: 'Submit a Shelfie', body: shelfieRequestSchema, response: { 200: shelfieSchema } },
    },
    (request) =>
      (request.validationError
        ? storedOrInvalid(request, (id) => findOwn(db, { id, kind: 'shelfie', userId: request.caller.user.id }))
        : submitShelfie(context, request.caller, request.body)) as Promise<Shelfie>,
  );

  api.get(
    '/shelfies/:id',
    { schema: { summary: 'A Shelfie', params: idParams, response: { 200: shelfieSchema } } },
    ({ caller, params }) => show(caller, 'shelfie', params.id) as Promise<Shelfie>,
  );

  api.delete(
    '/shelfies/:id',
    { schema: { summary: 'Delete a pending Shelfie', params: idParams, response: { 200: shelfieSchema } } },
    ({ caller, params }) =>
      deleteSubmission(context, { id: params.id, kind: 'shelfie', userId: caller.user.id }) as Promise<Shelfie>,
  );

  api.get(
    '/submissions',
    {
      schema: {
        summary: 'Your claims and Shelfies, newest first',
        querystring: historyQuerySchema,
        response: { 200: pageOf(submissionRowSchema) },
      },
    },
    ({ caller, query }) => historyPage(db, caller.user.id, query),
  );
}
