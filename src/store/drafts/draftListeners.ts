import { api } from '../api/api';
import { toFailure } from '../api/failure';
import { submissionsApi } from '../api/submissionsApi';
import { isSessionChange } from '../rootReducer';
import type { StartListening } from '../types';
import { noteOriginal, noteOriginalGone } from './corrections/correctionActions';
import { draftsLoaded, submissionDeleted } from './draftsSlice';
import { fillInProducts } from './readings/lookups';
import { readNextPhoto } from './readings/readings';
import { readingsRenewed } from './readings/readingsSlice';

export function listenToDrafts(startListening: StartListening): void {
  // Drafts that leave memory with their account, or arrive from the device, are not changes to store.
  startListening({
    predicate: (action, state, before) =>
      state.drafts.byId !== before.drafts.byId && !isSessionChange(action) && !draftsLoaded.match(action),
    effect: (action, { getState, getOriginalState, extra: { keeper } }) => {
      const before = getOriginalState().drafts.byId;
      const now = getState().drafts.byId;
      for (const draftId of Object.keys({ ...before, ...now })) {
        if (before[draftId] !== now[draftId]) keeper.note({ draftId, action, before: before[draftId] });
      }
    },
  });

  startListening({
    predicate: (_action, { drafts, readings, connection }, before) =>
      drafts.byId !== before.drafts.byId || readings !== before.readings || connection !== before.connection,
    effect: (_action, { dispatch }) => {
      dispatch(fillInProducts());
      dispatch(readNextPhoto());
    },
  });

  // Another tab has sent or deleted a draft.
  startListening({
    actionCreator: draftsLoaded,
    effect: ({ payload }, { dispatch }) => {
      if (payload.goneIds.length > 0) dispatch(api.util.invalidateTags(['Account', 'Lists']));
    },
  });

  startListening({
    matcher: submissionsApi.endpoints.getSubmission.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(noteOriginal(payload)),
  });

  startListening({
    matcher: submissionsApi.endpoints.getSubmission.matchRejected,
    effect: ({ payload, meta }, { dispatch }) => {
      if (toFailure(payload).code === 'not_found') dispatch(noteOriginalGone(meta.arg.originalArgs.id));
    },
  });

  startListening({
    matcher: submissionsApi.endpoints.deleteSubmission.matchFulfilled,
    effect: ({ payload: { id, kind } }, { dispatch }) => {
      dispatch(submissionDeleted({ id, kind }));
      // Its receipt is free again.
      dispatch(readingsRenewed());
    },
  });
}
