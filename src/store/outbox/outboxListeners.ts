import { isAnyOf } from '@reduxjs/toolkit';
import { submissionsApi } from '../api/submissionsApi';
import { draftOpened } from '../drafts/readings/readingsSlice';
import { isSessionChange } from '../rootReducer';
import type { StartListening } from '../types';
import { resumeWork } from './outboxActions';
import { renewRefusals } from './passingRefusals';

const { getHome, getSubmissions } = submissionsApi.endpoints;

export function listenToOutbox(startListening: StartListening): void {
  startListening({
    matcher: isSessionChange,
    effect: (_action, { dispatch, extra: { outbox } }) => {
      outbox.stop();
      dispatch(resumeWork());
    },
  });

  // Wherever a refusal is about to be seen.
  startListening({
    matcher: isAnyOf(getHome.matchFulfilled, getSubmissions.matchFulfilled, draftOpened),
    effect: (_action, { dispatch, cancelActiveListeners, signal }) => {
      cancelActiveListeners();
      return dispatch(renewRefusals(signal));
    },
  });

  // The server is answering and has a submission whose reply was lost, so its draft need not sit out a back-off.
  startListening({
    matcher: getHome.matchFulfilled,
    effect: ({ payload: { latest } }, { getState, extra: { outbox } }) => {
      const drafts = Object.values(getState().drafts.byId);
      if (drafts.some(({ submissionId }) => latest.some(({ id }) => id === submissionId))) outbox.wake();
    },
  });
}
