import { randomUUID } from 'node:crypto';
import { HOUR } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { eventAt, publishEvent } from '../testing/events';
import { plainPicture } from '../testing/pictures';
import { noticesOf, openedChat, sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';

let server, operator, picture;
beforeAll(async () => {
  server = await startTestServer({ environment: { CONTACT_EMAIL: 'appeals@example.com' } });
  operator = await server.operator();
  picture = await plainPicture().png().toBuffer();
});
afterAll(() => server.close());

const REASON = { reason: 'Against the terms' };
const explained = async (account) =>
  (await noticesOf(account)).filter(({ title }) => /Against the terms.*appeals@example.com/s.test(title));
const statusOf = async (account, method, path, body?) => (await account.call(method, path, body)).status;

test('a removed photo is gone for everyone, and its owner is told why, once', async () => {
  const { seeker, recruiter, companySocket } = await openedChat(server);
  await seeker.put('/me/photo', picture);
  const card = `/seekers/${seeker.publicCode}`;
  expect(await statusOf(operator, 'GET', `/operator${card}/photo`)).toBe(200);
  await companySocket.heard('changed').then(companySocket.forget);

  expect(await operator.post(`/operator${card}/remove-photo`, REASON)).toMatchObject({ hasPhoto: false });
  await operator.post(`/operator${card}/remove-photo`, REASON);

  expect((await seeker.get('/me/profile')).photoUrl).toBeNull();
  expect(await statusOf(recruiter, 'GET', `${card}/photo`)).toBe(404);
  expect(await statusOf(operator, 'GET', `/operator${card}/photo`)).toBe(404);
  expect((await companySocket.heard('changed')).flatMap(({ topics }) => topics)).toContain('seekers');
  expect(await explained(seeker)).toMatchObject([{ title: expect.stringContaining('removed your photo') }]);
});

test('a removed logo is no longer served, and the company is told why', async () => {
  const recruiter = await server.recruiter();
  const { logoUrl } = await recruiter.put('/company/logo', picture);
  await operator.post(`/operator/companies/${recruiter.companyId}/remove-logo`, REASON);
  expect((await fetch(logoUrl)).status).toBe(404);
  expect(await recruiter.get('/company')).toMatchObject({ logoUrl: null, verified: true });
  expect(await explained(recruiter)).toHaveLength(1);
});

test('an operator cancels an event even while it runs, but neither a draft nor one that is over', async () => {
  const [recruiter, guest] = [await server.recruiter(), await server.seeker()];
  const over = await publishEvent(recruiter, eventAt(server.now(), HOUR));
  const running = await publishEvent(recruiter, eventAt(server.now(), 3 * HOUR));
  const draft = await recruiter.post('/events', eventAt(server.now()));
  await guest.post(`/events/${running.id}/book`);
  server.clock.advance(4 * HOUR);
  const cancel = ({ id }) => statusOf(operator, 'POST', `/operator/events/${id}/cancel`, REASON);

  expect([await cancel(running), await cancel(running), await cancel(over), await cancel(draft)]).toEqual([
    200, 200, 409, 404,
  ]);

  expect(await guest.get(`/events/${running.id}`)).toMatchObject({ status: 'cancelled', bookedCount: 0 });
  expect(await noticesOf(guest)).toMatchObject([{ title: 'Cancelled: Open office' }]);
  expect(await explained(recruiter)).toMatchObject([{ target: 'event', targetId: running.id }]);
});

test('each action needs an operator, a reason and something that exists', async () => {
  const [recruiter, seeker] = [await server.recruiter(), await server.seeker()];
  const event = await publishEvent(recruiter, eventAt(server.now()));
  const actions = (companyId, publicCode, eventId) => [
    ...['suspend', 'restore', 'remove-logo'].map((verb) => `/operator/companies/${companyId}/${verb}`),
    ...['suspend', 'restore', 'remove-photo'].map((verb) => `/operator/seekers/${publicCode}/${verb}`),
    `/operator/events/${eventId}/cancel`,
  ];
  for (const path of actions(recruiter.companyId, seeker.publicCode, event.id)) {
    expect(await statusOf(recruiter, 'POST', path, REASON), path).toBe(403);
    expect((await operator.call('POST', path, { reason: '　' })).body.fields, path).toHaveProperty('reason');
  }
  for (const path of actions(randomUUID(), 'NOBODY00', randomUUID()))
    expect(await statusOf(operator, 'POST', path, REASON), path).toBe(404);
});

test('a card that a company keeps after the seeker hid is what it reports, and its photo can be removed', async () => {
  const [seeker, recruiter] = [
    await server.seeker({ intro: 'Send me money' }),
    await server.recruiter({ name: 'Tarnwell' }),
  ];
  await seeker.put('/me/photo', picture);
  await sendScout(recruiter, seeker);
  await seeker.post('/me/hidden-from', { name: 'Tarnwell' });
  await seeker.delete('/me/photo');
  await seeker.put('/me/profile', PROFILE);

  await recruiter.post('/reports', { target: 'seeker', targetId: seeker.publicCode, reason: 'A scam' });
  expect((await operator.get('/operator/reports')).items[0]).toMatchObject({
    content: 'Send me money',
    profile: { hasPhoto: true },
  });
  const card = `/seekers/${seeker.publicCode}`;
  expect(await operator.get(`/operator${card}`)).toMatchObject({ hasPhoto: true });
  await operator.post(`/operator${card}/remove-photo`, REASON);
  expect(await statusOf(recruiter, 'GET', `${card}/photo`)).toBe(404);
});
