import { deviceToday } from '../../utils/device/deviceDate';
import type { Submission } from '../../utils/domain/schemas/submissions';
import { CLAIMED_RECEIPT } from '../../utils/domain/wording/submissionWording';
import { KIND_NAMES } from '../../utils/format/submissions';
import { api } from '../api/api';
import { type Failure, STORAGE_FAILED } from '../api/failure';
import type { SessionClient } from '../api/http';
import { recordTag, submissionsKnown } from '../api/submissionsApi';
import { toastShown } from '../appWide/toastSlice';
import type { Delivery, Draft } from '../drafts/draft';
import { devicePhotoIds, listedPhotos } from '../drafts/draftPhotos';
import { deliveryMoved, draftRemoved, originalChanged, uploadsChanged } from '../drafts/draftsSlice';
import type { AppThunk } from '../types';
import type { DraftUploads } from './DraftUploads';
import { sendingProgressed, submissionArrived } from './outboxSlice';
import { afterRefusal, photoRefusal } from './refusals';
import { post } from './requests';

/** One try at one submission of a draft. It records nothing more once `signal` aborts. */
export type Attempt = { client: SessionClient; uploads: DraftUploads; draft: Draft; signal: AbortSignal };

/** Resolves to the failure to try again after, or null when there is none. */
type Step = AppThunk<Promise<Failure | null>>;

export function move({ id: draftId, submissionId }: Draft, to: Delivery): AppThunk {
  return (dispatch, getState) => {
    const from = getState().drafts.byId[draftId]?.delivery.state;
    if (from) dispatch(deliveryMoved({ draftId, submissionId, from, to }));
  };
}

/** The draft as it now stands, unless the attempt was called off or another tab has dealt with it. */
function stillDue({ draft, signal }: Attempt): AppThunk<Draft | undefined> {
  return (_dispatch, getState) => {
    const now = getState().drafts.byId[draft.id];
    if (signal.aborted || now?.submissionId !== draft.submissionId) return undefined;
    return now.delivery.state === 'queued' || now.delivery.state === 'posted' ? now : undefined;
  };
}

/** The shopper deleted it. One that a correction replaced is deleted too, but lives on in that. */
export function wasWithdrawn({ status, replacedBy }: Submission): boolean {
  return status === 'deleted' && !replacedBy;
}

/** Lets its detail open without another request, and refreshes what it has changed. */
export function noteStored(stored: Submission): AppThunk {
  return (dispatch) => {
    if (stored.status !== 'deleted') dispatch(submissionsKnown([stored]));
    dispatch(api.util.invalidateTags(['Account', 'Lists', ...(stored.replaces ? [recordTag(stored.replaces)] : [])]));
  };
}

/** Records the server's copy of a draft. One that was deleted there stays a draft, so that nothing is lost. */
export function settleAsStored(draft: Draft, stored: Submission): AppThunk {
  return (dispatch) => {
    const draftId = draft.id;
    dispatch(noteStored(stored));
    if (!wasWithdrawn(stored)) return void dispatch(draftRemoved({ draftId }));
    // Its original was replaced, which happens only once.
    dispatch(originalChanged({ draftId, original: null }));
    dispatch(move(draft, { state: 'reopened' }));
    dispatch(uploadsChanged({ draftId, photoIds: devicePhotoIds(draft.photos), key: null }));
  };
}

function uploadPhotos(attempt: Attempt): Step {
  return async (dispatch) => {
    const { uploads, draft, signal } = attempt;
    const photos = listedPhotos(draft);
    for (const [index, listed] of photos.entries()) {
      if (!dispatch(stillDue(attempt))) break;
      const onProgress = (fraction: number): void => {
        if (!signal.aborted) dispatch(sendingProgressed((index + fraction) / photos.length));
      };
      const { error } = await uploads.keyFor(draft.id, listed.photo.id, { signal, onProgress });
      if (signal.aborted) break;
      if (error?.isTemporary) return error;
      if (error) dispatch(move(draft, photoRefusal(draft, listed, error)));
      onProgress(1);
    }
    return null;
  };
}

/** A claim waits through this many tries for its receipt to be compared with another. Then the shopper is asked. */
const TRIES_FOR_A_READER = 5;

function settleFailure(draft: Draft, failure: Failure): AppThunk<Failure | null> {
  return (dispatch, getState) => {
    const setback = getState().outbox.setbacks[draft.id];
    if (failure.isTemporary && failure.ownClaim && setback?.failure.ownClaim && setback.count >= TRIES_FOR_A_READER) {
      const message = CLAIMED_RECEIPT.uncompared;
      return dispatch(settleFailure(draft, { ...failure, code: 'duplicate_receipt', message, isTemporary: false }));
    }
    if (failure.isTemporary) return failure;
    if (failure.code === 'photo_missing') {
      const missing = listedPhotos(draft).filter(({ path }) => failure.fields.some((field) => field.path === path));
      dispatch(move(draft, { state: 'queued' }));
      dispatch(uploadsChanged({ draftId: draft.id, photoIds: missing.map(({ photo }) => photo.id), key: null }));
      return failure;
    }
    if (draft.replaces && failure.fields[0]?.path === 'replaces') {
      dispatch(originalChanged({ draftId: draft.id, original: { ...draft.replaces, obstacle: failure.message } }));
      dispatch(api.util.invalidateTags(['Lists', recordTag(draft.replaces.id)]));
    }
    dispatch(move(draft, afterRefusal(draft, failure, getState().program, deviceToday())));
    // The refusal may come from terms that changed since the app last saw them.
    dispatch(api.util.invalidateTags(['Account']));
    return null;
  };
}

function postDraft(attempt: Attempt): Step {
  return async (dispatch, _getState, { keeper }) => {
    const draft = dispatch(stillDue(attempt));
    if (!draft) return null;
    // The device must know that the request may have left before it does.
    dispatch(move(draft, { state: 'posted' }));
    if (!(await keeper.save(draft.id))) {
      if (draft.delivery.state === 'queued') dispatch(move(draft, { state: 'queued' }));
      return STORAGE_FAILED;
    }
    if (!dispatch(stillDue(attempt))) return null;

    const { data, error } = await post(attempt.client, draft, attempt.signal);
    await keeper.load();
    if (!dispatch(stillDue(attempt))) return null;
    if (error) return dispatch(settleFailure(draft, error));
    dispatch(settleAsStored(draft, data));
    if (data.status === 'deleted') return null;
    const headline = `${data.replaces ? 'Correction' : KIND_NAMES[draft.kind]} submitted`;
    dispatch(submissionArrived({ id: data.id, replaces: data.replaces, headline }));
    dispatch(toastShown(headline));
    return null;
  };
}

export function send(attempt: Attempt): Step {
  return async (dispatch) => {
    const { draft } = attempt;
    if (draft.delivery.state === 'held') dispatch(move(draft, { state: 'queued' }));
    return (await dispatch(uploadPhotos(attempt))) ?? dispatch(postDraft(attempt));
  };
}
