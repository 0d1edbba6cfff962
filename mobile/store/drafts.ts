import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

/** Unsent text. It can hold a name, so it stays in memory and never reaches the disk. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, string>,
  reducers: {
    draftChanged(drafts, { payload: { key, text } }: PayloadAction<{ key: string; text: string }>) {
      if (text) drafts[key] = text;
      else delete drafts[key];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({})),
});

export const { draftChanged } = draftsSlice.actions;
