import { deviceTimeZone } from '../../utils/device/deviceDate';
import type { User } from '../../utils/domain/schemas/account';
import type { Program } from '../../utils/domain/schemas/program';
import { accountApi } from '../api/accountApi';
import { programApi } from '../api/programApi';
import { programRestored } from '../appWide/programSlice';
import type { AppThunk } from '../types';
import { loadProgram } from './lastKnown';

export function restoreProgram(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const program = await loadProgram();
    if (program) dispatch(programRestored(program));
  };
}

/** The account and the terms as they are now. Rejects if the server cannot say. */
export function fetchStanding(): AppThunk<Promise<[User, Program]>> {
  const afresh = { forceRefetch: true, subscribe: false };
  return (dispatch) =>
    Promise.all([
      dispatch(accountApi.endpoints.getMe.initiate(undefined, afresh)).unwrap(),
      dispatch(programApi.endpoints.getProgram.initiate(undefined, afresh)).unwrap(),
    ]);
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
