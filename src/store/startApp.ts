import { watchConnection, watchForeground } from '../utils/device/connectivity';
import { api } from './api/api';
import { connectionChanged } from './connectionSlice';
import { removeStrayPhotos } from './drafts/strayPhotos';
import { restoreSession, resumeWork } from './session/sessionActions';
import type { AppThunk } from './types';

/** Restores the last sign-in and follows the connection and the foreground. Gives the function that stops it. */
export function startApp(): AppThunk<() => void> {
  return (dispatch, getState, { outbox }) => {
    const stopWatchingConnection = watchConnection((isOnline) => {
      if (isOnline === getState().connection.isOnline) return;
      dispatch(connectionChanged(isOnline));
      dispatch(isOnline ? api.internalActions.onOnline() : api.internalActions.onOffline());
      if (isOnline) dispatch(resumeWork());
    });
    const stopWatchingForeground = watchForeground(() => {
      dispatch(api.internalActions.onFocus());
      dispatch(resumeWork());
    });
    dispatch(restoreSession());
    removeStrayPhotos();

    return () => {
      stopWatchingConnection();
      stopWatchingForeground();
      outbox.stop();
    };
  };
}
