import type { Command } from 'commander';
import { emailField } from '../../../src/utils/domain/schemas/account';
import { setReviewer } from '../../features/accounts/staff/reviewers';
import { commandActor } from '../../features/records/records';
import { checked, withDatabase } from '../command';

export function reviewerCommand(cli: Command): void {
  const reviewer = cli.command('reviewer').description('choose who reviews submissions');
  reviewer
    .command('add')
    .argument('<email>', 'the address need not have an account yet', checked(emailField))
    .action((address: string) =>
      withDatabase(async (db) => {
        await setReviewer(db, commandActor(), address, true, new Date());
        console.log(`${address} is a reviewer.`);
      }),
    );
  reviewer
    .command('remove')
    .argument('<email>', 'the account stays, as a shopper', checked(emailField))
    .action((address: string) =>
      withDatabase(async (db) => {
        const wasReviewer = await setReviewer(db, commandActor(), address, false, new Date());
        console.log(`${address} ${wasReviewer ? 'is no longer' : 'was not'} a reviewer.`);
      }),
    );
}
