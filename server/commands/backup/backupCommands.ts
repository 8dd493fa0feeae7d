import { resolve } from 'node:path';
import type { Command } from 'commander';

export function backupCommands(cli: Command): void {
  cli
    .command('backup')
    .description('copy the database and the photos into a new folder; safe while serving')
    .argument('<folder>', 'one that does not exist yet, or is empty')
    .action(async (folder: string) => (await import('./backUp')).backUp(resolve(folder)));
  cli
    .command('restore')
    .description('restore a backup into an empty DATA_DIR and DATABASE_URL, then audit')
    .argument('<folder>', 'the backup')
    .option(
      '--from <old>',
      'the data folder or postgres:// address that this replaces, to carry over what happened since',
    )
    .action(async (folder: string, { from }: { from?: string }) =>
      (await import('./restore')).restore(resolve(folder), from),
    );
}
