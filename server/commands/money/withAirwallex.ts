import type { PayoutContext } from '../../features/money/payouts/storedPayouts';
import type { Db } from '../../platform/database/tables';
import { readSettings } from '../../platform/settings/settings';

/** The client is loaded here, so that the other commands start without it. */
export async function withAirwallex<Result>(
  db: Db,
  work: (context: PayoutContext) => Promise<Result>,
): Promise<Result> {
  const [{ connectAirwallex }, { createLog }] = await Promise.all([
    import('../../app/connectAirwallex'),
    import('../../platform/log'),
  ]);
  const now = (): Date => new Date();
  const settings = readSettings(process.env);
  const { airwallex, stop } = await connectAirwallex(settings, now);
  return work({ db, now, airwallex, settings, reconciliation: {}, log: createLog('warn', process.stderr) }).finally(
    stop,
  );
}
