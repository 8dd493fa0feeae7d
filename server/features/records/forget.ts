import type { Trx } from '../../platform/database/tables';

export async function forgetNotesAbout(trx: Trx, userId: string): Promise<void> {
  await trx.updateTable('records').set({ note: null }).where('userId', '=', userId).execute();
}

export async function rewriteRecordedNote(trx: Trx, id: string, note: string): Promise<void> {
  await trx.updateTable('records').set({ note }).where('id', '=', id).execute();
}
