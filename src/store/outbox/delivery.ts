import { deviceToday } from '../../utils/device/deviceDate';
import type { Claim } from '../../utils/domain/schemas/submissions';
import type { PhotoId } from '../../utils/photos/photoFiles';
import { api } from '../api/api';
import { type Failure, STORAGE_FAILED, UNREACHABLE } from '../api/failure';
import type { SessionClient } from '../api/http';
import { readReceiptPhoto } from '../api/readReceiptPhoto';
import { submissionsApi } from '../api/submissionsApi';
import { type Draft, draftPhotos } from '../drafts/draft';
import {
  draftHeld,
  draftPosted,
  draftRefused,
  draftRemoved,
  selectIsBeingRead,
  uploadsExpired,
} from '../drafts/draftsSlice';
import { claimRequestOf } from '../drafts/draftValues';
import { toastShown } from '../toastSlice';
import type { AppThunk } from '../types';
import { sendingProgressed } from './outboxSlice';

/** Each step resolves to the failure that stopped it, or null. */
type Step = AppThunk<Promise<Failure | null>>;

/**
 * For a claim that was made offline, or whose first upload has expired with its reading. This reading is for the
 * reviewer alone, so it never enters the draft, and the claim does not wait for it.
 */
function haveReadForReviewer(client: SessionClient, photoId: PhotoId, photoKey: string): AppThunk {
  return (_dispatch, getState) => {
    if (!selectIsBeingRead(getState(), photoId)) readReceiptPhoto(client, photoKey);
  };
}

export function uploadPhotos(client: SessionClient, draft: Draft, signal: AbortSignal): Step {
  return async (dispatch, getState, { uploads }) => {
    const photos = draftPhotos(draft);
    // Each asking counts toward a daily limit, which retries through an outage must not use up.
    const hasBeenTried = draft.id in getState().outbox.setbacks;
    for (const [index, { photoId }] of photos.entries()) {
      if (signal.aborted || !getState().drafts.byId[draft.id]?.isQueued) break;
      const onProgress = (fraction: number): void => {
        if (!signal.aborted) dispatch(sendingProgressed((index + fraction) / photos.length));
      };
      const { data: photoKey, error } = await uploads.keyFor(client, draft.id, photoId, { signal, onProgress });
      if (error) return error;
      const isUnread = !draft.photoKeys[photoId] || !(draft.reading || hasBeenTried);
      if (photoId === draft.receipt.photoId && isUnread) dispatch(haveReadForReviewer(client, photoId, photoKey));
      onProgress(1);
    }
    return null;
  };
}

/** Posting again is safe: the server answers an id that it has stored with that claim. */
export function postClaim(client: SessionClient, draft: Draft): Step {
  return async (dispatch, _getState, { keeper }) => {
    dispatch(draftPosted({ draftId: draft.id }));
    if (!(await keeper.save(draft.id))) return STORAGE_FAILED;

    const { data, error } = await client.call<Claim>({ method: 'POST', url: '/claims', data: claimRequestOf(draft) });
    if (data?.id === draft.id) {
      dispatch(claimArrived(data));
      return null;
    }
    if (error?.code === 'photo_missing') {
      const missing = draftPhotos(draft).filter(({ path }) => error.fields.some((field) => field.path === path));
      dispatch(uploadsExpired({ draftId: draft.id, photoIds: missing.map(({ photoId }) => photoId) }));
    }
    return error ?? UNREACHABLE;
  };
}

export function claimArrived(claim: Claim): AppThunk {
  return (dispatch) => {
    dispatch(submissionsApi.util.upsertQueryEntries([{ endpointName: 'getClaim', arg: claim.id, value: claim }]));
    dispatch(draftRemoved({ draftId: claim.id }));
    dispatch(api.util.invalidateTags(['Account', 'Lists']));
    if (claim.status !== 'deleted') dispatch(toastShown('Claim submitted'));
  };
}

/** Records a definite answer on the draft. Gives the failure back when it is one to try again after. */
export function settleFailure(draftId: string, failure: Failure): AppThunk<Failure | null> {
  return (dispatch) => {
    const { code, message, isTemporary } = failure;
    if (isTemporary || code === 'photo_missing') return failure;
    dispatch(
      code === 'daily_limit'
        ? draftHeld({ draftId, message, today: deviceToday() })
        : draftRefused({ draftId, message }),
    );
    // The refusal may come from terms that changed since the app last saw them.
    dispatch(api.util.invalidateTags(['Account']));
    return null;
  };
}
