import { watchConnection, watchForeground } from '../utils/device/connection/connectivity';
import { watchOtherTabs } from '../utils/device/storage/textStorage';
import { restoreProgram } from './account/accountActions';
import { api } from './api/api';
import { connectionChanged } from './appWide/connectionSlice';
import { DRAFT_KEY_PREFIX } from './drafts/storage/DraftKeeper';
import { removeStrayPhotos } from './drafts/storage/strayPhotos';
import { resumeWork } from './outbox/outboxActions';
import { revokeKeptTokens } from './session/revocation';
import { restoreSession } from './session/sessionActions';
import type { AppThunk } from './types';

/** Restores the last sign-in and follows the connection, the foreground and other tabs. Gives the function that stops it. */
export function startApp(): AppThunk<() => void> {
  return (dispatch, getState, { keeper, outbox }) => {
    const resume = (): void => {
      dispatch(resumeWork());
      revokeKeptTokens();
    };
    const stopWatchingConnection = watchConnection((isOnline) => {
      if (isOnline === getState().connection.isOnline) return;
      dispatch(connectionChanged(isOnline));
      dispatch(isOnline ? api.internalActions.onOnline() : api.internalActions.onOffline());
      if (isOnline) resume();
    });
    const stopWatchingForeground = watchForeground(() => {
      dispatch(api.internalActions.onFocus());
      resume();
    });
    const stopWatchingTabs = watchOtherTabs((key) => key.startsWith(DRAFT_KEY_PREFIX) && keeper.load());
    dispatch(restoreProgram());
    dispatch(restoreSession());
    revokeKeptTokens();
    removeStrayPhotos();

    return () => {
      stopWatchingConnection();
      stopWatchingForeground();
      stopWatchingTabs();
      outbox.stop();
    };
  };
}
