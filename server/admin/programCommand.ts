import { type Command, InvalidArgumentError } from 'commander';
import { LIMITS } from '../../src/utils/domain/limits';
import { dateField } from '../../src/utils/domain/schemas/fields';
import type { ProgramTerms } from '../../src/utils/domain/schemas/program';
import type { Db } from '../database/tables';
import { requireInOrder, setTerms } from '../program/program';

type Flags = Partial<Omit<ProgramTerms, 'startDate' | 'endDate'>> & { start?: string; end?: string };

function date(text: string): string {
  if (!dateField.safeParse(text).success) throw new InvalidArgumentError('Use a real date, as YYYY-MM-DD.');
  return text;
}

function wholeNumber(most: number): (text: string) => number {
  return (text) => {
    if (!/^\d+$/.test(text) || Number(text) > most)
      throw new InvalidArgumentError(`Use a whole number from 0 to ${most}.`);
    return Number(text);
  };
}

export function withTermFlags(command: Command): Command {
  const cents = wholeNumber(LIMITS.receiptTotalCents);
  return command
    .option('--start <date>', 'first day of purchases', date)
    .option('--end <date>', 'last day of purchases and Shelfies', date)
    .option('--reward-percent <percent>', "share of an item's price that is paid", wholeNumber(100))
    .option('--reward-cap-cents <cents>', 'most that one item earns', cents)
    .option('--shelfie-reward-cents <cents>', 'what a Shelfie earns', cents)
    .option('--eligibility-days <days>', 'how long before its best-by date an item qualifies', wholeNumber(365))
    .option('--min-payout-cents <cents>', 'least that can be withdrawn (0 counts as 1)', cents)
    .option('--max-claims-per-day <count>', 'claims that one shopper can send in a day', wholeNumber(1_000_000));
}

/** Only a whole program can begin a database. Any other command that finds none was given the wrong place. */
export function canBeginDatabase({ start, end }: Flags): boolean {
  if (start && end) requireInOrder(start, end);
  return Boolean(start && end);
}

export async function setProgram(db: Db, { start, end, ...amounts }: Flags): Promise<void> {
  const terms = await setTerms(db, { ...amounts, ...(start && { startDate: start }), ...(end && { endDate: end }) });
  for (const [name, value] of Object.entries(terms)) console.log(`${name}: ${value}`);
}
