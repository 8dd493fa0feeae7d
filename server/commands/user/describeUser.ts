import { formatCents } from '../../../src/utils/domain/money/money';
import { tidyLine } from '../../../src/utils/domain/typedText';
import { countOf } from '../../../src/utils/domain/wording/wording';
import { linkedAccounts, whatIsShared } from '../../features/accounts/links/links';
import { lastFault } from '../../features/money/ledger/audit';
import { isHeld } from '../../features/money/payouts/storedPayouts';
import { recordsAbout, type ShownRecord } from '../../features/records/records';
import { countsByStatus } from '../../features/submissions/lists';
import type { Db, Row } from '../../platform/database/tables';
import type { Timestamp } from '../../platform/time';
import { describeMoney } from './describeMoney';

type Part = string | false | null | undefined;

function minute(at: Timestamp): string {
  return `${at.slice(0, 10)} ${at.slice(11, 16)}`;
}

/** Whatever is stored, a line holds no escape, line break or change of direction for the terminal to obey. */
function line(...parts: Part[]): string {
  return parts.flatMap((part) => (part ? tidyLine(part) : [])).join('  ');
}

function section(title: string, lines: string[], most: number): string[] {
  const more = lines.length > most ? ['and more, which --all lists'] : [];
  return ['', title, ...[...lines.slice(0, most), ...more].map((text) => `  ${text}`)].concat(lines[0] ? [] : '  none');
}

async function submissionLines(db: Db, userId: string, most: number): Promise<string[]> {
  const submissions = await db
    .selectFrom('submissions')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('submittedAt', 'desc')
    .limit(most)
    .execute();
  return submissions.map((sent) =>
    line(
      minute(sent.submittedAt),
      sent.id,
      `${sent.kind}, ${sent.status}${sent.rejectReason ? ` (${sent.rejectReason})` : ''}`,
      formatCents(sent.rewardCents),
      `${sent.storeName}: ${sent.productName}${sent.itemCount > 1 ? ` and ${sent.itemCount - 1} more` : ''}`,
      sent.replacedBy && `replaced by ${sent.replacedBy}`,
      (sent.rejectNote ?? sent.approvalNote) && `note: ${sent.rejectNote ?? sent.approvalNote}`,
    ),
  );
}

async function payoutLines(db: Db, userId: string, most: number): Promise<string[]> {
  const payouts = await db
    .selectFrom('payouts')
    .selectAll()
    .select(lastFault)
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(most)
    .execute();
  return payouts.map(({ status, paidAt, failedAt, ...payout }) =>
    line(
      minute(payout.createdAt),
      payout.id,
      `${formatCents(payout.amountCents)}${payout.accountLast4 ? ` to ${payout.accountLast4}` : ''}`,
      status === 'requested' && `not yet sent${payout.lastFault ? ` (${payout.lastFault})` : ''}`,
      isHeld({ status, ...payout }) && `waits for staff. ${payout.heldFor}`,
      status === 'requested' && payout.calledOffAt && 'being called off',
      status === 'processing' && 'sent, and not yet paid',
      status === 'paid' && `paid ${paidAt ? minute(paidAt) : ''}`,
      status === 'failed' && `failed, and back in the balance ${failedAt ? minute(failedAt) : ''}`,
      payout.failureReason,
      payout.providerRef && `transfer ${payout.providerRef}`,
    ),
  );
}

function recordLine(record: ShownRecord): string {
  const { actorId, actorEmail, actorLogin } = record;
  const who = actorId ? (actorEmail ?? `deleted account ${actorId}`) : `${actorLogin} (by command)`;
  return line(
    minute(record.at),
    `${record.action.replaceAll('_', ' ')} by ${who}`,
    record.submissionId,
    record.detail,
    record.note,
  );
}

/** Lists hold the latest `most` rows. */
export async function describeUser(db: Db, user: Row<'users'>, most: number, now: Date): Promise<string> {
  const counts = await countsByStatus(db, user.id);
  const links = await linkedAccounts(db, user.id);
  const termsChanges = (await recordsAbout(db, null, most + 1)).filter(({ at }) => at >= user.createdAt);
  const tally = `${counts.pendingCount} pending, ${counts.approvedCount} approved, ${counts.rejectedCount} rejected`;
  const linkLines = links.map((link) =>
    line(link.email, link.name, `by ${whatIsShared([link])}`, link.suspendedAt && 'suspended'),
  );
  return [
    line(user.email, user.displayName),
    line(`A ${user.role} since ${minute(user.createdAt)}, with the id ${user.id}. Times are in UTC.`),
    ...(user.suspendedAt ? [`SUSPENDED since ${minute(user.suspendedAt)}`] : []),
    ...(user.deletionRequestedAt ? [`BEING DELETED since ${minute(user.deletionRequestedAt)}`] : []),
    '',
    ...(await describeMoney(db, user, countOf(counts.pendingCount, 'submission'), now)),
    ...section('Linked accounts', linkLines, most),
    ...section(`Submissions (${tally})`, await submissionLines(db, user.id, most + 1), most),
    ...section('Payouts', await payoutLines(db, user.id, most + 1), most),
    ...section('Records', (await recordsAbout(db, user.id, most + 1)).map(recordLine), most),
    ...section('Changes of terms since the account was made', termsChanges.map(recordLine), most),
  ].join('\n');
}
