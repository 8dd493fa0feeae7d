import type { Trx } from '../../platform/database/tables';

export async function forgetDecisionNotes(trx: Trx, userId: string): Promise<void> {
  await trx
    .updateTable('submissions')
    .set({ approvalNote: null, rejectNote: null })
    .where('userId', '=', userId)
    .where((sent) => sent('approvalNote', 'is not', null).or('rejectNote', 'is not', null))
    .execute();
}

/** Changes nothing once a later decision has brought another note. */
export async function rewriteDecisionNote(trx: Trx, id: string, from: string, to: string): Promise<void> {
  for (const column of ['approvalNote', 'rejectNote'] as const) {
    await trx.updateTable('submissions').set(column, to).where('id', '=', id).where(column, '=', from).execute();
  }
}
