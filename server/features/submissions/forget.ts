import type { Trx } from '../../platform/database/tables';

export async function forgetDecisionNotes(trx: Trx, userId: string): Promise<void> {
  await trx
    .updateTable('submissions')
    .set({ approvalNote: null, rejectNote: null })
    .where('userId', '=', userId)
    .where((sent) => sent('approvalNote', 'is not', null).or('rejectNote', 'is not', null))
    .execute();
}

export async function rewriteDecisionNote(trx: Trx, id: string, note: string): Promise<void> {
  for (const column of ['approvalNote', 'rejectNote'] as const) {
    await trx.updateTable('submissions').set(column, note).where('id', '=', id).where(column, 'is not', null).execute();
  }
}
