import type { Command } from 'commander';
import { formatCents } from '../../../src/utils/domain/money/money';
import { idField, noteField } from '../../../src/utils/domain/schemas/fields';
import { countOf } from '../../../src/utils/domain/wording/wording';
import { forfeitLine, sumForfeits } from '../../features/figures/forfeits';
import { type Audit, audit, type Mismatch, type Unsettled } from '../../features/money/ledger/audit';
import { settleAccount } from '../../features/money/ledger/settlements';
import { isUnreconciled, UNRECONCILED_MESSAGE } from '../../features/money/ledger/unreconciled';
import { uncomparedTwins } from '../../features/review/judging/approvedTwins';
import type { Db } from '../../platform/database/tables';
import type { PayoutRefusal } from '../../platform/database/tables/money';
import { jobsSetAside } from '../../platform/jobs/jobs';
import { checked, withDatabase } from '../command';

function describeMismatch(mismatch: Mismatch): string {
  const balances = (['pending', 'available'] as const).map((name) => {
    const [stored, ledger, records] = (['Stored', 'InLedger', 'InRecords'] as const).map((source) =>
      formatCents(mismatch[`${name}${source}`]),
    );
    return `${name} is ${stored} (ledger ${ledger}, records ${records})`;
  });
  return `MISMATCH for user ${mismatch.userId}: ${balances.join('; ')}`;
}

function describeAdvance({ id, email, amountCents, transferId }: Unsettled): string {
  const whose = email ?? 'deleted, or made after the backup that was restored';
  const how = transferId ? `by transfer ${transferId}` : 'taken over from another account of its mailbox';
  return `Paid beyond its rewards, account ${id} (${whose}): ${formatCents(amountCents)}, ${how}`;
}

function describeHeld({ id, amountCents, email, heldFor }: Audit['heldPayouts'][number]): string {
  return `Waits for staff: payout ${id}, ${formatCents(amountCents)} for ${email}. ${heldFor}. Run: payout release ID, or payout cancel ID`;
}

const REFUSALS: Record<PayoutRefusal, string> = {
  too_small: 'which is too small for Airwallex',
  too_large: 'which is over a limit at Airwallex',
  account_type: 'since Airwallex does not pay its type of account',
  called_off: 'since its last payout was called off',
};

function describeUnsendable({ id, email, amountCents, refusal }: Audit['unsendable'][number]): string {
  return `Cannot be sent to account ${id} (${email}): ${formatCents(amountCents)}, ${REFUSALS[refusal]}. Run settle before you pay it another way, since its owner can withdraw it until then`;
}

function describeStuck(payout: Audit['stuckPayouts'][number]): string {
  const { id, amountCents, status, createdAt, lastFault, ownerSuspendedAt } = payout;
  const obstacle = ownerSuspendedAt ? 'it waits while its account is suspended' : lastFault;
  const cause = status === 'requested' && obstacle ? ` (${obstacle})` : '';
  return `Stuck payout ${id}: ${formatCents(amountCents)}, ${status}, made ${createdAt}${cause}`;
}

function describeBudget({ storedCents, countedCents }: NonNullable<Audit['budgetMismatch']>): string {
  const figures = `${formatCents(storedCents ?? 0)} is recorded as used, and rewards add up to ${formatCents(countedCents)}`;
  return `MISMATCH in the budget: ${figures}. Setting it again with --budget-cents counts afresh.`;
}

function report(result: Audit, forfeitedCents: number): string[] {
  const { totals, mismatches, budgetMismatch, stuckPayouts, owedToErased, advances, unsendable } = result;
  return [
    `Pending: ${formatCents(totals.pendingCents)}`,
    `Owed:    ${formatCents(totals.availableCents + totals.onItsWayCents)} (${formatCents(totals.availableCents)} available, ${formatCents(totals.onItsWayCents)} on its way)`,
    `Paid:    ${formatCents(totals.paidCents)}`,
    ...(forfeitedCents > 0 ? [forfeitLine(forfeitedCents)] : []),
    ...owedToErased.map(
      ({ id, amountCents, transferId }) =>
        `Owed to deleted account ${id}: ${formatCents(amountCents)}${transferId ? `, from transfer ${transferId}` : ''}`,
    ),
    ...unsendable.map(describeUnsendable),
    ...advances.map(describeAdvance),
    ...result.heldPayouts.map(describeHeld),
    ...stuckPayouts.map(describeStuck),
    ...mismatches.map(describeMismatch),
    ...(budgetMismatch ? [describeBudget(budgetMismatch)] : []),
    mismatches.length === 0
      ? `Every balance agrees with the ledger (${countOf(totals.users, 'account')}).`
      : `Balances do not agree for ${countOf(mismatches.length, 'account')}.`,
  ];
}

/** What the server cannot put right by itself, though no balance is wrong for it. */
async function leftForStaff(db: Db): Promise<string[]> {
  return [
    ...(await uncomparedTwins(db)).map(
      ({ firstId, secondId }) => `May show one receipt, and both are approved: claims ${firstId} and ${secondId}`,
    ),
    ...(await jobsSetAside(db)).map(
      ({ kind, subject, failures, createdAt }) =>
        `Set aside: the job "${kind}" for ${subject}, which has failed ${failures} times since ${createdAt}`,
    ),
  ];
}

export async function runAudit(db: Db): Promise<void> {
  const isEarly = await isUnreconciled(db);
  const unknowable = isEarly && { owedToErased: [], unsendable: [], advances: [], stuckPayouts: [] };
  const result = { ...(await audit(db, new Date())), ...unknowable };
  console.log([...report(result, await sumForfeits(db)), ...(await leftForStaff(db))].join('\n'));
  if (isEarly) console.log(UNRECONCILED_MESSAGE);
  const unsettledCount = result.owedToErased.length + result.unsendable.length + result.advances.length;
  if (unsettledCount > 0) {
    console.log(`To be settled: ${countOf(unsettledCount, 'account')}. Record each with: settle ACCOUNT --note "HOW"`);
  }
  if (unsettledCount + result.mismatches.length > 0 || result.budgetMismatch) process.exitCode = 1;
}

async function runSettle(db: Db, userId: string, note: string): Promise<void> {
  const { amountCents } = await settleAccount(db, userId, note, new Date());
  const what = amountCents < 0 ? 'that it was owed is recorded as settled' : 'that it was paid is written off';
  console.log(`Account ${userId}: the ${formatCents(Math.abs(amountCents))} ${what}.`);
}

export function auditCommand(cli: Command): void {
  cli
    .command('audit')
    .description('check every balance against the ledger; exits with 1 on a mismatch or an account to settle')
    .action(() => withDatabase(runAudit));
}

export function settleCommand(cli: Command): void {
  cli
    .command('settle')
    .description('record how an account that the audit names was settled')
    .argument('<account>', 'its id, as the audit prints it', checked(idField))
    .requiredOption(
      '--note <text>',
      'how it was settled, such as the reference of a payment',
      checked(noteField('Say how it was settled.')),
    )
    .action((userId: string, { note }: { note: string }) => withDatabase((db) => runSettle(db, userId, note)));
}
