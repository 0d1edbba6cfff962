import { HOUR, MINUTE } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { eventAt, publishEvent } from '../testing/events';
import { startTestServer } from '../testing/server';

const ONLINE = { mode: 'online', place: null, onlineUrl: 'https://meet.example.com' };

let server, host, other, seeker;
const publishAt = (by, title, startsAt, changes = {}) =>
  publishEvent(by, { ...eventAt(startsAt, 0), startsAt, title, ...changes });
const titles = async (query) =>
  (await seeker.get(`/events?${new URLSearchParams(query)}`)).items.map(({ title }) => title);

beforeAll(async () => {
  server = await startTestServer({ environment: { TIME_ZONE: 'Asia/Tokyo' } });
  host = await server.recruiter();
  other = await server.recruiter({ name: 'Other', verified: false });
  seeker = await server.seeker();
  await publishAt(host, 'June 2', '2090-06-02T00:00:00Z', ONLINE);
  await publishAt(other, 'June 1, last', '2090-06-01T23:59:59Z');
  await publishAt(host, 'June 1, first', '2090-06-01T00:00:00Z');
  await host.post('/events', eventAt('2090-06-01T12:00:00Z', 0));
  await host.post(`/events/${(await publishAt(host, 'Cancelled', '2090-06-01T12:00:00Z')).id}/cancel`);
});
afterAll(() => server.close());

test('published events are listed soonest first, and filtered by mode, company and date', async () => {
  const june = { from: '2090-06-01', to: '2090-06-30' };
  expect(await titles(june)).toEqual(['June 1, first', 'June 1, last', 'June 2']);
  expect(await titles({ ...june, mode: 'online' })).toEqual(['June 2']);
  expect(await titles({ ...june, mode: 'inPerson', companyId: host.companyId })).toEqual(['June 1, first']);
  expect(await titles({ from: '2090-06-01', to: '2090-06-01' })).toEqual(['June 1, first', 'June 1, last']);
  const dayInTokyo = { from: '2090-06-02T00:00:00+09:00', to: '2090-06-02T23:59:59+09:00' };
  expect(await titles(dayInTokyo)).toEqual(['June 1, last', 'June 2']);
  expect((await seeker.get(`/events?companyId=${other.companyId}`)).items).toMatchObject([
    { company: { id: other.companyId, name: 'Other', verified: false, logoUrl: null }, myTicket: null },
  ]);
});

test('a date finds every event that runs on it', async () => {
  await publishAt(host, 'Fair', '2089-03-01T09:00:00Z', { endsAt: '2089-03-04T00:00:00Z' });
  const on = (day) => titles({ from: day, to: day });
  for (const day of ['2089-03-01', '2089-03-02', '2089-03-03']) expect(await on(day)).toEqual(['Fair']);
  for (const day of ['2089-02-28', '2089-03-04']) expect(await on(day)).toEqual([]);
});

test.each(['from=2090-02-30', 'to=tomorrow', 'mode=hybrid', 'companyId=1', 'cursor=x'])(
  'the filter %s is refused by name',
  async (query) => {
    const { status, body } = await seeker.call('GET', `/events?${query}`);
    expect([status, Object.keys(body.fields)]).toEqual([400, [query.split('=')[0]]]);
  },
);

test('paging neither repeats nor skips events that start together', async () => {
  const ids = [];
  for (const title of 'abcde') ids.push((await publishAt(host, title, '2091-01-01T09:00:00Z')).id);
  async function walk(viewer, path) {
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await viewer.get(`${path}&limit=2&cursor=${cursor}`);
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    return seen.filter((id) => ids.includes(id));
  }
  ids.sort();
  expect(await walk(seeker, '/events?from=2091-01-01')).toEqual(ids);
  expect(await walk(host, '/company/events?')).toEqual(ids.toReversed());
});

test("an event keeps its time zone through an edit, and has the server's by default", async () => {
  const event = await publishAt(host, 'Zoned', '2092-01-15T09:00:00-05:00', { timeZone: 'America/New_York' });
  expect(event).toMatchObject({ startsAt: '2092-01-15T14:00:00.000Z', timeZone: 'America/New_York' });
  const edited = await host.put(`/events/${event.id}`, { ...event, timeZone: undefined });
  expect(edited.timeZone).toBe('America/New_York');
  expect((await publishAt(host, 'Plain', '2092-01-15T09:00:00Z')).timeZone).toBe('Asia/Tokyo');
});

// Last, because the years that it skips end every session.
test('in the hour that the clocks repeat, times compare and the reminder counts in real hours', async () => {
  const event = await publishAt(host, 'Night', '2060-11-07T01:30:00-04:00', {
    endsAt: '2060-11-07T01:15:00-05:00',
    timeZone: 'America/New_York',
  });
  expect(Date.parse(event.endsAt) - Date.parse(event.startsAt)).toBe(45 * MINUTE);
  const morning = await publishAt(host, 'Morning', '2060-11-07T10:00:00-05:00', {
    timeZone: 'America/New_York',
  });
  await seeker.post(`/events/${morning.id}/book`);

  // 10:30 on the day before is still 24 and a half hours ahead.
  server.clock.advance(Date.parse('2060-11-06T10:30:00-04:00') - Date.parse(server.now()));
  const guest = await server.account(seeker.loginHint);
  await server.runJobs();
  expect((await guest.get('/inbox')).items).toEqual([]);
  server.clock.advance(HOUR / 2);
  await server.runJobs();
  expect((await guest.get('/inbox')).items).toMatchObject([{ kind: 'eventReminder', targetId: morning.id }]);
});
