import { newId } from '../../utils/device/newId';
import type { AppThunk } from '../types';
import type { DraftKind } from './draft';
import { draftStarted } from './draftsSlice';

/** Gives the new draft's id. Nothing is stored until the shopper enters something. */
export function startDraft(kind: DraftKind): AppThunk<string> {
  return (dispatch) =>
    dispatch(draftStarted({ draftId: newId(), kind, createdAt: new Date().toISOString() })).payload.draftId;
}

/** Tries again to store whatever the device failed to. */
export function saveDraftsAgain(): AppThunk<Promise<unknown>> {
  return (_dispatch, getState, { keeper }) =>
    Promise.all(Object.keys(getState().drafts.unsaved).map((draftId) => keeper.save(draftId)));
}

/** Resolves, once that is known, to whether the device holds the draft's last change. */
export function untilSaved(draftId: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { keeper }) => !getState().drafts.unsaved[draftId] || keeper.save(draftId);
}
