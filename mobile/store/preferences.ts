import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
type ThemeChoice = (typeof THEME_CHOICES)[number];

/** Choices that belong to the device, whoever is signed in. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system' as ThemeChoice, notificationDetails: false },
  reducers: {
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.theme = payload;
    },
    notificationDetailsChosen(state, { payload }: PayloadAction<boolean>) {
      state.notificationDetails = payload;
    },
  },
  // The next account on this device starts discreet.
  extraReducers: (builder) => builder.addCase(signedOut, (state) => void (state.notificationDetails = false)),
});

export const { themeChosen, notificationDetailsChosen } = preferencesSlice.actions;
