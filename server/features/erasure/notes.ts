import { sql } from 'kysely';
import { isPostgres } from '../../platform/database/dialects';
import type { Row, Trx } from '../../platform/database/tables';
import { addressesOf } from '../accounts/addresses';
import { forgetInSettlements } from '../money/forget';
import { forgetNotesAbout, rewriteRecordedNote } from '../records/forget';
import { forgetDecisionNotes, rewriteDecisionNote } from '../submissions/forget';

type User = Row<'users'>;
type Noted = Pick<Row<'records'>, 'id' | 'action' | 'userId' | 'submissionId'> & { note: string };

// "pat@example.com" is no part of "jo.pat@example.com", nor "Pat" of "Patrick" or of "pat@example.org".
const NOT_AFTER_WORD = /(?<![\p{L}\p{N}][.+_@-]?)/u.source;
const NOT_BEFORE_WORD = /(?![.+_@-]?[\p{L}\p{N}])/u.source;

/** Two words or more, of which neither the first nor the last begins with a small letter. */
const FULL_NAME = /^\P{Ll}.* \P{Ll}\S*$/u;

function without(note: string, words: string, flags: string, shape?: RegExp): string {
  const literal = words.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const mentions = new RegExp(NOT_AFTER_WORD + literal + NOT_BEFORE_WORD, flags);
  return note.replace(mentions, (found) => (!shape || shape.test(found) ? '[erased]' : found));
}

function withoutPerson(note: string, addresses: string[], name: string | null, nameShape?: RegExp): string {
  const rest = addresses.reduce((text, address) => without(text, address, 'giu'), note);
  // A name of one word counts only as it is spelled, since "Will" is also a word.
  return name ? without(rest, name, name.includes(' ') ? 'giu' : 'gu', nameShape) : rest;
}

/** On both databases, `lower` changes only A to Z in a column. */
function loweredAsStored(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
}

/** Its own, and those that may name it. They are locked in one order, since one note may name two who are erased at once. */
function lockNotes(trx: Trx, { id, createdAt, displayName }: User, addresses: string[]): Promise<Noted[]> {
  const sought = displayName?.includes(' ') ? [...addresses, loweredAsStored(displayName)] : addresses;
  const notes = trx
    .selectFrom('records')
    .select(['id', 'action', 'userId', 'submissionId', 'note'])
    .where('note', 'is not', null)
    .where('at', '>=', createdAt)
    .where(({ or, eb }) =>
      or([
        eb('userId', '=', id),
        eb('action', '=', 'suspended'),
        // Not `like`, for which a name could be all wildcards.
        ...sought.map((text) => eb(sql`replace(lower(note), ${text}, '')`, '<>', sql`lower(note)`)),
      ]),
    )
    .$narrowType<{ note: string }>()
    .orderBy('at')
    .orderBy('id');
  return (isPostgres(trx) ? notes.forUpdate() : notes).execute();
}

/** A note about someone else may name it too, as in "the same person as". */
async function eraseMentions(trx: Trx, user: User): Promise<void> {
  const addresses = await addressesOf(trx, user);
  for (const noted of await lockNotes(trx, user, addresses)) {
    // Anyone can call themselves "the date", so a note to another shopper loses only what is written as a full name.
    const nameShape = noted.action === 'suspended' ? undefined : FULL_NAME;
    const cleared = withoutPerson(noted.note, addresses, user.displayName, nameShape);
    if (noted.userId === user.id || cleared === noted.note) continue;
    await rewriteRecordedNote(trx, noted.id, cleared);
    if (noted.submissionId) await rewriteDecisionNote(trx, noted.submissionId, noted.note, cleared);
  }
  await forgetInSettlements(trx, user.id, (note) => withoutPerson(note, addresses, user.displayName));
}

/** Removes the notes about an account that is being erased, and its names and addresses from those about others. */
export async function forgetStaffNotes(trx: Trx, user: User): Promise<void> {
  await eraseMentions(trx, user);
  await forgetNotesAbout(trx, user.id);
  await forgetDecisionNotes(trx, user.id);
}
