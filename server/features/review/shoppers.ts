import type { Shopper, Suspension } from '../../../src/utils/domain/schemas/staff';
import type { Context } from '../../platform/context';
import type { Db, Row } from '../../platform/database/tables';
import { ApiError, fieldError, notFound } from '../../platform/http/apiError';
import { linkedAccounts, linkedIds } from '../accounts/links/links';
import type { Caller } from '../accounts/signIn/sessions';
import { type SuspensionChange, setSuspended } from '../accounts/staff/suspension';
import { lastSuspensionNote } from '../records/records';
import { countsByStatus, historyPage } from '../submissions/lists';
import { isOwnOrLinked } from './access';

const MOST_SUBMISSIONS = 10;
const MOST_LINKS = 20;

function findUser(db: Db, id: string): Promise<Row<'users'>> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

async function suspensionRefusal(db: Db, reviewer: Caller, user: Row<'users'>): Promise<ApiError | null> {
  if (user.deletedAt) return new ApiError('already_handled', 'This account has been deleted.');
  if (await isOwnOrLinked(db, reviewer, user.id)) {
    return new ApiError('own_submission', 'You cannot suspend or restore your own account, or one linked to it.');
  }
  // Otherwise one reviewer could lock all the others out.
  if (user.role === 'reviewer') return new ApiError('invalid', 'Only the operator can suspend or restore a reviewer.');
  return null;
}

export async function showShopper(db: Db, reviewer: Caller, userId: string, underReview?: string): Promise<Shopper> {
  const user = await findUser(db, userId);
  const [counts, history, links, refusal, suspensionNote] = await Promise.all([
    countsByStatus(db, userId),
    historyPage(db, userId, {}),
    linkedAccounts(db, userId),
    suspensionRefusal(db, reviewer, user),
    user.suspendedAt && lastSuspensionNote(db, userId),
  ]);
  const listedLinks = links.slice(0, MOST_LINKS).map(async (link) => ({
    ...link,
    canSuspend: !(await suspensionRefusal(db, reviewer, await findUser(db, link.id))),
  }));
  return {
    id: user.id,
    name: user.displayName,
    email: user.email,
    createdAt: user.createdAt,
    suspendedAt: user.suspendedAt,
    suspensionNote,
    canSuspend: !refusal,
    ...counts,
    submissions: history.items.filter(({ id }) => id !== underReview).slice(0, MOST_SUBMISSIONS),
    linkedAccounts: await Promise.all(listedLinks),
    linkedCount: links.length,
  };
}

/** Nothing is changed if any one account is refused. */
export async function changeSuspension(
  { db, now }: Context,
  reviewer: Caller,
  { linkedIds: chosenIds = [], ...change }: SuspensionChange & Suspension,
): Promise<Shopper> {
  const linked = await linkedIds(db, change.userId);
  if (chosenIds.some((id) => !linked.includes(id))) {
    throw fieldError('invalid', 'linkedIds', 'One of the chosen accounts is not linked to this one.');
  }
  const userIds = new Set([change.userId, ...chosenIds]);
  for (const userId of userIds) {
    const refusal = await suspensionRefusal(db, reviewer, await findUser(db, userId));
    if (refusal) throw refusal;
  }
  for (const userId of userIds) await setSuspended(db, { userId: reviewer.user.id }, { ...change, userId }, now());
  return showShopper(db, reviewer, change.userId);
}
