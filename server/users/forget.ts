import type { Row, Trx } from '../database/tables';
import { eraseNotesAbout } from '../records/records';
import { linkedIds, noteAccountChanged } from './links';

/** Removes what staff kept of an account that is being erased: its links, and the notes about it. */
export async function forgetStaffNotes(trx: Trx, { id, email, displayName }: Row<'users'>): Promise<void> {
  for (const linkedId of await linkedIds(trx, id)) await noteAccountChanged(trx, linkedId);
  const keys = await trx.deleteFrom('linkKeys').where('userId', '=', id).returning('linkKey').execute();
  const names = [email, displayName, ...keys.map(({ linkKey }) => linkKey)].filter((name) => name !== null);
  await eraseNotesAbout(trx, id, names);
  await trx
    .updateTable('submissions')
    .set({ approvalNote: null })
    .where('userId', '=', id)
    .where('approvalNote', 'is not', null)
    .execute();
}
