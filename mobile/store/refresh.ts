import { toRequest } from '@job-scouting/contract/calls';
import { TOPICS } from '@job-scouting/contract/socket';
import type { Dispatch } from '@reduxjs/toolkit';
import { http } from '@/utils/http';
import { api } from './api/base';
import { serverHeard, SLOW } from './connection';

export const refreshEverything = () => api.util.invalidateTags([...TOPICS, 'reference']);

/** Asks whether the server is there. Coming back online then refreshes every list. */
export const probeServer = () => async (dispatch: Dispatch) => {
  const answers = await http.request({ ...toRequest('GET /health', undefined), timeout: SLOW }).then(
    () => true,
    () => false,
  );
  dispatch(serverHeard(answers));
};
