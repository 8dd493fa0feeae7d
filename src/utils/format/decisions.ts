import { formatDate } from '../domain/calendarDate';
import { LIMITS } from '../domain/limits';
import { formatCents } from '../domain/money/money';
import type { Submission } from '../domain/schemas/submissions';
import type { Correction } from '../domain/submissions/corrections';
import { nounOf } from '../domain/wording/submissionWording';
import { photosOf } from './submissions';

export type Notice = { title: string; message: string };

export function sentences(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join('\n');
}

export function retakeAdvice(photoName: string | undefined): string | undefined {
  return photoName && `Photo to retake: ${photoName}`;
}

/** Its place among the submission's photos, or -1 where the reviewer named none. */
export function unreadablePhotoIndex(submission: Submission): number {
  return photosOf(submission).findIndex(({ photoKey }) => photoKey === submission.rejectPhotoKey);
}

/** Why an approval paid other than what was claimed. Null where there is nothing to explain. */
export function approvalNotice(submission: Submission): Notice | null {
  const { status, rewardCents, approvalNote } = submission;
  if (status !== 'approved') return null;
  const items = submission.kind === 'claim' ? submission.items : [{ rewardCents, declined: false, productName: '' }];
  const claimedCents = items.reduce((sum, item) => sum + item.rewardCents, 0);
  const declined = items.filter((item) => item.declined);
  const message = sentences(
    ...declined.map((item) => `Not accepted: ${item.productName} (${formatCents(item.rewardCents)})`),
    approvalNote,
  );
  if (claimedCents === rewardCents) return message ? { title: 'From the reviewer', message } : null;
  return {
    title: `${rewardCents < claimedCents ? 'Lowered' : 'Raised'} from ${formatCents(claimedCents)}`,
    message: message || 'The reviewer changed the reward, and left no note.',
  };
}

/** How long a pending or rejected submission can still be corrected, or why it cannot. */
export function correctionTerms(submission: Submission, { isOpen, lastDay }: Correction): string | null {
  const { kind, status, replacedBy, replacementsLeft } = submission;
  if (replacedBy || (status !== 'pending' && status !== 'rejected')) return null;
  if (replacementsLeft === 0) {
    return `This ${nounOf({ kind })} has been corrected ${LIMITS.replacementsInARow} times, which is the limit.`;
  }
  if (!isOpen) return lastDay && `The last day to correct it was ${formatDate(lastDay)}.`;
  const until = status === 'rejected' && lastDay && `You can send it again until ${formatDate(lastDay)}.`;
  return sentences(until, replacementsLeft === 1 && 'It can be corrected once more.') || null;
}
