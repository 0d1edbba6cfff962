import { readFile } from 'node:fs/promises';
import { LIMITS } from '@job-scouting/contract/limits';
import { DAY, HOUR, MINUTE, shift } from '@job-scouting/contract/time';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { companies } from '../db/companies';
import { events } from '../db/events';
import { rateWindows } from '../db/shared-state';
import { eventAt, publishEvent } from '../testing/events';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const draft = (host, changes = {}) => host.call('POST', '/events', { ...eventAt(server.now()), ...changes });
const publish = (host, startsIn) => publishEvent(host, eventAt(server.now(), startsIn));
const idsOf = (list, { companyId }) =>
  list.filter((event) => event.companyId === companyId).map(({ id }) => id);
const listed = async (seeker, host) => idsOf((await seeker.get('/events?limit=50')).items, host);
const onHome = async (seeker, host) => idsOf((await seeker.get('/me/home')).upcomingEvents, host);

/** Far ahead, so that they stay out of the other tests' lists. */
function seedEvents({ companyId }, count, state) {
  const row = { ...eventAt(server.now(), 900 * DAY), companyId, timeZone: 'UTC', ...state };
  return server.db.insert(events).values(Array.from({ length: count }, () => row));
}

test("Home shows a verified company's two soonest events, and a rename cuts its list to three", async () => {
  const [seeker, host] = [await server.seeker(), await server.recruiter()];
  const ids = [];
  for (const hours of [1, 2, 3, 4]) ids.push((await publish(host, hours * HOUR)).id);
  expect(await onHome(seeker, host)).toEqual(ids.slice(0, 2));

  await host.put('/company', { name: 'Renamed', industry: 'software', area: 'tokyo' });
  expect(await onHome(seeker, host)).toEqual([]);
  expect(await listed(seeker, host)).toEqual(ids.slice(0, 3));
  expect(idsOf((await host.get('/company/dashboard')).upcomingEvents, host)).toEqual(ids);
});

test("a blocked company's events leave Home and Events unless booked, and send no notice but a cancellation", async () => {
  const [seeker, host] = [await server.seeker(), await server.recruiter()];
  const booked = await publish(host, HOUR);
  await publish(host, 2 * HOUR);
  await seeker.post(`/events/${booked.id}/book`);
  await seeker.put(`/me/blocks/${host.companyId}`);
  expect(await listed(seeker, host)).toEqual([booked.id]);
  expect(await onHome(seeker, host)).toEqual([booked.id]);

  await host.put(`/events/${booked.id}`, { ...booked, place: 'Elsewhere' });
  await server.runJobs();
  expect((await seeker.get('/inbox')).items).toEqual([]);
  await host.post(`/events/${booked.id}/cancel`);
  expect((await seeker.get('/inbox')).items).toMatchObject([{ type: 'eventCancelled' }]);
});

test('an event that is moved again and again costs a guest one notice and one reminder', async () => {
  const [seeker, host] = [await server.seeker(), await server.recruiter()];
  const event = await publish(host, HOUR);
  await seeker.post(`/events/${event.id}/book`);
  const socket = await openSocket(server.url, seeker);
  for (const minutes of [1, 2, 3]) {
    await host.put(`/events/${event.id}`, { ...event, startsAt: shift(event.startsAt, minutes * MINUTE) });
    await server.runJobs();
  }
  expect(await socket.heard('inbox:new')).toHaveLength(2);

  await host.post(`/events/${event.id}/cancel`);
  expect(await socket.heard('inbox:new')).toHaveLength(3);
  expect((await seeker.get('/inbox')).items.map(({ title }) => title)).toEqual([
    'Cancelled: Open office',
    'Within 24 hours: Open office',
  ]);
});

test('an event lasts at most 31 days, new or changed', async () => {
  const host = await server.recruiter();
  const { startsAt } = eventAt(server.now());
  const { body: event } = await draft(host, { startsAt, endsAt: shift(startsAt, 31 * DAY) });
  const longer = { ...event, endsAt: shift(event.endsAt, 1) };
  const fields = { endsAt: 'End at most 31 days after the start' };
  expect((await draft(host, longer)).body.fields).toEqual(fields);
  expect((await host.call('PUT', `/events/${event.id}`, longer)).body.fields).toEqual(fields);
});

test('an unverified company publishes three events, also all at once, and more when they have ended', async () => {
  const host = await server.recruiter({ verified: false });
  const drafts = await Promise.all(Array.from({ length: 6 }, () => draft(host)));
  const replies = await Promise.all(
    drafts.map(({ body }) => host.call('POST', `/events/${body.id}/publish`)),
  );
  expect(replies.filter(({ body }) => body.code === 'EVENT_LIMIT')).toHaveLength(3);
  await host.post(`/events/${replies.find(({ status }) => status === 200).body.id}/publish`);
  server.clock.advance(4 * DAY);
  expect((await publish(host)).status).toBe('published');
});

test('a verified company has a limit on published events, and one on drafts', async () => {
  const host = await server.recruiter();
  await seedEvents(host, LIMITS.publishedEvents - 1, { status: 'published', wasPublished: true });
  await publish(host);
  const { body: extra } = await draft(host);
  expect((await host.call('POST', `/events/${extra.id}/publish`)).body).toMatchObject({
    code: 'EVENT_LIMIT',
    message: expect.stringContaining('200 published events'),
  });

  await seedEvents(host, LIMITS.eventDrafts - 1, {});
  expect((await draft(host)).body.code).toBe('EVENT_LIMIT');
  await host.delete(`/events/${extra.id}`);
  expect((await draft(host)).status).toBe(200);
});

test('publishing and cancelling in turn meets a daily limit', async () => {
  const host = await server.recruiter();
  await host.post(`/events/${(await publish(host)).id}/cancel`);
  await server.db
    .update(rateWindows)
    .set({ used: 500 })
    .where(eq(rateWindows.key, `publications:${host.companyId}`));
  await expect(publish(host)).rejects.toThrow('500 published events a day');
});

test('a company that goes takes its running events with it', async () => {
  const [seeker, host] = [await server.seeker(), await server.recruiter()];
  const event = await publish(host, MINUTE);
  await seeker.post(`/events/${event.id}/book`);
  server.clock.advance(HOUR);
  await host.post('/me/deletion');
  expect(await listed(seeker, host)).toEqual([]);
  expect(await seeker.get(`/events/${event.id}`)).toMatchObject({ status: 'cancelled', myTicket: null });
});

test('the upgrade cancels the running events that a company had left behind, and no others', async () => {
  const [seeker, gone, staying] = [await server.seeker(), await server.recruiter(), await server.recruiter()];
  const hosted = [await publish(gone), await publish(staying)];
  for (const { id } of hosted) await seeker.post(`/events/${id}/book`);
  await server.db.update(companies).set({ listed: false }).where(eq(companies.id, gone.companyId));

  const migration = await readFile(
    new URL('../../migrations/0008_favorites_and_events.sql', import.meta.url),
    'utf8',
  );
  await server.db.execute(sql.raw(migration.split('--> statement-breakpoint').at(-1)));
  expect(await Promise.all(hosted.map(({ id }) => seeker.get(`/events/${id}`)))).toMatchObject([
    { status: 'cancelled', myTicket: null },
    { status: 'published', myTicket: { status: 'booked' } },
  ]);
});
