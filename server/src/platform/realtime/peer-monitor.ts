/** What every message between server processes says about its sender. */
export interface Stamp {
  from: string;
  /** How many batches of announcements the sender has sent, this one included. */
  sent: number;
  kind: 'batch' | 'beat' | 'goodbye';
}

interface Peer {
  sent: number;
  received: number;
  /** What it had sent by the previous beat, which should all be here by now. */
  due: number;
  silentBeats: number;
  leaving: boolean;
}

const SILENT_BEATS_OF_THE_DEAD = 5;
const BEATS_TO_MEET_PEERS = 3;

/**
 * NOTIFY drops what is sent while a connection is down, and a process can die between a commit and its
 * announcement. Counting each peer's batches shows the first, and its silence the second. Time is counted in
 * this process's own beats, so a stall here does not look like a death there.
 */
export function watchPeers() {
  const peers = new Map<string, Peer>();
  let beats = 0;

  return {
    hear({ from, sent, kind }: Stamp): void {
      const arrived = kind === 'batch' ? 1 : 0;
      // What a peer sent before this process had any clients was not missed.
      const history = beats < BEATS_TO_MEET_PEERS ? sent - arrived : 0;
      const peer = peers.get(from) ?? { sent, received: history, due: 0, silentBeats: 0, leaving: false };
      peer.sent = Math.max(peer.sent, sent);
      peer.received = Math.min(peer.received + arrived, peer.sent);
      peer.silentBeats = 0;
      peer.leaving ||= kind === 'goodbye';
      peers.set(from, peer);
    },

    /** Call it on every beat. True when an announcement may have been lost since the last time it was. */
    missedAny(): boolean {
      beats++;
      let missed = false;
      for (const [name, peer] of peers) {
        if (peer.received < peer.due) {
          missed = true;
          peer.received = peer.sent;
        }
        peer.due = peer.sent;
        if (++peer.silentBeats <= SILENT_BEATS_OF_THE_DEAD) continue;
        missed ||= !peer.leaving;
        peers.delete(name);
      }
      return missed;
    },
  };
}
