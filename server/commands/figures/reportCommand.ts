import type { Command } from 'commander';
import { dateInZone } from '../../../src/utils/domain/calendarDate';
import { completeReport } from '../../features/figures/figures';
import { reportText } from '../../features/figures/reportText';
import { inSnapshot } from '../../platform/database/snapshot';
import type { Db } from '../../platform/database/tables';
import { withDatabase } from '../command';

async function printReport(db: Db, json: boolean): Promise<void> {
  const today = dateInZone(new Date(), Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC');
  const report = await inSnapshot(db, (snapshot) => completeReport(snapshot, today));
  console.log(json ? JSON.stringify(report, null, 2) : reportText(report));
}

export function reportCommand(cli: Command): void {
  cli
    .command('report')
    .description("print the program's figures")
    .option('--json', 'as JSON, with nothing else on standard output', false)
    .action(({ json }: { json: boolean }) =>
      withDatabase((db) => printReport(db, json), { say: json ? console.error : console.log }),
    );
}
