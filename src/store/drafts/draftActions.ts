import { newId } from '../../utils/device/newId';
import type { PhotoId } from '../../utils/photos/photoFiles';
import { sessionClient } from '../api/http';
import { readReceiptPhoto } from '../api/readReceiptPhoto';
import type { Recall } from '../outbox/Outbox';
import type { AppThunk } from '../types';
import { draftQueued, draftRemoved, draftStarted, readingEnded, readingStarted } from './draftsSlice';

/** Gives the new draft's id. Nothing is stored until the shopper enters something. */
export function startDraft(): AppThunk<string> {
  return (dispatch) =>
    dispatch(draftStarted({ draftId: newId(), createdAt: new Date().toISOString() })).payload.draftId;
}

/** Asks the server what the receipt says. When that fails the fields stay empty, for the shopper to type. */
export function readReceipt(draftId: string, photoId: PhotoId): AppThunk<Promise<void>> {
  return async (dispatch, getState, { uploads }) => {
    if (getState().drafts.photosBeingRead.includes(photoId)) return;
    const client = sessionClient({ dispatch, getState });
    dispatch(readingStarted(photoId));
    const { data: photoKey } = await uploads.keyFor(client, draftId, photoId);
    const reply = photoKey ? await readReceiptPhoto(client, photoKey) : null;
    if (client.isCurrent()) dispatch(readingEnded({ draftId, photoId, reading: reply?.data ?? null }));
  };
}

export function saveDraftAgain(draftId: string): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { keeper }) => keeper.save(draftId);
}

/** Hands the draft to the outbox. */
export function submitDraft(draftId: string): AppThunk {
  return (dispatch, _getState, { outbox }) => {
    dispatch(draftQueued({ draftId }));
    outbox.wake();
  };
}

/** Takes a draft back from the outbox so that it can be edited. */
export function recallDraft(draftId: string): AppThunk<Promise<Recall>> {
  return (_dispatch, _getState, { outbox }) => outbox.recall(draftId);
}

export function deleteDraft(draftId: string): AppThunk<Promise<Recall>> {
  return async (dispatch) => {
    const recall = await dispatch(recallDraft(draftId));
    if (recall === 'recalled') dispatch(draftRemoved({ draftId }));
    return recall;
  };
}
