import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Each showing is a new object, so the same words shown twice restart the toast. */
export type Toast = { message: string };

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_toast, { payload }: PayloadAction<string>) => ({ message: payload }),
    toastDismissed: () => null,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;

export function selectToast(state: { toast: Toast | null }): Toast | null {
  return state.toast;
}
