import { formatCents } from '../../../../src/utils/domain/money/money';
import { maxRewardCents, unitCount } from '../../../../src/utils/domain/money/rewards';
import type { Approval, Rejection, Revised } from '../../../../src/utils/domain/schemas/review';
import { submissionPhotos } from '../../../../src/utils/domain/submissions/submissionPhotos';
import { countOf } from '../../../../src/utils/domain/wording/wording';
import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { fieldError } from '../../../platform/http/apiError';
import type { Caller } from '../../accounts/signIn/sessions';
import { withUserLocked } from '../../accounts/users';
import { addRecord } from '../../records/records';
import { settleSubmission } from '../../submissions/settle';
import { toSubmission } from '../../submissions/storedSubmissions';
import { findDecidable } from '../access';
import { awaitReadings } from '../judging/evidence';
import { approveClaim } from './approveClaim';
import { lastTwinRefusal } from './rejectedTwin';

type Items = Row<'items'>[];
type Grant = { rewardCents: number; declinedItems: number[]; approvalNote: string | null };

/** From the items, whose rewards no decision changes. */
function submittedCents(items: Items): number {
  return items.reduce((sum, item) => sum + item.rewardCents, 0);
}

export function mostAllowed(items: Items, { program }: Caller): number {
  return maxRewardCents(unitCount(items), submittedCents(items), program);
}

function standardNote(fromCents: number, toCents: number, declinedCount: number): string | null {
  const changes = [
    declinedCount > 0 && `declined ${countOf(declinedCount, 'item')}`,
    toCents < fromCents && `lowered the reward from ${formatCents(fromCents)} to ${formatCents(toCents)}`,
  ].filter(Boolean);
  return changes.length > 0 ? `The reviewer ${changes.join(' and ')}.` : null;
}

function grantFor(items: Items, approval: Approval, reviewer: Caller): Grant {
  const declinedItems = [...new Set(approval.declinedItems)].sort((a, b) => a - b);
  if (declinedItems.some((index) => index >= items.length)) {
    throw fieldError(
      'invalid',
      'declinedItems',
      `This submission has ${countOf(items.length, 'item')}, counted from 0.`,
    );
  }
  const accepted = items.filter(({ position }) => !declinedItems.includes(position));
  if (accepted.length === 0) throw fieldError('invalid', 'declinedItems', 'To decline every item, reject it instead.');

  const { rewardCents = submittedCents(accepted), note } = approval;
  const mostCents = mostAllowed(accepted, reviewer);
  if (rewardCents > mostCents) {
    throw fieldError('invalid', 'rewardCents', `The reward can be at most ${formatCents(mostCents)}.`);
  }
  const approvalNote = note ?? standardNote(submittedCents(items), rewardCents, declinedItems.length);
  return { rewardCents, declinedItems, approvalNote };
}

function describe(
  items: Items,
  { rewardCents, declinedItems }: Grant,
  { distinctFrom }: Approval,
  isUnread: boolean,
): string {
  return [
    `${formatCents(rewardCents)} (submitted at ${formatCents(submittedCents(items))})`,
    ...declinedItems.map((index) => `item ${index + 1} declined`),
    ...[...new Set(distinctFrom)].map((id) => `another receipt than ${id}`),
    ...(isUnread ? ['receipt unread'] : []),
  ].join(', ');
}

export async function approve(context: Context, reviewer: Caller, id: string, approval: Approval): Promise<Revised> {
  const { db, now } = context;
  const stored = await findDecidable(db, reviewer, id);
  const submission = toSubmission(stored);
  const { userId } = submission;
  const reviewerId = reviewer.user.id;
  const grant = grantFor(stored.items, approval, reviewer);
  if (submission.status === 'pending') await awaitReadings(context, stored);

  return withUserLocked(db, userId, (trx) => {
    const settle = async (isUnread: boolean): Promise<Revised> => {
      const outcome = { status: 'approved', reviewerId, ...grant } as const;
      const approved = await settleSubmission(trx, id, outcome, now(), approval.revision);
      const facts = { detail: describe(stored.items, grant, approval, isUnread), note: approval.note };
      await addRecord(trx, { userId: reviewerId }, { action: 'approved', userId, submissionId: id, ...facts }, now());
      return approved;
    };
    return submission.kind === 'claim' ? approveClaim(trx, submission, approval, settle, now()) : settle(false);
  });
}

export async function reject(context: Context, reviewer: Caller, id: string, rejection: Rejection): Promise<Revised> {
  const { db, now } = context;
  const { reason, note, photoKey = null, despiteRejectedTwin, revision } = rejection;
  const submission = toSubmission(await findDecidable(db, reviewer, id));
  const { userId } = submission;
  const reviewerId = reviewer.user.id;
  if (photoKey && !submissionPhotos(submission).some(({ key }) => key === photoKey)) {
    throw fieldError('invalid', 'photoKey', "That is not one of this submission's photos.");
  }

  return withUserLocked(db, userId, async (trx) => {
    const asksFirst = submission.kind === 'claim' && reason === 'duplicate' && !despiteRejectedTwin;
    const refusal = asksFirst && (await lastTwinRefusal(trx, submission));
    const why = { rejectReason: reason, rejectNote: note, rejectPhotoKey: photoKey };
    const rejected = await settleSubmission(trx, id, { status: 'rejected', reviewerId, ...why }, now(), revision);
    // Only now, so that a claim that was already decided is refused as that.
    if (refusal) throw refusal;
    const entry = { action: 'rejected', userId, submissionId: id, detail: reason, note } as const;
    await addRecord(trx, { userId: reviewerId }, entry, now());
    return rejected;
  });
}
