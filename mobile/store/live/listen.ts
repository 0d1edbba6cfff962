import { TOPICS } from '@job-scouting/contract/changes';
import { SECOND } from '@job-scouting/contract/time';
import type { Transport } from '@/utils/realtime/transport';
import type { AppDispatch } from '..';
import { holdQueries } from '../api/queryHold';
import { probeServer } from '../refresh';
import { applyPatch } from './patches';
import { markChanged } from './stale';

/** After a server's restart, the apps' catching up is spread over this long. */
const RESYNC_SPREAD = 3 * SECOND;

/** Turns what the socket hears into patched and stale queries. Returns the function that stops it. */
export const listenTo = (transport: Transport) => (dispatch: AppDispatch) => {
  // What is fetched before the socket listens could miss a change, and would have to be fetched twice.
  const release = transport.connected ? undefined : holdQueries();
  let resync: ReturnType<typeof setTimeout> | undefined;

  function onConnection({ connected }: { connected: boolean }) {
    clearTimeout(resync);
    if (!connected) void dispatch(probeServer());
    else if (!release?.())
      resync = setTimeout(() => dispatch(markChanged(TOPICS)), Math.random() * RESYNC_SPREAD);
  }

  const stops = [
    transport.on('changed', ({ changes, patches }) => {
      for (const patch of patches) dispatch(applyPatch(patch));
      dispatch(markChanged(changes));
    }),
    transport.on('connection', onConnection),
    // Asking for the user again meets the 401 that ends the session.
    transport.on('unauthenticated', () => dispatch(markChanged(['me']))),
  ];
  return () => {
    clearTimeout(resync);
    release?.();
    for (const stop of stops) stop();
  };
};
