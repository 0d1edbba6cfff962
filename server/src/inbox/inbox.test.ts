import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { pushTokens } from '../db/accounts';
import { eventAt, publishEvent } from '../testing/events';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Causes one notice for each toggle, in the order of `TOGGLES`. */
async function causeNotices(seeker) {
  const recruiter = await server.recruiter();
  const { publicCode } = seeker;
  await recruiter.put(`/favorites/${publicCode}`);
  const { conversationId } = await recruiter.post('/scouts', { publicCode, position: 'Cook', message: 'Hi' });
  await (await openSocket(server.url, recruiter)).succeed('message:send', { conversationId, text: 'Hello' });
  expect((await seeker.get('/inbox')).items).toHaveLength(3);
  const event = await publishEvent(recruiter, eventAt(server.now()));
  await seeker.post(`/events/${event.id}/book`);
  await recruiter.post(`/events/${event.id}/cancel`);
}
const TOGGLES = { favorites: 'company', scouts: 'scout', messages: 'chat', events: 'event' };
const targetsOf = (notices) => notices.map(({ target }) => target);

test('notices come newest first in pages, and only their owner marks them read', async () => {
  const seeker = await server.seeker();
  await causeNotices(seeker);
  const first = await seeker.get('/inbox?limit=3');
  const second = await seeker.get(`/inbox?limit=3&cursor=${first.nextCursor}`);
  expect(targetsOf([...first.items, ...second.items])).toEqual(Object.values(TOGGLES).toReversed());
  expect(second.nextCursor).toBeNull();

  const { id } = first.items[1];
  const other = await server.seeker();
  expect((await other.get('/inbox')).items).toEqual([]);
  expect((await other.call('POST', `/inbox/${id}/read`)).status).toBe(404);
  expect((await seeker.get('/me/counts')).unreadInbox).toBe(4);

  const otherDevice = await openSocket(server.url, seeker);
  expect(await seeker.post(`/inbox/${id}/read`)).toMatchObject({ id, read: true });
  expect(await otherDevice.heard('changed')).toMatchObject([{ topics: ['inbox'] }]);
  expect((await seeker.get('/inbox')).items.map(({ read }) => read)).toEqual([false, true, false, false]);
  expect((await seeker.get('/me/counts')).unreadInbox).toBe(3);
});

test.each(Object.keys(TOGGLES))('with %s off, that push stops and the Inbox still has it', async (toggle) => {
  const seeker = await server.seeker();
  await seeker.put('/me/notifications', { [toggle]: false });
  const socket = await openSocket(server.url, seeker);
  await causeNotices(seeker);
  const pushed = Object.values(TOGGLES).filter((target) => target !== TOGGLES[toggle]);
  expect(targetsOf(await socket.heard('inbox:new'))).toEqual(pushed);
  expect((await seeker.get('/inbox')).items).toHaveLength(4);
});

test('toggles start on, and two set at once are both kept', async () => {
  const seeker = await server.seeker();
  await Promise.all(
    [{ scouts: false }, { events: false }].map((body) => seeker.put('/me/notifications', body)),
  );
  expect((await seeker.call('PUT', '/me/notifications', { messages: 'no' })).status).toBe(400);
  expect(await seeker.get('/me/notifications')).toEqual({
    scouts: false,
    messages: true,
    favorites: true,
    events: false,
  });
});

test('each device has one push token, which goes when it signs out', async () => {
  const phone = await server.seeker();
  const tablet = await server.account(phone.loginHint);
  const stored = async () =>
    (await server.db.select().from(pushTokens).where(eq(pushTokens.userId, phone.id)))
      .map(({ token }) => token)
      .sort();
  await phone.post('/push-tokens', { token: 'old', platform: 'ios' });
  await phone.post('/push-tokens', { token: 'phone', platform: 'ios' });
  await tablet.post('/push-tokens', { token: 'tablet', platform: 'android' });
  expect((await tablet.call('POST', '/push-tokens', { token: '', platform: 'android' })).status).toBe(400);
  expect(await stored()).toEqual(['phone', 'tablet']);
  await phone.post('/auth/sign-out');
  expect(await stored()).toEqual(['tablet']);
});
