import type { Command } from 'commander';
import { emailField } from '../../../src/utils/domain/schemas/account';
import { noteField } from '../../../src/utils/domain/schemas/fields';
import { cutLink } from '../../features/accounts/links/cutLink';
import { changeAddress } from '../../features/accounts/staff/changeAddress';
import { setSuspended } from '../../features/accounts/staff/suspension';
import { commandActor } from '../../features/records/records';
import type { Db, Row } from '../../platform/database/tables';
import { OperatorError } from '../../platform/operatorError';
import { checked, withDatabase } from '../command';
import { describeUser } from './describeUser';

const USUAL_ROWS = 20;

async function requireUser(db: Db, email: string): Promise<Row<'users'>> {
  const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (!user) throw new OperatorError(`No account has the address ${email}.`);
  return user;
}

function withUser(email: string, work: (db: Db, user: Row<'users'>) => Promise<string>): Promise<void> {
  return withDatabase(async (db) => console.log(await work(db, await requireUser(db, email))));
}

export function userCommand(cli: Command): void {
  const user = cli
    .command('user')
    .description('look up, suspend or restore one account, change its address or cut a link');
  const address = checked(emailField);

  user
    .command('show')
    .description('print its balances, links, submissions, payouts and records')
    .argument('<email>', "the account's address", address)
    .option('--all', `list everything, and not only the latest ${USUAL_ROWS} of each`)
    .action((email: string, { all }: { all?: boolean }) =>
      withUser(email, (db, found) => describeUser(db, found, all ? Number.MAX_SAFE_INTEGER : USUAL_ROWS, new Date())),
    );

  user
    .command('suspend')
    .description('stop it from submitting, withdrawing, reviewing and being deleted')
    .argument('<email>', "the account's address", address)
    .option('--note <text>', 'why, for other staff', checked(noteField('Say why, or leave the note out.')))
    .action((email: string, { note }: { note?: string }) =>
      withUser(email, async (db, { id: userId }) =>
        (await setSuspended(db, commandActor(), { userId, isSuspended: true, note }, new Date()))
          ? `${email} is suspended. Any payout that has not been sent will wait.`
          : `${email} was already suspended, so nothing was changed.`,
      ),
    );

  user
    .command('restore')
    .description('end its suspension')
    .argument('<email>', "the account's address", address)
    .action((email: string) =>
      withUser(email, async (db, { id: userId }) =>
        (await setSuspended(db, commandActor(), { userId, isSuspended: false }, new Date()))
          ? `${email} is restored.`
          : `${email} was not suspended.`,
      ),
    );

  user
    .command('unlink')
    .description('treat two linked accounts as two people, who share no limit, turn or warning')
    .argument('<email>', "one account's address", address)
    .argument('<other>', "the other's", address)
    .action((email: string, other: string) =>
      withUser(email, async (db, found) => {
        await cutLink(db, commandActor(), found, await requireUser(db, other), new Date());
        return `${email} and ${other} are no longer linked. A payout that waits for staff still needs: payout release`;
      }),
    );

  user
    .command('set-email')
    .description('give it a new address, and sign it out everywhere')
    .argument('<old>', 'its present address', address)
    .argument('<new>', 'an address that has no account', address)
    .action((from: string, to: string) =>
      withUser(from, async (db, { id: userId }) => {
        await changeAddress(db, commandActor(), { userId, from, to }, new Date());
        return `${from} is now ${to}. Its devices are signed out, and its passkeys are removed. The server will mail both addresses.`;
      }),
    );
}
