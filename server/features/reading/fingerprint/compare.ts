import { type Agreements, agreementsOf, type Overlap } from './agreements';
import type { Fingerprint } from './fingerprint';
import { type SharedLines, sharedLines } from './sharedLines';
import { type Traits, unpackTraits } from './traits';

/**
 * `same`: one paper, beyond doubt. `likely`: probably one paper, for a reviewer to settle. `different`: the readings
 * show two papers. `unknown`: too little was read to say.
 */
export type Likeness = 'same' | 'likely' | 'different' | 'unknown';

/** Nobody buys a basket with this many amounts twice in a minute. */
const LARGE_BASKET = 7;
const FAIR_BASKET = 5;
/** A shorter number may be the store's or the register's. */
const SALE_DIGITS = 6;

function mostly({ shared, fewer }: Overlap, share: number): boolean {
  return shared >= share * fewer;
}

function isBeyondDoubt(agreements: Agreements): boolean {
  const { date, time, total, second, amounts, numbers, changedNumbers, changedSerials } = agreements;
  if (date !== 'agrees' || time !== 'agrees' || total !== 'agrees' || second === 'differs') return false;
  if (!mostly(amounts, 0.75) || !mostly(numbers, 0.6)) return false;
  if (amounts.shared >= LARGE_BASKET && changedSerials === 0) return true;
  // The next shopper in the queue may buy the same one thing, and then only a number tells the papers apart.
  if (changedNumbers > 0) return false;
  const hasEveryNumber = numbers.shared === numbers.more && numbers.shared + amounts.shared >= 4;
  return agreements.sharedSerialDigits > 0 || second === 'agrees' || hasEveryNumber || amounts.shared >= FAIR_BASKET;
}

/** Roughly, how many times ten the odds of one paper are, against two from one store. */
function weightOf(agreements: Agreements): number {
  const { store, date, total, time, second, amounts, numbers } = agreements;
  const unmatched = ({ shared, fewer }: Overlap): number => fewer - shared;
  return (
    { agrees: 0, close: 0, unread: 0, differs: -1 }[store] +
    { agrees: 1.5, close: 0, unread: 0, differs: -2.5 }[date] +
    { agrees: 1.5, close: 0, unread: 0, differs: -2 }[total] +
    { agrees: 2.5, close: 0.5, unread: 0, differs: -4 }[time] +
    { agrees: 1.5, close: 0, unread: 0, differs: -1 }[second] +
    Math.min(4, 0.5 * Math.max(0, amounts.shared - 2)) -
    (mostly(amounts, 0.6) ? 0 : Math.min(5, unmatched(amounts))) +
    Math.min(4, agreements.sharedSerialDigits / 3) -
    Math.min(3, agreements.changedSerials) +
    (numbers.shared >= 2 && mostly(numbers, 0.6) && mostly(amounts, 0.75) ? 1 : 0) -
    (mostly(numbers, 0.5) ? 0 : Math.min(3, 0.75 * unmatched(numbers)))
  );
}

function likenessOfFields(agreements: Agreements): Likeness {
  if (isBeyondDoubt(agreements)) return 'same';
  const { date, time, total, changedNumbers, changedSerials } = agreements;
  // However alike the baskets are, this takes two misreadings to be one paper.
  if (time === 'differs' && changedNumbers > 0) return 'different';
  const weight = weightOf(agreements);
  if (weight >= 4) return 'likely';
  const mayBeMisreadDate = time === 'agrees' && total === 'agrees';
  if (time === 'differs' || (date === 'differs' && !mayBeMisreadDate)) return 'different';
  // The top and the bottom of one long paper share nothing, so that counts only when both photos show a total.
  return total !== 'unread' && (changedSerials >= 2 || weight <= -2) ? 'different' : 'unknown';
}

export type Comparison = {
  likeness: Likeness;
  /** What the lines show that two trips to a store do not explain. */
  lines: SharedLines;
  /** The times or numbers differ, and each foot fits the lines above it. */
  isTwoTrips: boolean;
  /** They print one time or serial number, as two trips for one basket would not. */
  sharesSale: boolean;
};

/** The lines of one paper above the foot of another do not add up. Of 0.2.0's fingerprints that is not known. */
const mayAddUp = ({ addsUp: [addsUp] }: Traits): boolean => addsUp !== 0;

export function comparisonOf(a: Fingerprint, b: Fingerprint): Comparison {
  const both = [unpackTraits(a), unpackTraits(b)] as const;
  const agreements = agreementsOf(...both);
  const byFields = likenessOfFields(agreements);
  const isTwoTrips = byFields === 'different' && (agreements.total === 'agrees' || both.every(mayAddUp));
  const lines = isTwoTrips ? 'none' : sharedLines(...both);
  const isPart = lines === 'many' || (lines === 'some' && byFields === 'unknown');
  return {
    likeness: isPart && byFields !== 'same' ? 'likely' : byFields,
    lines,
    isTwoTrips,
    sharesSale: agreements.time === 'agrees' || agreements.sharedSerialDigits >= SALE_DIGITS,
  };
}

export function compareFingerprints(a: Fingerprint, b: Fingerprint): Likeness {
  return comparisonOf(a, b).likeness;
}
