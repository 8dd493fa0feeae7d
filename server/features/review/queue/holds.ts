import { sql } from 'kysely';
import type { Hold, Next, NextRequest, Person } from '../../../../src/utils/domain/schemas/staff';
import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { linksOf } from '../../accounts/links/links';
import { type Holder, hold, holdsInForce, isFreeFor, releaseHolds } from '../../submissions/queueEntries';
import { oldestFirst, PLACE_COLUMNS, pendingOfOthers } from './pending';

type Held = Pick<Row<'queue'>, 'heldBy' | 'holdEndsAt'>;

export function holdOf({ heldBy, holdEndsAt }: Held, personOf: (id: string) => Person, now: Date): Hold | null {
  const [from, to] = holdsInForce(now);
  if (!heldBy || !holdEndsAt || holdEndsAt < from || holdEndsAt > to) return null;
  return { reviewer: personOf(heldBy), endsAt: holdEndsAt };
}

export async function holdNext({ db, now }: Context, holder: Holder, request: NextRequest): Promise<Next> {
  const { reviewerId } = holder;
  const { filter, skip = [], after = '' } = request;
  if (skip.length > 0) await releaseHolds(db, holder, skip);

  for (;;) {
    const [oldest] = await oldestFirst(filter, (isClean) =>
      pendingOfOthers(db, reviewerId, isClean)
        .select(PLACE_COLUMNS)
        .where('senderId', 'not in', linksOf(db, reviewerId).select('other.userId'))
        .where('submissionId', 'not in', [after, ...skip])
        .where(isFreeFor(reviewerId, now()))
        .limit(sql.lit(1))
        .execute(),
    );
    if (!oldest || (await hold(db, oldest.id, holder, now()))) return { id: oldest?.id ?? null };
  }
}
