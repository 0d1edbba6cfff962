import type { Side } from '@job-scouting/contract/scout-states';
import { rowsOf } from '../rows';
import { Thread } from '../thread';
import { conversationId, Device, type Network } from './network';

let clientIds = 0;

/** A person with the thread on their screen. Needs Jest's fake timers. */
export function openThread(network: Network, side: Side) {
  const device = new Device(network, side);
  const thread = new Thread({
    conversationId,
    side,
    transport: device,
    fetchPage: device.fetchPage,
    newClientId: () => `client-${++clientIds}`,
  });
  let stopWatching: (() => void) | undefined = thread.watch();
  /** Stands in for the list: at its end, each message comes on screen as it arrives. */
  const screen = { atEnd: true, seenSeq: 0 };
  function look() {
    if (!stopWatching || !screen.atEnd) return;
    screen.seenSeq = Math.max(screen.seenSeq, thread.state.history?.messages.at(-1)?.seq ?? 0);
    thread.see(screen.seenSeq);
  }
  thread.subscribe(() => void Promise.resolve().then(look));

  function setWatched(watched: boolean) {
    stopWatching?.();
    stopWatching = watched ? thread.watch() : undefined;
    look();
  }
  function setAtEnd(atEnd: boolean) {
    screen.atEnd = atEnd;
    thread.setScrolledAway(!atEnd);
    look();
  }
  const shown = () => rowsOf(thread.state, side).map(({ text, delivery }) => [text, delivery]);
  return { device, thread, screen, setWatched, setAtEnd, shown };
}

/** Lets the promises that a packet resolved run to their next wait. */
export async function react(): Promise<void> {
  for (let turn = 0; turn < 10; turn++) await Promise.resolve();
}

export async function deliverAll(network: Network): Promise<void> {
  await react();
  for (let delivered = 0; network.packets.length > 0; delivered++) {
    if (delivered > 10_000) throw new Error('The clients never go quiet');
    network.packets.shift()?.deliver();
    await react();
  }
}
