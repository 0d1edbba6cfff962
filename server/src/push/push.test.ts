import { DAY, HOUR, shift } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { notify } from '../inbox/notify';
import { transact } from '../platform/context';
import { eventAt, publishEvent } from '../testing/events';
import { addColleague } from '../testing/companies';
import { agreeOnInterview, candidateOf } from '../testing/hiring';
import { noticesOf, sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const pushesOf = (client, since) => client.get(`/push/notices${since ? `?since=${since}` : ''}`);

test('a closed app is given what the socket pushed, less what is read, muted or older than its last call', async () => {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter()];
  const socket = await openSocket(server.url, seeker);
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  const scout = await sendScout(recruiter, seeker);
  const [favorited, scouted] = await socket.heard('inbox:new');
  expect((await pushesOf(seeker)).items).toEqual([favorited, scouted]);

  await seeker.put('/me/notifications', { favorites: false });
  server.clock.advance(HOUR);
  const { items, since } = await pushesOf(seeker);
  expect(items).toEqual([scouted]);
  expect((await pushesOf(seeker, since)).items).toEqual([]);
  await seeker.post(`/scouts/${scout.id}/read`);
  expect((await pushesOf(seeker)).items).toEqual([]);
});

test('a silent notice is never given, and a quiet replacement is not a second push', async () => {
  const seeker = await server.seeker();
  const send = (subject, rules) =>
    transact(server.context, (tx) =>
      notify(tx, { userIds: [seeker.id] }, 'favorited', { values: { company: 'Kumo' }, subject, ...rules }),
    );
  const times = async () => (await pushesOf(seeker)).items.map(({ createdAt }) => createdAt);
  await send('silent', { silent: true });
  await send('quiet', { quietFor: DAY });
  const [first, ...others] = await times();
  expect(others).toEqual([]);

  server.clock.advance(HOUR);
  await send('silent', { silent: true });
  await send('quiet', { quietFor: DAY });
  expect(await times()).toEqual([first]);
  server.clock.advance(DAY);
  await send('quiet', { quietFor: DAY });
  expect(await times()).toEqual([(await noticesOf(seeker)).at(-1).createdAt]);
});

test('each reminder that a phone schedules is one that the server then sends, at that time', async () => {
  const recruiter = await server.recruiter();
  const colleague = await addColleague(server, recruiter, 'Noor');
  const candidate = await candidateOf(server, recruiter);
  const { seeker } = candidate;
  const { expiresAt } = await sendScout(await server.recruiter(), seeker);
  const event = await publishEvent(recruiter, eventAt(server.now(), 5 * DAY));
  await seeker.post(`/events/${event.id}/book`);
  const { startsAt } = await agreeOnInterview(recruiter, candidate, shift(server.now(), 3 * DAY));
  const typesFor = async (client) => (await client.get('/push/reminders')).items.map(({ type }) => type);

  const { items } = await seeker.get('/push/reminders');
  expect(items).toMatchObject([
    { type: 'interviewInADay', at: shift(startsAt, -DAY), dueAt: startsAt },
    { type: 'interviewInAnHour', at: shift(startsAt, -HOUR), dueAt: startsAt },
    { type: 'eventReminder', at: shift(event.startsAt, -DAY) },
    { type: 'scoutExpiring', at: shift(expiresAt, -2 * DAY) },
  ]);
  expect([await typesFor(recruiter), await typesFor(colleague)]).toEqual([
    ['interviewInADay', 'interviewInAnHour'],
    [],
  ]);
  await seeker.put('/me/notifications', { scouts: false });
  expect(await typesFor(seeker)).toEqual(['eventReminder']);
  await seeker.put('/me/notifications', { scouts: true, events: false });
  expect(await typesFor(seeker)).toEqual(['interviewInADay', 'interviewInAnHour', 'scoutExpiring']);

  for (const { at, dueAt, ...notice } of items) {
    server.clock.set(at);
    await server.runJobs();
    expect((await noticesOf(seeker)).at(-1)).toMatchObject(notice);
  }
  expect(await typesFor(seeker)).toEqual([]);
});

test("a blocked company's event is not scheduled on the phone", async () => {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter()];
  const { id } = await publishEvent(recruiter, eventAt(server.now(), 5 * DAY));
  await seeker.post(`/events/${id}/book`);
  expect((await seeker.get('/push/reminders')).items).toHaveLength(1);
  await seeker.put(`/me/blocks/${recruiter.companyId}`);
  expect((await seeker.get('/push/reminders')).items).toEqual([]);
});
