import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db, Row, Trx } from '../../../platform/database/tables';
import { jobSweep } from '../../../platform/jobs/jobSweep';
import { SECOND_MS } from '../../../platform/time';
import { isUncut } from '../../accounts/links/links';
import { readUser, withUserLocked, withUsersLocked } from '../../accounts/users';
import { findAdvances, type Unsettled, unsentCents } from '../ledger/audit';
import { advanceCentsOf, ledger } from '../ledger/ledger';
import type { PayoutContext } from '../payouts/storedPayouts';
import { type AdvanceKey, keepWithAdvance, keysOfAccount, mailboxHash } from './advanceKeys';

// After a restore, a receipt that was paid can be sent again from a new account, so what it earns pays off the advance.

const KEYS_AT_ONCE = 2000;

type Move = Pick<Row<'advanceMoves'>, 'fromUserId' | 'toUserId' | 'amountCents'>;

/** Other accounts' advances that were paid to one of this account's keys of that kind. */
export async function advancesSharing(
  { db, airwallex }: Pick<PayoutContext, 'db' | 'airwallex'>,
  userId: string,
  kind: AdvanceKey['kind'],
): Promise<Unsettled[]> {
  if (!(await db.selectFrom('advanceKeys').select('userId').limit(1).executeTakeFirst())) return [];
  const hashes = (await keysOfAccount(db, airwallex, userId))
    .filter((key) => key.kind === kind)
    .map(({ hash }) => hash);
  if (hashes.length === 0) return [];
  const holders = db
    .selectFrom('advanceKeys')
    .select('userId')
    .where('hash', 'in', hashes)
    .where('userId', '<>', userId)
    .where(isUncut(userId, 'advanceKeys.userId'));
  const shared = sql<Unsettled>`select * from (${findAdvances}) as advance where id in ${holders} order by id`;
  return (await shared.execute(db)).rows;
}

/** The caller holds both locks. */
async function moveAdvance(trx: Trx, { fromUserId, toUserId, amountCents }: Move, now: Date): Promise<void> {
  if (amountCents <= 0) return;
  const keys = await trx.selectFrom('advanceKeys').select(['hash', 'kind']).where('userId', '=', fromUserId).execute();
  const move = { id: randomUUID(), fromUserId, toUserId, amountCents, createdAt: now.toISOString() };
  await trx.insertInto('advanceMoves').values(move).execute();
  await ledger.moveAdvance(trx, move, (await readUser(trx, toUserId)).availableCents, now);
  await keepWithAdvance(trx, toUserId, keys);
}

async function moneyInHand(trx: Trx, userId: string): Promise<number> {
  const { cents } = await trx
    .selectFrom('users')
    .select(sql<number>`"availableCents" + ${unsentCents}`.as('cents'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return cents - (await advanceCentsOf(trx, userId));
}

/** All of an erased account's. Of a living one's, only what this account can pay now, since either may earn next. */
export async function takeOverAdvances(context: PayoutContext, toUserId: string): Promise<void> {
  for (const { id: fromUserId } of await advancesSharing(context, toUserId, 'mailbox')) {
    await withUsersLocked(context.db, [fromUserId, toUserId], async (trx) => {
      const advances = await advancesSharing({ ...context, db: trx }, toUserId, 'mailbox');
      const advance = advances.find(({ id }) => id === fromUserId);
      if (!advance) return;
      const mostCents = advance.email === null ? Number.POSITIVE_INFINITY : await moneyInHand(trx, toUserId);
      const amountCents = Math.min(advance.amountCents, mostCents);
      await moveAdvance(trx, { fromUserId, toUserId, amountCents }, context.now());
    });
  }
}

function movesBetween(db: Db, fromUserId: string, toUserId: string): Promise<{ amountCents: number }[]> {
  return db
    .selectFrom('advanceMoves')
    .select('amountCents')
    .where('fromUserId', '=', fromUserId)
    .where('toUserId', '=', toUserId)
    .execute();
}

/** Money that a bank returns to an erased account belongs to whoever took over the advance that it had been. */
async function repayTakers({ db, now }: PayoutContext, userId: string): Promise<void> {
  const takers = await db
    .selectFrom('advanceMoves')
    .select('toUserId')
    .where('fromUserId', '=', userId)
    .distinct()
    .execute();
  for (const { toUserId: takerId } of takers) {
    await withUsersLocked(db, [userId, takerId], async (trx) => {
      const { deletedAt, availableCents } = await readUser(trx, userId);
      if (!deletedAt) return;
      let takenCents = 0;
      for (const { amountCents } of await movesBetween(trx, userId, takerId)) takenCents += amountCents;
      for (const { amountCents } of await movesBetween(trx, takerId, userId)) takenCents -= amountCents;
      const amountCents = Math.min(takenCents, availableCents);
      await moveAdvance(trx, { fromUserId: takerId, toUserId: userId, amountCents }, now());
    });
  }
}

/** After reconciling. Accounts that join or earn later are looked at by a job, and each is again before it is paid. */
export async function passOnAdvances(context: PayoutContext, onProgress: () => void): Promise<void> {
  const { db, airwallex } = context;
  for (const { userId } of await db.selectFrom('advances').select('userId').execute()) {
    await withUserLocked(db, userId, async (trx) =>
      keepWithAdvance(trx, userId, await keysOfAccount(trx, airwallex, userId)),
    );
    onProgress();
  }
  const kept = await db.selectFrom('advanceKeys').select('hash').where('kind', '=', 'mailbox').execute();
  const hashes = new Set(kept.map(({ hash }) => hash));
  const mailboxes = db.selectFrom('linkKeys').select('linkKey').where('kind', '=', 'mailbox');

  // The database holds no hash of a living account's mailbox, so each is hashed here.
  for (let after: string | undefined = ''; hashes.size > 0 && after !== undefined; onProgress()) {
    const page: { linkKey: string }[] = await mailboxes
      .where('linkKey', '>', after)
      .orderBy('linkKey')
      .limit(KEYS_AT_ONCE)
      .execute();
    const found = page.map(({ linkKey }) => linkKey).filter((key) => hashes.has(mailboxHash(airwallex, key)));
    for (const linkKey of new Set(found)) {
      for (const { userId } of await mailboxes.select('userId').where('linkKey', '=', linkKey).execute()) {
        await takeOverAdvances(context, userId);
      }
    }
    after = page.at(-1)?.linkKey;
  }
}

export const advanceSweep = jobSweep('advances', SECOND_MS, [
  {
    kind: 'follow advance',
    async run(context, { subject: userId }) {
      await repayTakers(context, userId);
      await takeOverAdvances(context, userId);
      return 'done';
    },
  },
]);
