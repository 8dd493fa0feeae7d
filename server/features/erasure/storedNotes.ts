import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { isPostgres } from '../../platform/database/dialects';
import type { Row, Trx } from '../../platform/database/tables';
import type { Timestamp } from '../../platform/time';
import type { Alias } from '../accounts/aliases';
import { rewriteSettlementNote } from '../money/forget';
import { rewriteRecordedNote } from '../records/forget';
import { rewriteDecisionNote } from '../submissions/forget';

type Stored = { id: string; at: Timestamp; userId: string | null; submissionId: string | null; note: string };

/** One with a `submissionId` was written for a shopper, and the others for staff. */
export type Note = Stored & { rewrite(note: string): Promise<void> };

/** A decision's note is on its record and on its submission, but 0.1.0 kept no records. */
const PLACES: [notes: RawBuilder<unknown>, rewrite: typeof rewriteRecordedNote][] = [
  [sql`select id, at, "userId", "submissionId", note from records`, rewriteRecordedNote],
  [
    sql`select id, "reviewedAt" as at, "userId", id as "submissionId", coalesce("rejectNote", "approvalNote") as note
      from submissions`,
    rewriteDecisionNote,
  ],
  [sql`select id, "createdAt" as at, "userId", null as "submissionId", note from settlements`, rewriteSettlementNote],
];

/** On both databases, `lower` changes only A to Z in a column. */
function storedSpellings(text: string): string[] {
  const capitalised = text.replace(/^./u, (letter) => letter.toUpperCase());
  return [text, capitalised, text.toLowerCase(), text.toUpperCase()].map((spelling) =>
    spelling.replace(/[A-Z]/g, (letter) => letter.toLowerCase()),
  );
}

/** Aliases that have an end may be thousands, and share one test. */
function mayHold(aliases: Alias[]): RawBuilder<SqlBool>[] {
  const texts = new Set(aliases.flatMap(({ text, until }) => (until ? [] : storedSpellings(text))));
  const times = aliases.flatMap(({ since, until }) => (until ? [since, until] : [])).sort();
  return [
    // Not `like`, for which a name could be all wildcards.
    ...[...texts].map((text) => sql<SqlBool>`replace(lower(note), ${text}, '') <> lower(note)`),
    ...(times.length > 0 ? [sql<SqlBool>`at between ${times[0]} and ${times.at(-1)}`] : []),
  ];
}

/** Its own, and those that may name it. They are locked in one order, since one note may name two who are erased at once. */
export async function lockNotes(trx: Trx, { id, createdAt }: Row<'users'>, aliases: Alias[]): Promise<Note[]> {
  const isWanted = sql.join([sql`"userId" = ${id}`, ...mayHold(aliases)], sql` or `);
  const found: Note[][] = [];
  for (const [notes, rewrite] of PLACES) {
    const { rows } = await sql<Stored>`select * from (${notes}) as notes
      where note is not null and at >= ${createdAt} and (${isWanted})
      order by at, id ${sql.raw(isPostgres(trx) ? 'for update' : '')}`.execute(trx);
    found.push(rows.map((row) => ({ ...row, rewrite: (note) => rewrite(trx, row.id, note) })));
  }
  return found.flat();
}
