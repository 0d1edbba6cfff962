import { Network } from './testing/network';
import { deliverAll, openThread, react } from './testing/party';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function conversation(earlierMessages = 0) {
  const network = new Network();
  for (let count = 1; count <= earlierMessages; count++) network.store('company', `old ${count}`);
  const seeker = openThread(network, 'seeker');
  const company = openThread(network, 'company');
  await deliverAll(network);
  return { network, seeker, company };
}

test('a message shows as sending, then sent, and read only once the other side is looking', async () => {
  const { network, seeker, company } = await conversation();
  company.setWatched(false);
  await deliverAll(network);
  expect(company.device.inRoom).toBe(false);

  seeker.thread.send('Hello');
  expect(seeker.shown()).toEqual([['Hello', 'sending']]);
  await deliverAll(network);
  expect(seeker.shown()).toEqual([['Hello', 'sent']]);

  company.setWatched(true);
  await deliverAll(network);
  expect(company.shown()).toEqual([['Hello', null]]);
  expect(seeker.shown()).toEqual([['Hello', 'read']]);
});

test('a send whose answer is lost is not called unsent, and goes once and in order after reconnecting', async () => {
  const { network, seeker } = await conversation();
  seeker.thread.send('One');
  seeker.thread.send('Two');
  network.packets.shift()?.deliver();
  seeker.device.close();
  await deliverAll(network);
  expect(seeker.thread.state.link).toBe('interrupted');
  expect(seeker.shown()).toEqual([
    ['One', 'unconfirmed'],
    ['Two', 'unconfirmed'],
  ]);

  seeker.device.reconnectNow();
  await deliverAll(network);
  expect(network.messages.map(({ text }) => text)).toEqual(['One', 'Two']);
  expect(seeker.thread.state.link).toBe('live');
});

test('what arrives while the reader has scrolled away waits under a divider, and is read as far as they get', async () => {
  const { network, seeker } = await conversation(2);
  seeker.thread.stopSeeking();
  network.store('company', 'Seen as it arrives');
  await deliverAll(network);
  const reading = () => seeker.thread.state.reading;
  expect(reading()).toEqual({ seenSeq: 3, newAfter: 0, seeking: false, heldAfter: null });

  seeker.setAtEnd(false);
  for (const text of ['One', 'Two', 'Three']) network.store('company', text);
  await deliverAll(network);
  expect([reading().heldAfter, network.readSeq.seeker]).toEqual([3, 3]);

  seeker.thread.setScrolledAway(false);
  expect(reading()).toEqual({ seenSeq: 3, newAfter: 3, seeking: true, heldAfter: null });
  seeker.thread.see(4);
  await deliverAll(network);
  expect(network.readSeq.seeker).toBe(4);
  seeker.thread.forgetPlace();
  expect(reading()).toMatchObject({ newAfter: 4, seeking: true });
});

test('unsent messages still go after leaving the screen, even across a drop', async () => {
  const { network, seeker } = await conversation();
  seeker.thread.send('Before leaving');
  seeker.setWatched(false);
  seeker.device.close();
  network.packets.length = 0;
  await react();

  seeker.device.reconnectNow();
  await deliverAll(network);
  expect(network.messages.map(({ text }) => text)).toEqual(['Before leaving']);
  expect(seeker.device.inRoom).toBe(false);
});

test('a gap in seq is filled over REST, and nothing past it is marked read meanwhile', async () => {
  const { network, seeker } = await conversation();
  network.store('company', 'Lost');
  network.packets.length = 0;
  const failingFetch = jest.spyOn(network, 'page').mockReturnValue(null);
  network.store('company', 'Next');
  await deliverAll(network);
  expect(seeker.shown()).toEqual([['Next', null]]);
  expect(network.readSeq.seeker).toBe(0);

  failingFetch.mockRestore();
  jest.runOnlyPendingTimers();
  await deliverAll(network);
  expect(seeker.shown().map(([text]) => text)).toEqual(['Lost', 'Next']);
  expect(network.readSeq.seeker).toBe(2);
});

test('a reconnect catches up on more than a page', async () => {
  const { network, seeker } = await conversation();
  seeker.device.close();
  for (let count = 0; count < 120; count++) network.store('company', 'Missed');
  seeker.device.reconnectNow();
  await deliverAll(network);
  expect(seeker.thread.state.history?.messages).toEqual(network.messages);
});

test('a thread of 10,000 opens with one page, and loads the one before on request', async () => {
  const { network, seeker } = await conversation(10_000);
  expect(seeker.thread.state.history?.messages).toEqual(network.messages.slice(-50));

  void seeker.thread.loadOlder();
  network.packets.shift()?.lose();
  await react();
  expect(seeker.thread.state.older).toBe('failed');

  void seeker.thread.loadOlder();
  await deliverAll(network);
  expect(seeker.thread.state.history?.messages).toEqual(network.messages.slice(-100));
});

test('a send that races the close fails, and shows why even when the event is lost', async () => {
  const { network, seeker } = await conversation();
  network.close('withdrawn');
  network.packets.length = 0;
  seeker.thread.send('Too late');
  await deliverAll(network);
  expect(seeker.shown()).toEqual([['Too late', 'failed']]);
  expect(seeker.thread.state.closeReason).toBe('withdrawn');
});

describe('following the scout', () => {
  const openScout = () => ({
    status: 'read' as const,
    expiresAt: new Date(Date.now() + 5000).toISOString(),
    closeReason: null,
    lastMessage: null,
  });

  test('closes at the instant of expiry, unless the scout turns out to be accepted', async () => {
    const { seeker } = await conversation();
    const scout = openScout();
    seeker.thread.follow(scout);
    jest.advanceTimersByTime(4999);
    expect(seeker.thread.state.closeReason).toBeNull();
    jest.advanceTimersByTime(1);
    expect(seeker.thread.state.closeReason).toBe('expired');

    seeker.thread.follow({ ...scout, status: 'accepted' });
    expect(seeker.thread.state.closeReason).toBeNull();
  });

  test('a stale scout does not reopen a closed thread', async () => {
    const { network, seeker } = await conversation();
    network.close('declined');
    await deliverAll(network);
    seeker.thread.follow(openScout());
    expect(seeker.thread.state.closeReason).toBe('declined');
  });

  test('fetches a last message whose event was lost', async () => {
    const { network, seeker } = await conversation();
    const lastMessage = network.store('company', 'Lost');
    network.packets.length = 0;
    seeker.thread.follow({ ...openScout(), lastMessage });
    await deliverAll(network);
    expect(seeker.shown()).toEqual([['Lost', null]]);
  });
});
