import { randomUUID } from 'node:crypto';
import type { Db, Row } from '../../../platform/database/tables';
import { OperatorError } from '../../../platform/operatorError';
import { withUserLocked } from '../../accounts/users';
import { refuseEarlyWriteOff } from '../advances/writeOff';
import { findAdvances } from './audit';
import { ledger } from './ledger';
import { isUnreconciled, UNRECONCILED_MESSAGE } from './unreconciled';
import { findUnsendable } from './unsendable';

/**
 * Records that the operator has squared what the program cannot: money that is owed to an erased account or cannot be
 * sent, or an advance that no reward will pay off. The amount is negative for the first, and positive for the second.
 */
export async function settleAccount(db: Db, userId: string, note: string, now: Date): Promise<Row<'settlements'>> {
  if (await isUnreconciled(db)) throw new OperatorError(`Nothing was settled. ${UNRECONCILED_MESSAGE}`);
  const isKnown = await db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst();
  if (!isKnown) throw new OperatorError(`There is no account ${userId}. Copy its id from the line in the audit.`);

  return withUserLocked(db, userId, async (trx, user) => {
    const advance = (await findAdvances.execute(trx)).rows.find(({ id }) => id === userId);
    const unsendable = (await findUnsendable(trx, now)).find(({ id }) => id === userId);
    const owedCents = user.deletedAt ? user.availableCents : (unsendable?.amountCents ?? 0);
    const amountCents = (advance?.amountCents ?? 0) - owedCents;
    if (amountCents === 0) throw new OperatorError(`Account ${userId} has nothing to settle.`);
    if (amountCents > 0) await refuseEarlyWriteOff(trx, user, now);
    const settlement = { id: randomUUID(), userId, amountCents, note, createdAt: now.toISOString() };
    await trx.insertInto('settlements').values(settlement).execute();
    await ledger.settle(trx, settlement, now);
    return settlement;
  });
}
