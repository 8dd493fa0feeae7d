import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { API_URL } from '../utils/device/settings';
import type { RootState } from './rootReducer';
import { selectToken } from './session/sessionSlice';
import type { AppDispatch } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

type ServerPhoto = { url: string; token?: string };

/** Gives a function from a `photoKey` to the address and token that fetch the photo. */
export function usePhotoSource(): (photoKey: string) => ServerPhoto {
  const token = useAppSelector(selectToken) ?? undefined;
  return useCallback((photoKey) => ({ url: `${API_URL}/photos/${photoKey}`, token }), [token]);
}
