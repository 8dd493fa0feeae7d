import { pipeline } from 'node:stream/promises';
import { Argument, type Command } from 'commander';
import { EXPORTS } from '../../features/figures/exports/exports';
import { inSnapshot } from '../../platform/database/snapshot';
import { OperatorError } from '../../platform/operatorError';
import { withDatabase } from '../command';

async function print(chunks: AsyncIterable<string>): Promise<void> {
  try {
    await pipeline(chunks, process.stdout, { end: false });
  } catch (error) {
    const { code, syscall, message } = error as NodeJS.ErrnoException;
    // A reader such as `head` has had all that it wants.
    if (code === 'EPIPE') return;
    throw syscall === 'write' ? new OperatorError(`The export is not complete: ${message}`) : error;
  }
}

export function exportCommand(cli: Command): void {
  cli
    .command('export')
    .description('write a table as CSV on standard output')
    .addArgument(new Argument('<table>').choices(Object.keys(EXPORTS)))
    .action((table: keyof typeof EXPORTS) =>
      withDatabase((db) => inSnapshot(db, (snapshot) => print(EXPORTS[table](snapshot))), { say: console.error }),
    );
}
