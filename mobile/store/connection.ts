import { SECOND } from '@job-scouting/contract/time';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A server that takes longer than this to answer counts as unreachable. */
export const SLOW = 6 * SECOND;

/** The server's last answer or silence decides. The device's idea of its network only prompts a check. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    serverHeard(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
  selectors: { selectOnline: (state) => state.online },
});

export const { serverHeard } = connectionSlice.actions;
export const { selectOnline } = connectionSlice.selectors;
