import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The toast that reports the latest result. */
export const notice = createSlice({
  name: 'notice',
  initialState: { text: '' },
  reducers: { notified: (_state, { payload: text }: PayloadAction<string>) => ({ text }) },
  selectors: { selectNotice: (state) => state },
});

export const { notified } = notice.actions;
export const { selectNotice } = notice.selectors;
