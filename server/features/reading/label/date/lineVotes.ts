import type { TextBox } from '../../text/page';
import type { LineDate } from './datesInLine';

export type DatedReading = { reading: Pick<TextBox, 'text' | 'chances'>; dates: LineDate[] };

export type Verdict = {
  dates: LineDate[];
  /** Every reading gave these dates and no others. */
  isUnanimous: boolean;
  /** The readings show a date, and disagree on which. */
  isDisputed: boolean;
};

/** A vote is the chance of the date's least sure character, so this takes two sure readings or several fair ones. */
const ENOUGH_VOTES = 1.7;
const LEAD = 2;
const STEADY_SHARE = 0.6;

type Tally = { date: LineDate; votes: number; voters: DatedReading[] };

function sureness({ text, chances }: DatedReading['reading'], { start, end }: LineDate): number {
  return Math.min(1, ...chances.slice(start, end).filter((_, at) => /[\dA-Z]/i.test(text.charAt(start + at))));
}

function tallies(readings: DatedReading[]): Tally[] {
  const byDate = new Map<string, Tally>();
  for (const voter of readings) {
    for (const date of voter.dates) {
      const key = [date.year, date.month, date.day].join();
      const tally = byDate.get(key) ?? { date, votes: 0, voters: [] };
      byDate.set(key, {
        date: tally.date.label || !date.label ? tally.date : date,
        votes: tally.votes + sureness(voter.reading, date),
        voters: [...tally.voters, voter],
      });
    }
  }
  return [...byDate.values()];
}

function isPartOf({ date: part }: Tally, { date: whole }: Tally): boolean {
  return part.month === whole.month && [null, whole.year].includes(part.year) && [null, whole.day].includes(part.day);
}

function standsAgainst(tally: Tally, other: Tally): boolean {
  // Two dates of one reading are both on the line, and a reading that lost the year says nothing against it.
  if (tally.voters.some((voter) => other.voters.includes(voter)) || isPartOf(other, tally)) return true;
  // To supply a year that is printed but unread would be a guess.
  return !isPartOf(tally, other) && tally.votes >= LEAD * other.votes;
}

/** The dates on which several readings of one line agree. */
export function countVotes(readings: DatedReading[]): Verdict {
  const all = tallies(readings);
  // A date with no day or no year is also what is left of a whole one that was half read.
  const isWholeOrSteady = ({ date, voters }: Tally): boolean =>
    (date.day !== null && date.year !== null) || voters.length >= STEADY_SHARE * readings.length;
  const agreed = all
    .filter(isWholeOrSteady)
    .filter((tally) => tally.votes >= ENOUGH_VOTES && all.every((other) => standsAgainst(tally, other)));
  return {
    dates: agreed.map(({ date }) => date),
    isUnanimous: agreed.length === all.length && all.every(({ voters }) => voters.length === readings.length),
    isDisputed: agreed.length === 0 && all.reduce((sum, { votes }) => sum + votes, 0) >= ENOUGH_VOTES / 2,
  };
}
