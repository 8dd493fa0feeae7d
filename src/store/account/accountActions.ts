import { deviceTimeZone } from '../../utils/device/deviceDate';
import { accountApi } from '../api/accountApi';
import { programRestored } from '../programSlice';
import type { AppThunk } from '../types';
import { loadProgram } from './lastKnown';

export function restoreProgram(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const program = await loadProgram();
    if (program) dispatch(programRestored(program));
  };
}

/** The server judges "today" in the profile's zone. It is sent alone, so that an unknown zone blocks nothing else. */
export function syncTimeZone(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { user } = getState().session;
    const timeZone = deviceTimeZone();
    if (!user || user.timeZone === timeZone) return;
    await dispatch(accountApi.endpoints.saveProfile.initiate({ timeZone }, { track: false }));
  };
}
