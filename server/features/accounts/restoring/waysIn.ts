import { randomBytes } from 'node:crypto';
import { inPages, oneByOne } from '../../../platform/database/pages';
import type { Db } from '../../../platform/database/tables';
import type { Actor } from '../../records/records';
import { setReviewer } from '../staff/reviewers';

// A backup holds ways in that may have been closed since, by a sign-out, a removal or an erasure.

/** Codes and passkey challenges go too, since they may have been used. Gives the number of sign-ins. */
export async function endEverySignIn(db: Db): Promise<number> {
  await db.deleteFrom('passcodes').execute();
  await db
    .updateTable('challengeKey')
    .set({ secret: randomBytes(32).toString('hex') })
    .execute();
  return Number((await db.deleteFrom('sessions').executeTakeFirstOrThrow()).numDeletedRows);
}

/** Gives the addresses of those who had a role. */
export async function removeEveryRole(db: Db, actor: Actor, now: Date): Promise<string[]> {
  const staff = await db.selectFrom('users').select('email').where('role', '<>', 'shopper').orderBy('email').execute();
  const addresses = staff.flatMap(({ email }) => email ?? []);
  for (const address of addresses) await setReviewer(db, actor, address, false, now);
  return addresses;
}

/** Only `old` can show that a passkey was not removed, so without it they all go. Gives how many did. */
export async function removeDoubtfulPasskeys(db: Db, old?: Db): Promise<number> {
  let count = 0;
  for await (const { id } of oneByOne(inPages(db.selectFrom('passkeys').select('id'), 'id'))) {
    if (await old?.selectFrom('passkeys').select('id').where('id', '=', id).executeTakeFirst()) continue;
    await db.deleteFrom('passkeys').where('id', '=', id).execute();
    count++;
  }
  return count;
}
