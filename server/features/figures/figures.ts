import { sql } from 'kysely';
import type { CalendarDate } from '../../../src/utils/domain/calendarDate';
import type { DayFigures, Figures } from '../../../src/utils/domain/schemas/figures';
import type { ListedStatus, Submission } from '../../../src/utils/domain/schemas/submissions';
import type { Context } from '../../platform/context';
import type { Db, Row } from '../../platform/database/tables';
import { OperatorError } from '../../platform/operatorError';
import { isBudgetSpent } from '../program/budget';
import { type TwinPair, uncomparedTwins } from '../review/judging/approvedTwins';
import { completeTallies, countSome } from './counting';
import { forecast, spendOf } from './forecast';
import { sumForfeits } from './forfeits';
import { Tallies, TOPICS } from './tallies';

const TOP_STORES = 10;

export type Report = Figures & { forfeitedCents: number; uncomparedTwins: TwinPair[]; uncountedIds: string[] };

type Totals = Pick<Figures, 'claims' | 'shelfies' | 'rescued' | 'days'> & { pendingCents: number };

function addUpDays(tallies: Tallies): Totals {
  const days = new Map<CalendarDate, DayFigures>();
  const totals = {
    claims: { pending: 0, approved: 0, rejected: 0 },
    shelfies: { pending: 0, approved: 0, rejected: 0 },
    rescued: { items: 0, valueCents: 0 },
    pendingCents: 0,
  };
  for (const { key, count, rewardCents, units, valueCents } of tallies.of(TOPICS.day)) {
    const [date, kind, status] = key.split(' ') as [CalendarDate, Submission['kind'], ListedStatus];
    const day = days.get(date) ?? { date, claims: 0, shelfies: 0, spendCents: 0 };
    days.set(date, day);
    day[`${kind}s`] += count;
    totals[`${kind}s`][status] += count;
    if (status !== 'rejected') day.spendCents += rewardCents;
    if (status === 'pending') totals.pendingCents += rewardCents;
    totals.rescued.items += units;
    totals.rescued.valueCents += valueCents;
  }
  return { ...totals, days: [...days.values()].sort((a, b) => a.date.localeCompare(b.date)) };
}

function timeToDecision(tallies: Tallies): Figures['timeToDecision'] {
  const waits = tallies.of(TOPICS.wait).sort((a, b) => Number(a.key) - Number(b.key));
  const total = waits.reduce((sum, { count }) => sum + count, 0);
  const within = (tenths: number): number => {
    let decided = 0;
    for (const { key, count } of waits) {
      decided += count;
      if (10 * decided >= tenths * total) return Number(key);
    }
    return 0;
  };
  return total > 0 ? { medianMinutes: within(5), nineInTenMinutes: within(9) } : null;
}

function readProgram(db: Db): Promise<Row<'program'>> {
  return db
    .selectFrom('program')
    .selectAll()
    .executeTakeFirstOrThrow(
      () => new OperatorError('The program has no dates yet. Run: program set --start DATE --end DATE'),
    );
}

function figuresFrom(tallies: Tallies, program: Row<'program'>, today: CalendarDate): Figures {
  const { startDate, endDate, budgetCents } = program;
  const { pendingCents, ...totals } = addUpDays(tallies);
  const usedCents = spendOf(totals.days);
  const approvedCents = usedCents - pendingCents;
  return {
    today,
    startDate,
    endDate,
    budget: {
      budgetCents,
      usedCents,
      pendingCents,
      approvedCents,
      isSpent: isBudgetSpent(program),
      ...forecast(totals.days, budgetCents, today),
    },
    ...totals,
    topStores: tallies
      .of(TOPICS.store)
      .slice(0, TOP_STORES)
      .map(({ key, count, units, rewardCents }) => ({
        name: tallies.of(TOPICS.spellingOf(key))[0]?.key ?? key,
        claims: count,
        items: units,
        spendCents: rewardCents,
      })),
    rejections: tallies.of(TOPICS.reason).map(({ key, count }) => ({ reason: key, count })),
    timeToDecision: timeToDecision(tallies),
    isCounting: false,
  };
}

/** Those that the figures show. There can be any number of stores, so the rest of them are not read. */
async function leadingTallies(db: Db): Promise<Tallies> {
  const tallies = db.selectFrom('tallies').selectAll();
  const [bounded, stores] = await Promise.all([
    tallies.where('topic', 'in', [TOPICS.day, TOPICS.reason, TOPICS.wait]).execute(),
    tallies
      .where('topic', '=', TOPICS.store)
      .orderBy('count', 'desc')
      .orderBy('key')
      .limit(sql.lit(TOP_STORES))
      .execute(),
  ]);
  const spellings = await Promise.all(
    stores.map(({ key }) =>
      tallies
        .where('topic', '=', TOPICS.spellingOf(key))
        .orderBy('count', 'desc')
        .orderBy('key')
        .limit(sql.lit(1))
        .execute(),
    ),
  );
  return new Tallies([...bounded, ...stores, ...spellings.flat()]);
}

/** For a request, whose cost must not grow with the program. It counts one batch first, to show the latest decisions. */
export async function currentFigures(context: Context, today: CalendarDate): Promise<Figures> {
  const { db } = context;
  const isCounted = await countSome(context);
  const [tallies, program] = await Promise.all([leadingTallies(db), readProgram(db)]);
  return { ...figuresFrom(tallies, program, today), isCounting: !isCounted };
}

/** For a command, which has the time to count whatever no server has. */
export async function completeReport(snapshot: Db, today: CalendarDate): Promise<Report> {
  const { tallies, uncountedIds } = await completeTallies(snapshot);
  const figures = figuresFrom(tallies, await readProgram(snapshot), today);
  return {
    ...figures,
    forfeitedCents: await sumForfeits(snapshot),
    uncomparedTwins: await uncomparedTwins(snapshot),
    uncountedIds,
  };
}
