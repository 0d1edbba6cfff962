import { SECOND } from '@job-scouting/contract/time';
import type { Server } from 'socket.io';

const WAVE_SIZE = 50;
const WAVE_GAP = SECOND / 2;

/** Sends an event to every client of this process, a few at a time, so that their reads are no stampede. */
export function emitInWaves(io: Server, event: string, payload: unknown): void {
  const waiting = [...io.sockets.sockets.values()];
  function sendWave() {
    for (const socket of waiting.splice(-WAVE_SIZE)) socket.emit(event, payload);
    if (waiting.length > 0) setTimeout(sendWave, WAVE_GAP).unref();
  }
  sendWave();
}
