import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The toast that reports the latest result. */
export const toast = createSlice({
  name: 'toast',
  initialState: { text: '' },
  reducers: { toastShown: (_state, { payload: text }: PayloadAction<string>) => ({ text }) },
  selectors: { selectToast: (state) => state },
});

export const { toastShown } = toast.actions;
export const { selectToast } = toast.selectors;
