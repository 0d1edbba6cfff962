import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

const initialState: Partial<Record<string, boolean>> = {};

/** The last tap on each seeker's heart, by public code, until the server has answered. */
export const heartTapsSlice = createSlice({
  name: 'heartTaps',
  initialState,
  reducers: {
    heartTapped(taps, { payload }: PayloadAction<{ publicCode: string; favorite: boolean }>) {
      taps[payload.publicCode] = payload.favorite;
    },
    heartSettled: (taps, { payload: publicCode }: PayloadAction<string>) =>
      Object.fromEntries(Object.entries(taps).filter(([code]) => code !== publicCode)),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { heartTapped, heartSettled } = heartTapsSlice.actions;
