import { APP_PATHS } from '../../../src/utils/domain/appPaths';
import { formatCents } from '../../../src/utils/domain/money/money';
import { nounOf } from '../../../src/utils/domain/wording/submissionWording';
import { countOf } from '../../../src/utils/domain/wording/wording';
import type { Row } from '../../platform/database/tables';
import { type Addressee, dayOf, type Letter, linkTo, noMinimum } from './letters';

type Decided = Row<'submissions'>;

const MOST_LISTED = 20;

function subjectOf(decided: Decided[]): string {
  const approved = decided.filter(({ status }) => status === 'approved');
  const earned = formatCents(approved.reduce((sum, { rewardCents }) => sum + rewardCents, 0));
  const [only] = decided;
  const news =
    only && decided.length === 1
      ? `Your ${nounOf(only)} was ${only.status}`
      : `${decided.length} of your submissions were reviewed`;
  return approved.length > 0 ? `${news}: you earned ${earned}` : news;
}

function describe(to: Addressee, submission: Decided): string {
  const { id, kind, status, rewardCents, productName, itemCount, storeName, submittedAt } = submission;
  const outcome = status === 'approved' ? `Approved, ${formatCents(rewardCents)}` : 'Rejected';
  const others = itemCount > 1 ? ` and ${countOf(itemCount - 1, 'other item')}` : '';
  const note = status === 'approved' ? submission.approvalNote : submission.rejectNote;
  return [
    `${outcome}: your ${nounOf(submission)} of ${dayOf(to, submittedAt)} for ${productName}${others}, at ${storeName}.`,
    note && `The reviewer wrote: ${note}`,
    linkTo(to, 'See it', APP_PATHS.submission(kind, id)),
  ]
    .filter(Boolean)
    .join('\n');
}

export function decisionLetter(to: Addressee, decided: Decided[], hasMoneyLeft: boolean): Letter {
  return {
    subject: subjectOf(decided),
    paragraphs: [
      ...decided.slice(0, MOST_LISTED).map((submission) => describe(to, submission)),
      decided.length > MOST_LISTED && `Your History has the other ${decided.length - MOST_LISTED}.`,
      hasMoneyLeft ? noMinimum(to) : `You have ${formatCents(to.user.availableCents)} available.`,
      linkTo(to, 'Your Wallet', APP_PATHS.wallet),
      'You can turn off mail about decisions in Settings.',
    ],
  };
}
