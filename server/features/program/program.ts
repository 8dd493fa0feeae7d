import type { CalendarDate } from '../../../src/utils/domain/calendarDate';
import type { Mode, Program, ProgramTerms } from '../../../src/utils/domain/schemas/program';
import type { Db } from '../../platform/database/tables';
import { OperatorError } from '../../platform/operatorError';
import { PROGRAM_ID } from './programRow';

const DEFAULT_TERMS = {
  rewardPercent: 20,
  rewardCapCents: 300,
  shelfieRewardCents: 25,
  eligibilityDays: 3,
  minPayoutCents: 1000,
  maxClaimsPerDay: 10,
  maxUnitsPerItem: 1,
  supportEmail: null,
  termsUrl: null,
  privacyUrl: null,
};

export const TERM_COLUMNS = [
  'startDate',
  'endDate',
  'rewardPercent',
  'rewardCapCents',
  'shelfieRewardCents',
  'eligibilityDays',
  'minPayoutCents',
  'maxClaimsPerDay',
  'maxUnitsPerItem',
  'supportEmail',
  'termsUrl',
  'privacyUrl',
] as const satisfies (keyof ProgramTerms)[];

export function toProgram(terms: ProgramTerms, mode: Mode): Program {
  return {
    id: PROGRAM_ID,
    mode,
    startDate: terms.startDate,
    endDate: terms.endDate,
    rewardPercent: terms.rewardPercent,
    rewardCapCents: terms.rewardCapCents,
    shelfieRewardCents: terms.shelfieRewardCents,
    eligibilityDays: terms.eligibilityDays,
    minPayoutCents: terms.minPayoutCents,
    maxClaimsPerDay: terms.maxClaimsPerDay,
    maxUnitsPerItem: terms.maxUnitsPerItem,
    supportEmail: terms.supportEmail,
    termsUrl: terms.termsUrl,
    privacyUrl: terms.privacyUrl,
  };
}

function findTerms(db: Db): Promise<ProgramTerms | undefined> {
  return db.selectFrom('program').select(TERM_COLUMNS).executeTakeFirst();
}

function missingDates(): OperatorError {
  return new OperatorError('The program has no dates yet. Set them with: program set --start DATE --end DATE');
}

export async function readTerms(db: Db): Promise<ProgramTerms> {
  const terms = await findTerms(db);
  if (!terms) throw missingDates();
  return terms;
}

export function requireInOrder(startDate: CalendarDate, endDate: CalendarDate): void {
  if (endDate < startDate) throw new OperatorError(`The end, ${endDate}, is before the start, ${startDate}.`);
}

/** Changes the given terms and keeps the rest. */
export async function setTerms(db: Db, given: Partial<ProgramTerms>): Promise<ProgramTerms> {
  // No one can withdraw nothing, so no minimum is a minimum of one cent.
  const changes = given.minPayoutCents === 0 ? { ...given, minPayoutCents: 1 } : given;
  const { startDate, endDate, ...amounts } = { ...DEFAULT_TERMS, ...(await findTerms(db)), ...changes };
  if (!startDate || !endDate) throw missingDates();
  requireInOrder(startDate, endDate);

  return db
    .insertInto('program')
    .values({ id: PROGRAM_ID, startDate, endDate, ...amounts })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: PROGRAM_ID, ...changes }))
    .returning(TERM_COLUMNS)
    .executeTakeFirstOrThrow();
}
