import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/tables';
import { MINUTE_MS, shifted } from '../../platform/time';
import {
  bankAccountLetter,
  newAddressLetter,
  oldAddressLetter,
  passkeyLetter,
  restoredLetter,
  suspendedLetter,
} from './accountLetters';
import { hasMoneyLeft } from './closing';
import { tellDecisions } from './decisions';
import { deliver, deliverTo, findAddressee, type Outcome } from './deliver';
import {
  type Addressee,
  budgetLetter,
  failedLetter,
  type Letter,
  moneyLeftLetter,
  paidLetter,
  paidTwinLetter,
} from './letters';
import { repaidCents } from './toldOfMoney';

type Notice = Row<'notices'>;

/** For a notice that waits on the operator: for a support address, or for its shopper to be restored. */
const LOOK_AGAIN_MS = 5 * MINUTE_MS;

async function tellOperator(context: Context, notice: Notice): Promise<Outcome> {
  const program = await context.db.selectFrom('program').selectAll().executeTakeFirstOrThrow();
  const { budgetCents, budgetUsedCents, supportEmail } = program;
  const letter =
    notice.kind === 'paid_twin'
      ? paidTwinLetter(notice, context.publicUrl)
      : budgetCents !== null && budgetLetter(notice, budgetCents, budgetUsedCents ?? 0);
  if (!letter) return 'needless';
  if (!supportEmail) return { until: shifted(context.now(), LOOK_AGAIN_MS) };
  return deliver(context, supportEmail, letter, notice.id);
}

async function letterFor({ db, now }: Context, to: Addressee, notice: Notice): Promise<Letter | null> {
  if (notice.kind === 'bank_account') return bankAccountLetter(to, notice);
  if (notice.kind === 'passkey') return passkeyLetter(to, notice);
  if (notice.kind === 'suspended') return to.user.suspendedAt ? suspendedLetter(to, notice) : null;
  if (notice.kind === 'restored') return to.user.suspendedAt ? null : restoredLetter(to);
  if (notice.kind === 'new_address') return newAddressLetter(to, notice);
  if (notice.kind === 'old_address') {
    const holder = await db.selectFrom('users').select('id').where('email', '=', notice.subject).executeTakeFirst();
    return holder?.id === to.user.id ? null : oldAddressLetter(to, notice, holder !== undefined);
  }
  if (notice.kind === 'money_left') return hasMoneyLeft(to, now()) ? moneyLeftLetter(to) : null;

  const payout = await db
    .selectFrom('payouts')
    .selectAll()
    .select(repaidCents('payouts'))
    .where('id', '=', notice.subject)
    .executeTakeFirstOrThrow();
  if (notice.kind === 'payout_failed') return failedLetter(to, payout);
  // A bank may have returned it while the mail waited.
  return payout.status === 'paid' ? paidLetter(to, payout) : null;
}

/** Makes one try at a notice, in the words that are true now. */
export async function tell(context: Context, notice: Notice): Promise<Outcome> {
  if (!notice.userId) return tellOperator(context, notice);
  if (notice.kind === 'decision' || notice.kind === 'reopened') return tellDecisions(context, notice);

  const to = await findAddressee(context, notice.userId);
  const letter = await letterFor(context, to, notice);
  if (!letter) return 'needless';
  if (notice.kind === 'money_left' && to.user.suspendedAt) return { until: shifted(context.now(), LOOK_AGAIN_MS) };
  const email = notice.kind === 'old_address' ? notice.subject : to.user.email;
  return deliverTo(context, { ...to, user: { ...to.user, email } }, letter, notice.id);
}
