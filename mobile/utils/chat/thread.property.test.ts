import { CLOSE_REASONS, otherSide, SIDES, type Side } from '@job-scouting/contract/scout-states';
import * as fc from 'fast-check';
import { Network } from './testing/network';
import { deliverAll, openThread, react } from './testing/party';

const WEIGHTS = {
  deliver: 30,
  send: 8,
  duplicate: 4,
  lose: 3,
  reconnect: 4,
  drop: 2,
  look: 2,
  lookAway: 1,
  scrollAway: 2,
  scrollBack: 2,
  retry: 1,
  older: 1,
  wait: 1,
};

const action = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight })),
  ),
  side: fc.constantFrom(...SIDES),
  pick: fc.nat(7),
});

const scenario = fc.record({
  earlierMessages: fc.constantFrom(0, 3, 70),
  actions: fc.array(action, { maxLength: 150, size: 'max' }),
  closeAt: fc.nat(200),
  closeReason: fc.constantFrom(...CLOSE_REASONS),
  /** Socket.IO loses events only with the connection. Between two servers it can lose them silently. */
  silentLoss: fc.boolean(),
});

function person(network: Network, side: Side) {
  return { ...openThread(network, side), typed: [] as string[], watching: true };
}

function watch(party: ReturnType<typeof person>, watching: boolean) {
  party.watching = watching;
  party.setWatched(watching);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('through drops, retries, duplicates and reordering, both clients end as the server does', async () => {
  const property = fc.asyncProperty(scenario, async ({ earlierMessages, actions, silentLoss, ...ending }) => {
    jest.clearAllTimers();
    const network = new Network();
    for (let count = 0; count < earlierMessages; count++) network.store('company', 'earlier');
    const people = { seeker: person(network, 'seeker'), company: person(network, 'company') };

    for (const [index, { kind, side, pick }] of actions.entries()) {
      const party = people[side];
      const readBefore = SIDES.map((each) => people[each].thread.state.readSeq[otherSide(each)]);
      const position = pick % network.packets.length;
      const take = () => network.packets.splice(position, 1)[0];
      if (index === ending.closeAt) network.close(ending.closeReason);
      if (kind === 'deliver') take()?.deliver();
      if (kind === 'duplicate') network.packets[position]?.duplicate?.();
      if (kind === 'lose' && silentLoss) take()?.lose();
      if (kind === 'drop') party.device.close();
      if (kind === 'reconnect') party.device.reconnectNow();
      if (kind === 'look' || kind === 'lookAway') watch(party, kind === 'look');
      if (kind === 'scrollAway' || kind === 'scrollBack') party.setAtEnd(kind === 'scrollBack');
      if (kind === 'retry') party.thread.retry();
      if (kind === 'older') void party.thread.loadOlder();
      if (kind === 'wait') jest.runOnlyPendingTimers();
      if (kind === 'send') {
        party.typed.push(`${side} ${index}`);
        party.thread.send(`${side} ${index}`);
      }
      await react();

      // At every moment: "Read", "Not sent" and the ending are true, "Read" is never taken back, and no row shows twice.
      for (const [number, each] of SIDES.entries()) {
        expect(people[each].thread.state.readSeq[otherSide(each)]).not.toBeLessThan(readBefore[number] ?? 0);
        const own = people[each].shown().filter(([text]) => text !== 'earlier');
        expect(network.readSeq[each]).toBeLessThanOrEqual(people[each].screen.seenSeq);
        const notSent = own.flatMap(([text, delivery]) => (delivery === 'failed' ? text : []));
        expect(network.messages.filter(({ text }) => notSent.includes(text))).toEqual([]);
        expect([null, network.closeReason]).toContain(people[each].thread.state.closeReason);
        expect(new Set(own.map(([text]) => text)).size).toBe(own.length);
      }
    }

    // The network heals. A silently lost last event leaves no trace, so that case needs a return to the app.
    for (const party of Object.values(people)) {
      party.device.reconnectNow();
      party.setAtEnd(true);
      if (silentLoss || !party.watching) watch(party, true);
    }
    jest.runOnlyPendingTimers();
    await deliverAll(network);
    for (const { thread } of Object.values(people)) void thread.loadOlder();
    await deliverAll(network);

    for (const side of SIDES) {
      const { thread, typed, device } = people[side];
      const { history, readSeq, closeReason, outbox, link } = thread.state;
      expect(history?.messages).toEqual(network.messages);
      expect(readSeq).toEqual(network.readSeq);
      expect([closeReason, link, device.inRoom]).toEqual([network.closeReason, 'live', true]);
      expect(network.messages.filter(({ from, seq }) => from !== side && seq > readSeq[side])).toEqual([]);

      const stored = network.messages.filter(({ from, clientId }) => from === side && clientId);
      expect([...stored, ...outbox.unsent].map(({ text }) => text)).toEqual(typed);
      if (!network.closeReason) expect(outbox.unsent).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: 150 });
}, 60_000);
