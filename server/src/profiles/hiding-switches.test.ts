import { afterAll, beforeAll, expect, test } from 'vitest';
import { PROFILE, startTestServer } from '../testing/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const save = async (seeker, changes) =>
  (await seeker.call('PUT', '/me/profile', { ...PROFILE, ...changes })).body.code;

test.each([
  [{ intro: 'See https://example.com/me' }, 'CONTACT_IN_PROFILE'],
  [{ areas: ['atlantis'] }, 'VALIDATION'],
])('a save with %j is refused, and still hides', async (fault, code) => {
  const seeker = await server.seeker();
  const switches = { visible: false, photoAfterAccept: true, hideFromEmployer: false };
  expect(await save(seeker, { ...fault, ...switches })).toBe(code);
  expect(await seeker.get('/me/profile')).toMatchObject({ ...PROFILE, ...switches, hideFromEmployer: true });
});

test('the call that hides cannot show', async () => {
  const seeker = await server.seeker();
  expect(await seeker.post('/me/profile/hide', { visible: false })).toMatchObject({
    ...PROFILE,
    visible: false,
  });
  expect((await seeker.call('POST', '/me/profile/hide', { visible: true })).status).toBe(400);
});

test('a suspended seeker can hide and block, and can undo neither', async () => {
  const [seeker, { companyId }] = [await server.seeker(), await server.recruiter()];
  await (await server.operator()).post(`/operator/seekers/${seeker.publicCode}/suspend`, { reason: 'Spam' });

  expect(await save(seeker, {})).toBe('SUSPENDED');
  expect(await save(seeker, { visible: false })).toBeUndefined();
  expect(await save(seeker, { visible: false, intro: 'Reworded' })).toBe('SUSPENDED');
  expect(await save(seeker, { visible: true })).toBe('SUSPENDED');

  const { id } = await seeker.post('/me/hidden-from', { name: 'Pellam Tools' });
  await seeker.put(`/me/blocks/${companyId}`);
  for (const path of [`/me/hidden-from/${id}`, `/me/blocks/${companyId}`])
    expect((await seeker.call('DELETE', path)).body.code).toBe('SUSPENDED');
});
