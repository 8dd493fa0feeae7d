import { z } from 'zod';
import type { CalendarDate } from '../../../src/utils/domain/calendarDate';
import type { Row } from '../../platform/database/tables';
import type { Tally } from '../../platform/database/tables/figures';
import { minutesWaited } from './progress/usualWaits';
import { storeGroup } from './storeGroup';

export const TOPICS = {
  /** By `DATE KIND STATUS`, with the shopper's date at submission. */
  day: 'day',
  /** Approved claims, by the key of their store's group, and within a group by its spellings. */
  store: 'store',
  spellingOf: (storeKey: string): string => `store ${storeKey}`,
  /** Rejections, by their reason. */
  reason: 'reason',
  /** Decisions, by the minutes that they took. */
  wait: 'wait',
};

export type Countable = Pick<
  Row<'submissions'>,
  'kind' | 'status' | 'localDate' | 'storeName' | 'rewardCents' | 'rejectReason' | 'submittedAt' | 'reviewedAt'
> & { units: number; valueCents: number };

/**
 * All that a submission adds to the tallies, beyond its date and kind. It is stored with the submission, so that
 * exactly that is taken out again after a change, even if a later release groups stores in another way.
 */
export type Facts = z.infer<typeof factsSchema>;

/** A change to `factsSchema` needs a new version, and a way to take out what the old one counted. */
export const FACTS_VERSION = 1;

const factsSchema = z.tuple([
  z.enum(['pending', 'approved', 'rejected', 'deleted']),
  z.int().describe('reward, in cents'),
  z.int().describe('units rescued'),
  z.int().describe('their value, in cents'),
  z.number().nullable().describe('minutes to its decision'),
  z.string().nullable().describe('reason for its rejection'),
  z.tuple([z.string(), z.string()]).nullable().describe("its store's key and name"),
]);

export function parseFacts(version: number | null, json: string): Facts {
  if (version !== FACTS_VERSION) throw new Error(`Counted facts of version ${version} are not known`);
  return factsSchema.parse(JSON.parse(json));
}

export function factsOf(submission: Countable): Facts {
  const { kind, status, rewardCents, units, valueCents, submittedAt, reviewedAt } = submission;
  const isDecided = status === 'approved' || status === 'rejected';
  // To two figures, so that there are only so many waits to tally.
  const wait = isDecided ? Number(minutesWaited({ began: submittedAt, ended: reviewedAt }).toPrecision(2)) : null;
  const reason = status === 'rejected' ? (submission.rejectReason ?? 'other') : null;
  const store = status === 'approved' && kind === 'claim' ? storeGroup(submission.storeName) : null;
  return [status, rewardCents, units, valueCents, wait, reason, store && [store.key, store.name]];
}

/** Tallies in memory: totals, or changes to them. */
export class Tallies {
  private readonly byTopic = new Map<string, Map<string, Tally>>();

  constructor(stored: Tally[] = []) {
    for (const tally of stored) this.add(tally.topic, tally.key, tally);
  }

  /** A `sign` of −1 takes out what was once counted. */
  count({ localDate, kind }: { localDate: CalendarDate; kind: string }, facts: Facts, sign: 1 | -1 = 1): void {
    const [status, rewardCents, units, valueCents, wait, reason, store] = facts;
    if (status === 'deleted') return;
    const amounts = {
      count: sign,
      rewardCents: sign * rewardCents,
      units: sign * units,
      valueCents: sign * valueCents,
    };
    this.add(TOPICS.day, `${localDate} ${kind} ${status}`, amounts);
    if (wait !== null) this.add(TOPICS.wait, String(wait), amounts);
    if (reason !== null) this.add(TOPICS.reason, reason, amounts);
    if (store === null) return;
    this.add(TOPICS.store, store[0], amounts);
    this.add(TOPICS.spellingOf(store[0]), store[1], amounts);
  }

  /** Those that count anything, the largest first, and equal ones in the database's order. */
  of(topic: string): Tally[] {
    return [...(this.byTopic.get(topic)?.values() ?? [])]
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count || Buffer.compare(Buffer.from(a.key), Buffer.from(b.key)));
  }

  /** Always in one order, so that two writers cannot each wait for the other's rows. */
  all(): Tally[] {
    const sorted = <Value>(map: Map<string, Value>): Value[] =>
      [...map].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, value]) => value);
    return sorted(this.byTopic).flatMap(sorted);
  }

  private add(topic: string, key: string, amounts: Omit<Tally, 'topic' | 'key'>): void {
    const tallies = this.byTopic.get(topic) ?? new Map<string, Tally>();
    const tally = tallies.get(key) ?? { topic, key, count: 0, rewardCents: 0, units: 0, valueCents: 0 };
    this.byTopic.set(topic, tallies.set(key, tally));
    tally.count += amounts.count;
    tally.rewardCents += amounts.rewardCents;
    tally.units += amounts.units;
    tally.valueCents += amounts.valueCents;
  }
}
