import { submissionsApi } from '../api/submissionsApi';
import { isSessionChange } from '../rootReducer';
import type { StartListening } from '../types';
import { resumeWork } from './outboxActions';

export function listenToOutbox(startListening: StartListening): void {
  startListening({
    matcher: isSessionChange,
    effect: (_action, { dispatch, extra: { outbox } }) => {
      outbox.stop();
      dispatch(resumeWork());
    },
  });

  // The server is answering and has a submission whose reply was lost, so its draft need not sit out a back-off.
  startListening({
    matcher: submissionsApi.endpoints.getHome.matchFulfilled,
    effect: ({ payload: { latest } }, { getState, extra: { outbox } }) => {
      const drafts = Object.values(getState().drafts.byId);
      if (drafts.some(({ submissionId }) => latest.some(({ id }) => id === submissionId))) outbox.wake();
    },
  });
}
