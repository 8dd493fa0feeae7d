import type { Kysely, Selectable, Transaction } from 'kysely';
import type { Mode, ProgramTerms } from '../../../src/utils/domain/schemas/program';
import type { AccountTables } from './accounts';
import type { MoneyTables } from './money';
import type { PhotoTables } from './photos';
import type { SubmissionTables } from './submissions';

type ProgramTables = { installation: { id: string; mode: Mode }; program: ProgramTerms & { id: string } };

export type Tables = ProgramTables & AccountTables & PhotoTables & SubmissionTables & MoneyTables;

export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
