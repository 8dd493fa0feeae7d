import type { Command } from 'commander';
import { countOf } from '../../../src/utils/domain/wording/wording';
import { reconcile } from '../../features/money/reconciliation/reconcile';
import type { Db } from '../../platform/database/tables';
import { OperatorError } from '../../platform/operatorError';
import { withDatabase } from '../command';
import { runAudit } from './auditCommand';
import { withAirwallex } from './withAirwallex';

/** Ends with an audit, which names any account that has been paid beyond its rewards. */
async function runReconcile(db: Db): Promise<void> {
  const result = await withAirwallex(db, (context) =>
    reconcile(context).catch((error: Error) => {
      throw new OperatorError(`Could not compare the payouts with Airwallex's transfers: ${error.message}`);
    }),
  );

  const { transferCount, adoptedCount, updatedCount, problems } = result;
  console.log(
    `Airwallex lists ${countOf(transferCount, 'transfer')} of this program. Recorded ${adoptedCount} that had no payout, and brought ${countOf(updatedCount, 'payout')} up to date.`,
  );
  for (const problem of problems) console.log(`CANNOT MEND: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
  await runAudit(db);
}

export function reconcileCommand(cli: Command): void {
  cli
    .command('reconcile')
    .description("compare every payout with Airwallex's transfers, then audit; exits with 1 on what it cannot mend")
    .action(() => withDatabase(runReconcile));
}
