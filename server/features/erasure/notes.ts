import type { Row, Trx } from '../../platform/database/tables';
import { type Alias, addressesOf, namesOf } from '../accounts/aliases';
import { linkedIds } from '../accounts/links/links';
import { forgetNotesAbout } from '../records/forget';
import { forgetDecisionNotes } from '../submissions/forget';
import { couldBeName, nameBeside, shortNames, withoutAddress, withoutName, withoutShortNames } from './mentions';
import { compareWithOwn } from './related';
import { lockNotes, type Note } from './storedNotes';

type User = Row<'users'>;
type Aliases = { addresses: Alias[]; names: Alias[] };

/** Longest first, so that "Sam" does not break up "Sam Stone". */
function inForce(aliases: Alias[], { at }: Note): string[] {
  return aliases
    .filter(({ since, until }) => since <= at && (!until || at <= until))
    .map(({ text }) => text)
    .sort((a, b) => b.length - a.length);
}

function cleared(noted: Note, { addresses, names }: Aliases, isRelated: boolean, spared: string[] = []): string {
  const held = inForce(names, noted);
  const needsCapitals = !isRelated && noted.submissionId !== null;
  const unaddressed = inForce(addresses, noted).reduce(withoutAddress, noted.note);
  const unnamed = held.reduce((text, name) => withoutName(text, name, needsCapitals, spared), unaddressed);
  // A note that has named the account in full means it by its first name too.
  if (!isRelated && unnamed === noted.note) return unnamed;
  return held.reduce((text, name) => withoutShortNames(text, name, spared), unnamed);
}

function notesThatMayName(trx: Trx, user: User, { addresses, names }: Aliases): Promise<Note[]> {
  const words = names.flatMap((name) => {
    const parts = shortNames(name.text);
    return parts.length > 0 ? parts.map((text) => ({ ...name, text })) : name;
  });
  return lockNotes(trx, user, [...addresses, ...words]);
}

function unrecordedNames(notes: Note[], { addresses, names }: Aliases, since: string): Alias[] {
  const beside = notes.flatMap((noted) =>
    inForce(addresses, noted).flatMap((address) => nameBeside(noted.note, address) ?? []),
  );
  return [...new Set(beside)]
    .filter((text) => !names.some((name) => name.text === text))
    .map((text) => ({ text, since, until: null }));
}

/** A note about someone else may name it too, as in "the same person as". */
async function eraseMentions(trx: Trx, user: User): Promise<void> {
  const names = (await namesOf(trx, user)).filter(({ text }) => couldBeName(text));
  const aliases = { addresses: await addressesOf(trx, user), names };
  let notes = await notesThatMayName(trx, user, aliases);
  const unrecorded = unrecordedNames(notes, aliases, user.createdAt);
  names.push(...unrecorded);
  if (unrecorded.length > 0) notes = await notesThatMayName(trx, user, aliases);

  const doubtful = notes.filter((noted) => cleared(noted, aliases, true) !== noted.note);
  const submissionIds = new Set(doubtful.flatMap(({ submissionId }) => submissionId ?? []));
  const { twinIds, subjects } = await compareWithOwn(trx, user.id, [...submissionIds]);
  const relatedUserIds = new Set<string | null>([user.id, ...(await linkedIds(trx, user.id))]);
  for (const noted of doubtful) {
    const submissionId = noted.submissionId ?? '';
    const isRelated = relatedUserIds.has(noted.userId) || twinIds.has(submissionId);
    const note = cleared(noted, aliases, isRelated, subjects.get(submissionId));
    if (note !== noted.note) await noted.rewrite(note);
  }
}

/** Removes the notes about an account that is being erased, and its names and addresses from those about others. */
export async function forgetStaffNotes(trx: Trx, user: User): Promise<void> {
  await eraseMentions(trx, user);
  await forgetNotesAbout(trx, user.id);
  await forgetDecisionNotes(trx, user.id);
}
