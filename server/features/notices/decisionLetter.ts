import { APP_PATHS } from '../../../src/utils/domain/appPaths';
import { formatCents } from '../../../src/utils/domain/money/money';
import { describeRepayment } from '../../../src/utils/domain/wording/moneyWording';
import { nounOf } from '../../../src/utils/domain/wording/submissionWording';
import { countOf } from '../../../src/utils/domain/wording/wording';
import type { Row } from '../../platform/database/tables';
import { type Addressee, balanceOf, dayOf, type Letter, linkTo, noMinimum, walletLink } from './letters';

export type Decided = Row<'submissions'> & {
  items: Pick<Row<'items'>, 'productName' | 'declined'>[];
  repaidCents: number;
  /** An approval of it was mailed, and has been reopened since. */
  wasToldApproved: boolean;
};

const MOST_LISTED = 20;

function newsOf(decided: Decided[]): string {
  const [only] = decided;
  if (only && decided.length === 1) {
    return `Your ${nounOf(only)} ${only.status === 'pending' ? 'is being reviewed again' : `was ${only.status}`}`;
  }
  const several = `${decided.length} of your submissions`;
  const pendingCount = decided.filter(({ status }) => status === 'pending').length;
  if (pendingCount === 0) return `${several} were reviewed`;
  return pendingCount === decided.length ? `${several} are being reviewed again` : `News of ${several}`;
}

function subjectOf(decided: Decided[]): string {
  const approved = decided.filter(({ status }) => status === 'approved');
  const earned = formatCents(approved.reduce((sum, { rewardCents }) => sum + rewardCents, 0));
  const news = newsOf(decided);
  return approved.length > 0 ? `${news}: you earned ${earned}` : news;
}

/** "Rye bread and 2 other items". */
function named([first, ...others]: Decided['items']): string {
  return others.length > 0
    ? `${first?.productName} and ${countOf(others.length, 'other item')}`
    : `${first?.productName}`;
}

function describe(to: Addressee, submission: Decided): string {
  const { id, kind, status, rewardCents, repaidCents, items, storeName, submittedAt } = submission;
  const [kept, declined] = [items.filter((item) => !item.declined), items.filter((item) => item.declined)];
  const unapproved = status === 'pending' ? 'Being reviewed again' : 'Rejected';
  const outcome = status === 'approved' ? `Approved, ${formatCents(rewardCents)}` : unapproved;
  const what = kept.length > 0 ? ` for ${named(kept)}` : '';
  const note = status === 'approved' ? submission.approvalNote : submission.rejectNote;
  return [
    `${outcome}: your ${nounOf(submission)} of ${dayOf(to, submittedAt)}${what}, at ${storeName}.`,
    repaidCents > 0 && describeRepayment(rewardCents, repaidCents),
    declined.length > 0 && `Declined: ${named(declined)}.`,
    submission.wasToldApproved && 'A reviewer took back its earlier approval, and that reward left your balance.',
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
      hasMoneyLeft ? noMinimum(to) : balanceOf(to),
      walletLink(to),
      'You can turn off mail about decisions in Settings.',
    ],
  };
}
