import { toRequest } from '@job-scouting/contract/calls';
import { TOPICS } from '@job-scouting/contract/changes';
import type { Dispatch } from '@reduxjs/toolkit';
import { http } from '@/utils/http';
import { serverHeard, SLOW } from './connection';
import { markChanged } from './live/stale';

/** After a time in which changes went unheard. What is on screen is fetched now, and the rest when it is shown. */
export const refreshEverything = () => markChanged([...TOPICS, 'reference']);

/** Asks whether the server is there. Coming back online then refreshes every list. */
export const probeServer = () => async (dispatch: Dispatch) => {
  const answers = await http.request({ ...toRequest('GET /health', undefined), timeout: SLOW }).then(
    () => true,
    () => false,
  );
  dispatch(serverHeard(answers));
};
