import type { Kysely, Selectable, Transaction } from 'kysely';
import type { CalendarDate } from '../../../../src/utils/domain/calendarDate';
import type { Mode, ProgramTerms } from '../../../../src/utils/domain/schemas/program';
import type { Timestamp } from '../../time';
import type { AccountTables } from './accounts';
import type { FigureTables } from './figures';
import type { JobTables } from './jobs';
import type { MoneyTables, ProgramFunds } from './money';
import type { PasskeyTables } from './passkeys';
import type { PhotoTables } from './photos';
import type { StaffTables } from './staff';
import type { SubmissionTables } from './submissions';

type ProgramTables = {
  /** `photoBucket` is the one that a server last started with. */
  installation: { id: string; mode: Mode; photoBucket: string | null };
  program: ProgramTerms & ProgramFunds & { id: string };
};

type UsageTables = {
  dailyUsage: {
    userId: string;
    noun: string;
    localDate: CalendarDate;
    dayEndsAt: Timestamp;
    lastUsedAt: Timestamp;
    used: number;
  };
};

export type Tables = ProgramTables &
  UsageTables &
  AccountTables &
  PasskeyTables &
  PhotoTables &
  SubmissionTables &
  MoneyTables &
  FigureTables &
  JobTables &
  StaffTables;

export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
