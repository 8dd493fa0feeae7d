import { api } from '../api/api';
import { submissionsApi } from '../api/submissionsApi';
import { isSessionChange } from '../rootReducer';
import { resumeWork } from '../session/sessionActions';
import type { StartListening } from '../types';
import { draftRemoved, draftsLoaded } from './draftsSlice';

export function listenToDrafts(startListening: StartListening): void {
  // Drafts that leave memory with their account, or arrive from the device, are not changes to store.
  startListening({
    predicate: (action, state, before) =>
      state.drafts.byId !== before.drafts.byId && !isSessionChange(action) && !draftsLoaded.match(action),
    effect: (_action, { getState, getOriginalState, extra: { keeper } }) => {
      const before = getOriginalState().drafts.byId;
      const now = getState().drafts.byId;
      for (const id of Object.keys({ ...before, ...now })) {
        if (before[id] !== now[id]) keeper.save(id, before[id]);
      }
    },
  });

  startListening({
    matcher: isSessionChange,
    effect: (_action, { dispatch, extra: { outbox } }) => {
      outbox.stop();
      dispatch(resumeWork());
    },
  });

  // Another tab has sent or deleted a draft.
  startListening({
    actionCreator: draftsLoaded,
    effect: ({ payload }, { dispatch }) => {
      if (payload.goneIds.length > 0) dispatch(api.util.invalidateTags(['Account', 'Lists']));
    },
  });

  // A claim whose reply was lost must not be listed twice, once as sent and once as waiting.
  startListening({
    matcher: submissionsApi.endpoints.getHome.matchFulfilled,
    effect: ({ payload }, { dispatch, getState }) => {
      const { drafts, outbox } = getState();
      for (const { id } of payload.latest) {
        if (drafts.byId[id] && id !== outbox.sendingId) dispatch(draftRemoved({ draftId: id }));
      }
    },
  });
}
