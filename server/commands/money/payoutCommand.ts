import type { Command } from 'commander';
import { formatCents } from '../../../src/utils/domain/money/money';
import { idField } from '../../../src/utils/domain/schemas/fields';
import { releasePayout } from '../../features/money/holds/holds';
import { cancelPayout } from '../../features/money/payouts/callOff';
import { commandActor } from '../../features/records/records';
import { checked, withDatabase } from '../command';
import { withAirwallex } from './withAirwallex';

export function payoutCommand(cli: Command): void {
  const payout = cli.command('payout').description('decide a payout that has not been sent');

  payout
    .command('cancel')
    .description('call it off and return its money to the balance, if Airwallex has no transfer for it')
    .argument('<id>', 'its id, as audit and user show print it', checked(idField))
    .action((id: string) =>
      withDatabase(async (db) => {
        const { amountCents } = await withAirwallex(db, (context) => cancelPayout(context, commandActor(), id));
        console.log(`Payout ${id} is called off, and its ${formatCents(amountCents)} is returned to the account.`);
      }),
    );

  payout
    .command('release')
    .description('let one that waits for staff be sent')
    .argument('<id>', 'its id, as audit and user show print it', checked(idField))
    .action((id: string) =>
      withDatabase(async (db) => {
        const isSuspended = await releasePayout(db, commandActor(), id, new Date());
        console.log(`Payout ${id} is released${isSuspended ? ', but waits while its account is suspended' : ''}.`);
      }),
    );
}
