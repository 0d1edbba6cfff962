import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
type ThemeChoice = (typeof THEME_CHOICES)[number];

/** Choices that belong to the device, whoever is signed in. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system' as ThemeChoice },
  reducers: {
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.theme = payload;
    },
  },
});

export const { themeChosen } = preferencesSlice.actions;
