import { formatCents } from '../../src/utils/domain/money';
import { countOf } from '../../src/utils/domain/wording';
import type { Db } from '../database/tables';
import { type Audit, audit, type Mismatch } from '../ledger/audit';

function describeMismatch(mismatch: Mismatch): string {
  const balances = (['pending', 'available'] as const).map((name) => {
    const [stored, ledger, records] = (['Stored', 'InLedger', 'InRecords'] as const).map((source) =>
      formatCents(mismatch[`${name}${source}`]),
    );
    return `${name} is ${stored} (ledger ${ledger}, records ${records})`;
  });
  return `MISMATCH for user ${mismatch.userId}: ${balances.join('; ')}`;
}

function report({ totals, mismatches, stuckPayouts, owedToErased }: Audit): string[] {
  return [
    `Pending: ${formatCents(totals.pendingCents)}`,
    `Owed:    ${formatCents(totals.availableCents + totals.onItsWayCents)} (${formatCents(totals.availableCents)} available, ${formatCents(totals.onItsWayCents)} on its way)`,
    `Paid:    ${formatCents(totals.paidCents)}`,
    ...owedToErased.map(
      (user) =>
        `Owed to deleted account ${user.id}: ${formatCents(user.availableCents)}, from transfer ${user.transferId}`,
    ),
    ...stuckPayouts.map(
      (payout) =>
        `Stuck payout ${payout.id}: ${formatCents(payout.amountCents)}, ${payout.status}, made ${payout.createdAt}`,
    ),
    ...mismatches.map(describeMismatch),
    mismatches.length === 0
      ? `Every balance agrees with the ledger (${countOf(totals.users, 'account')}).`
      : `Balances do not agree for ${countOf(mismatches.length, 'account')}.`,
  ];
}

export async function runAudit(db: Db): Promise<void> {
  const result = await audit(db, new Date());
  console.log(report(result).join('\n'));
  if (result.mismatches.length > 0) process.exitCode = 1;
}
