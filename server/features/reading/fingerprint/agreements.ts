import { HALF_DAY_MINUTES } from './printedNumbers';
import { digitCount, type Traits } from './traits';

/** `close` is a difference that one misread character would explain. */
export type Agreement = 'agrees' | 'close' | 'differs' | 'unread';

export type Overlap = {
  shared: number;
  /** How many the photo with fewer has, and the photo with more. */
  fewer: number;
  more: number;
};

/** What two readings have in common, and where they part. */
export type Agreements = {
  store: Agreement;
  date: Agreement;
  total: Agreement;
  time: Agreement;
  second: Agreement;
  amounts: Overlap;
  numbers: Overlap;
  /** Digits in the shared numbers that either receipt names as its sale's own. */
  sharedSerialDigits: number;
  /** Numbers for which the other photo has another of the same length. */
  changedNumbers: number;
  changedSerials: number;
};

const LOOK_ALIKE_DIGITS = ['03689', '568', '147', '27', '35', '59'];

function overlap(a: number[], b: number[]): Overlap {
  const shared = a.filter((trait) => b.includes(trait)).length;
  return { shared, fewer: Math.min(a.length, b.length), more: Math.max(a.length, b.length) };
}

function agreement(a: number[], b: number[]): Agreement {
  const { shared, fewer } = overlap(a, b);
  if (fewer === 0) return 'unread';
  return shared > 0 ? 'agrees' : 'differs';
}

/** As a 24-hour clock and a 12-hour clock print it. */
function clockFaces(time: number): string[] {
  const hour = Math.floor(time / 60);
  return [hour, hour % 12 || 12].map((shown) => String(shown * 100 + (time % 60)).padStart(4, '0'));
}

/** With a serial number in common, any one digit is more likely misread than changed. */
function isMisreading(face: string, other: string, sharesSerial: boolean): boolean {
  const changes = [...face].map((digit, at) => [digit, other.charAt(at)]).filter(([one, two]) => one !== two);
  return (
    changes.length <= 1 &&
    (sharesSerial ||
      changes.every((pair) => LOOK_ALIKE_DIGITS.some((group) => pair.every((digit) => group.includes(digit)))))
  );
}

function timeAgreement(a: Traits, b: Traits, sharesSerial: boolean): Agreement {
  const [[one], [other]] = [a.time, b.time];
  if (one !== undefined && one === other) return 'agrees';
  // A card slip has its own time, which either reading may have taken for the sale's.
  const isPrintedOn = ({ minutes }: Traits, time?: number): boolean =>
    time !== undefined && minutes.includes(time % HALF_DAY_MINUTES);
  if (isPrintedOn(a, other) || isPrintedOn(b, one)) return 'close';
  if (one === undefined || other === undefined)
    return agreement(a.minutes, b.minutes) === 'agrees' ? 'close' : 'unread';
  const faces = clockFaces(other);
  return clockFaces(one).some((face, clock) => isMisreading(face, faces[clock] as string, sharesSerial))
    ? 'close'
    : 'differs';
}

function countChanged(onlyA: number[], onlyB: number[]): number {
  const lengths = onlyB.map(digitCount);
  return onlyA.filter((trait) => {
    const at = lengths.indexOf(digitCount(trait));
    return at >= 0 && lengths.splice(at, 1);
  }).length;
}

export function agreementsOf(a: Traits, b: Traits): Agreements {
  const numbersOf = ({ serials, others }: Traits): number[] => [...new Set([...serials, ...others])];
  const [inA, inB] = [numbersOf(a), numbersOf(b)];
  const without = (traits: number[], gone: number[]): number[] => traits.filter((trait) => !gone.includes(trait));
  const sharedSerials = inA.filter((trait) => inB.includes(trait) && [...a.serials, ...b.serials].includes(trait));
  const changedSerials = countChanged(without(a.serials, inB), without(b.serials, inA));
  return {
    store: agreement(a.store, b.store),
    date: agreement(a.date, b.date),
    total: agreement(a.total, b.total),
    time: timeAgreement(a, b, sharedSerials.length > changedSerials),
    second: agreement(a.seconds, b.seconds),
    amounts: overlap(a.amounts, b.amounts),
    numbers: overlap(inA, inB),
    sharedSerialDigits: sharedSerials.reduce((sum, trait) => sum + digitCount(trait), 0),
    changedNumbers: countChanged(without(inA, inB), without(inB, inA)),
    changedSerials,
  };
}
