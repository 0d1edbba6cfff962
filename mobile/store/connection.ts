import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, serverAnswers: true },
  reducers: {
    networkChanged(state, { payload: hasNetwork }: PayloadAction<boolean>) {
      // A network that has just come back deserves a try at once.
      if (hasNetwork && !state.hasNetwork) state.serverAnswers = true;
      state.hasNetwork = hasNetwork;
    },
    serverHeard(state, { payload }: PayloadAction<boolean>) {
      state.serverAnswers = payload;
    },
  },
  selectors: { selectOnline: (state) => state.hasNetwork && state.serverAnswers },
});

export const { networkChanged, serverHeard } = connectionSlice.actions;
export const { selectOnline } = connectionSlice.selectors;
