import { createSelector } from '@reduxjs/toolkit';
import { storeKey } from '../../../utils/domain/submissions/storeName';
import { nounOf } from '../../../utils/domain/wording/submissionWording';
import { selectLatest } from '../../account/latestSlice';
import { selectProgram } from '../../appWide/programSlice';
import type { RootState } from '../../rootReducer';
import { isInOutbox } from '../delivery';
import { type Draft, isBlank } from '../draft';
import { estimatedRewardCents } from './draftRewards';
import { itemValues, productOf, receiptValues } from './draftValues';

type DraftStatus = 'draft' | 'waiting' | 'sending' | 'refused' | 'unsaved';

/** A draft as Home and History list it. The names are empty until they are entered. */
export type DraftRow = Pick<Draft, 'id' | 'kind' | 'submissionId' | 'createdAt'> & {
  status: DraftStatus;
  rewardCents: number;
  storeName: string;
  productName: string;
  imageUrl: string | null;
  itemCount: number;
  /** What keeps it from being sent, or what sending it will replace. */
  message: string | null;
};

export const NOT_SAVED = 'Free up some space on this device, or this is lost when the app closes.';
const NOT_SUBMITTED = 'It will not be sent until you submit it again.';
const HELD = 'You reached the daily limit, so it will send itself the next day.';

const RECENT_STORES = 3;

/** What stands while a draft that was once submitted is not in the outbox. */
export function unsentNotice({ kind, replaces }: Draft): string {
  if (!replaces) return NOT_SUBMITTED;
  const standing = replaces.rejection ? 'stays rejected' : 'stands as you sent it';
  return `The ${nounOf({ kind })} ${standing} until you submit these changes.`;
}

export function replacementNotice({ kind, replaces }: Draft): string | null {
  return replaces && `It will replace the ${nounOf({ kind })} that you sent.`;
}

/** What stands while a draft that got no answer is being taken back. */
export function recallNotice({ kind, delivery, replaces }: Draft): string | null {
  if (delivery.state !== 'recalling') return null;
  const [subject, edit, deletion] = replaces
    ? ['Your changes', 'You can edit them', 'If not, they will be discarded']
    : [`This ${nounOf({ kind })}`, 'You can edit it', 'It will be deleted'];
  return `${subject} may already have arrived. ${delivery.purpose === 'edit' ? edit : deletion} once we can check.`;
}

function standingOf(draft: Draft, sendingId: string | null): Pick<DraftRow, 'status' | 'message'> {
  const { delivery, replaces } = draft;
  if (delivery.state === 'recalling') return { status: 'draft', message: recallNotice(draft) };
  if (isInOutbox(draft)) {
    const message = delivery.state === 'held' ? HELD : replacementNotice(draft);
    return { status: draft.id === sendingId ? 'sending' : 'waiting', message };
  }
  if (replaces?.obstacle) return { status: 'refused', message: replaces.obstacle };
  if (delivery.state === 'refused') return { status: 'refused', message: delivery.message };
  return { status: 'draft', message: delivery.state === 'reopened' ? unsentNotice(draft) : null };
}

/** Newest first. */
export const selectDraftRows = createSelector(
  [(state: RootState) => state.drafts, (state: RootState) => state.outbox.sendingId, selectProgram],
  ({ byId, unsaved }, sendingId, program): DraftRow[] =>
    Object.values(byId)
      .filter((draft) => !isBlank(draft))
      .sort((one, other) => other.createdAt.localeCompare(one.createdAt))
      .map((draft) => ({
        id: draft.id,
        kind: draft.kind,
        // One that was taken back to correct its own earlier submission is listed beside that.
        submissionId: draft.submissionId === draft.replaces?.id ? null : draft.submissionId,
        createdAt: draft.createdAt,
        ...(unsaved[draft.id] === 'failed' ? { status: 'unsaved', message: NOT_SAVED } : standingOf(draft, sendingId)),
        rewardCents: program ? estimatedRewardCents(draft, program) : 0,
        storeName: receiptValues(draft).storeName.trim(),
        productName: draft.items[0] ? itemValues(draft, draft.items[0]).productName.trim() : '',
        imageUrl: (draft.items[0] && productOf(draft, draft.items[0])?.imageUrl) ?? null,
        itemCount: draft.items.length,
      })),
);

/** The server may list a submission while its reply is still on the way to the draft, which is then the same thing. */
export function notListedIn(submissions: readonly { id: string }[], drafts: DraftRow[]): DraftRow[] {
  return drafts.filter(
    ({ submissionId, status }) => status === 'draft' || !submissions.some(({ id }) => id === submissionId),
  );
}

/** Where the shopper has been lately, by what this device knows, so that it works offline. Newest first. */
export const selectRecentStores = createSelector(
  [selectDraftRows, selectLatest, (_state: RootState, exceptDraftId: string) => exceptDraftId],
  (drafts, latest, exceptDraftId): string[] => {
    const others = drafts.filter(({ id, itemCount }) => id !== exceptDraftId && itemCount > 0);
    const names = [...others, ...(latest ?? [])].map(({ storeName }) => storeName);
    const keys = names.map(storeKey);
    return names.filter((name, index) => name && keys.indexOf(storeKey(name)) === index).slice(0, RECENT_STORES);
  },
);
