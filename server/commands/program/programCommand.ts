import { type Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { LIMITS } from '../../../src/utils/domain/limits';
import { formatCents } from '../../../src/utils/domain/money/money';
import { emailField } from '../../../src/utils/domain/schemas/account';
import { dateField } from '../../../src/utils/domain/schemas/fields';
import { withoutInvisible } from '../../../src/utils/domain/typedText';
import { readBudget } from '../../features/program/budget';
import { changeProgram, type ProgramSettings } from '../../features/program/changeProgram';
import { requireInOrder } from '../../features/program/program';
import type { Db } from '../../platform/database/tables';
import { checked, withDatabase } from '../command';

const NONE = 'none';
const MOST_BUDGET_CENTS = 100_000_000_000;
const MOST_UNITS = 99;

/** Commander takes no null from a parser, so a cleared setting stays `none` until `toChanges`. */
type Flags = { start?: string; end?: string } & Record<string, string | number | undefined>;

const LINK_MESSAGE = 'Use a whole web address with no password in it, like https://example.com/terms.';
const linkField = z
  .string()
  .overwrite((typed) => withoutInvisible(typed).trim())
  .check(z.url({ protocol: /^https?$/, normalize: true, error: LINK_MESSAGE, abort: true }))
  .max(2000, 'Use a shorter address.')
  .refine((link) => !new URL(link).username && !new URL(link).password, LINK_MESSAGE);

function date(text: string): string {
  if (!dateField.safeParse(text).success) throw new InvalidArgumentError('Use a real date, as YYYY-MM-DD.');
  return text;
}

function wholeNumber(most: number, least: number = 0): (text: string) => number {
  return (text) => {
    if (!/^\d+$/.test(text) || Number(text) > most || Number(text) < least)
      throw new InvalidArgumentError(`Use a whole number from ${least} to ${most}.`);
    return Number(text);
  };
}

function orNone<Value>(parse: (text: string) => Value): (text: string) => Value | typeof NONE {
  return (text) => (text.trim().toLowerCase() === NONE ? NONE : parse(text));
}

function toChanges({ start, end, ...flags }: Flags): Partial<ProgramSettings> {
  const given = Object.entries({ ...flags, startDate: start, endDate: end }).filter(([, value]) => value !== undefined);
  return Object.fromEntries(given.map(([name, value]) => [name, value === NONE ? null : value]));
}

/** Only a whole program can begin a database. Any other command that finds none was given the wrong place. */
function canBeginDatabase({ start, end }: Flags): boolean {
  if (start && end) requireInOrder(start, end);
  return Boolean(start && end);
}

async function setProgram(db: Db, flags: Flags): Promise<void> {
  const program = await changeProgram(db, toChanges(flags), new Date());
  for (const [name, value] of Object.entries(program)) console.log(`${name}: ${value ?? NONE}`);

  const budget = await readBudget(db);
  if (!budget) return;
  const { budgetCents, usedCents } = budget;
  console.log(`Pending and approved rewards use ${formatCents(usedCents)} of the ${formatCents(budgetCents)} budget.`);
  if (usedCents > budgetCents) console.log('They stand, and nothing can be added to them until there is room.');
  if (!program.supportEmail) console.log('No one is told when it runs low. Set an address with --support-email.');
}

function withTermFlags(command: Command): Command {
  const cents = wholeNumber(LIMITS.receiptTotalCents);
  return command
    .option('--start <date>', 'first day of purchases', date)
    .option('--end <date>', 'last day of purchases and Shelfies', date)
    .option('--reward-percent <percent>', "share of an item's price that is paid", wholeNumber(100))
    .option('--reward-cap-cents <cents>', 'most that one unit of an item earns', cents)
    .option('--shelfie-reward-cents <cents>', 'what a Shelfie earns', cents)
    .option('--eligibility-days <days>', 'how long before its best-by date an item qualifies', wholeNumber(365))
    .option('--min-payout-cents <cents>', 'least that can be withdrawn (0 counts as 1)', cents)
    .option('--max-claims-per-day <count>', 'claims that one shopper can send in a day', wholeNumber(1_000_000))
    .option('--max-units-per-item <count>', 'units of one item that earn on a receipt', wholeNumber(MOST_UNITS, 1))
    .option('--budget-cents <cents|none>', 'most that all rewards can come to', orNone(wholeNumber(MOST_BUDGET_CENTS)))
    .option(
      '--support-email <address|none>',
      'whom shoppers ask, and who hears of the budget',
      orNone(checked(emailField)),
    )
    .option('--terms-url <url|none>', "link to the program's terms", orNone(checked(linkField)))
    .option('--privacy-url <url|none>', 'link to its privacy policy', orNone(checked(linkField)));
}

export function programCommand(cli: Command): void {
  withTermFlags(cli.command('program').description("set the program's dates and terms").command('set'))
    .description('change the given terms, and print them all')
    .action((flags: Flags) => withDatabase((db) => setProgram(db, flags), { mustExist: !canBeginDatabase(flags) }));
}
