import { createSelector } from '@reduxjs/toolkit';
import { selectProgram } from '../programSlice';
import type { RootState } from '../rootReducer';
import { type Draft, isBlank } from './draft';
import { estimatedRewardCents, productNameOf, receiptValues } from './draftValues';

type DraftStatus = 'draft' | 'waiting' | 'sending' | 'refused';

/** A draft as Home and History list it. The names are empty until they are entered. */
export type DraftRow = {
  kind: 'draft';
  id: string;
  status: DraftStatus;
  rewardCents: number;
  storeName: string;
  productName: string;
  itemCount: number;
  createdAt: string;
  /** The server's reason, for a refused draft or one that waits for tomorrow. */
  message: string | null;
};

function draftStatus(draft: Draft, sendingId: string | null): DraftStatus {
  if (draft.isQueued) return draft.id === sendingId ? 'sending' : 'waiting';
  return draft.refusal ? 'refused' : 'draft';
}

/** Newest first. */
export const selectDraftRows = createSelector(
  [(state: RootState) => state.drafts.byId, (state: RootState) => state.outbox.sendingId, selectProgram],
  (drafts, sendingId, program): DraftRow[] =>
    Object.values(drafts)
      .filter((draft) => !isBlank(draft))
      .sort((one, other) => other.createdAt.localeCompare(one.createdAt))
      .map((draft) => ({
        kind: 'draft',
        id: draft.id,
        status: draftStatus(draft, sendingId),
        rewardCents: program ? estimatedRewardCents(draft, program) : 0,
        storeName: receiptValues(draft).storeName.trim(),
        productName: draft.items[0] ? productNameOf(draft.items[0]).trim() : '',
        itemCount: draft.items.length,
        createdAt: draft.createdAt,
        message: draft.refusal,
      })),
);
