import type { Command } from 'commander';
import { dateInZone } from '../../src/utils/domain/calendarDate';
import { inSnapshot } from '../database/snapshot';
import type { Db } from '../database/tables';
import { completeFigures } from '../operator/figures';
import { reportText } from '../operator/reportText';
import { withDatabase } from './command';

async function printReport(db: Db, json: boolean): Promise<void> {
  const today = dateInZone(new Date(), Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC');
  const figures = await inSnapshot(db, (snapshot) => completeFigures(snapshot, today));
  console.log(json ? JSON.stringify(figures, null, 2) : reportText(figures));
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
