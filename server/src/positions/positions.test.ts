import { LIMITS } from '@job-scouting/contract/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addColleague } from '../testing/companies';
import { sendScout, TERMS } from '../testing/scouts';
import { startTestServer } from '../testing/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const PATH = '/company/positions';
const POSITION = { title: 'Platform engineer', terms: TERMS, message: 'We run the queues.', listed: true };

test('colleagues share positions, and a change keeps what it leaves out and what was already sent', async () => {
  const recruiter = await server.recruiter();
  const colleague = await addColleague(server, recruiter);
  const { id } = await recruiter.post(PATH, POSITION);
  const scout = await sendScout(recruiter, await server.seeker(), { terms: TERMS });

  expect(await colleague.put(`${PATH}/${id}`, {})).toEqual({ id, ...POSITION });
  expect(await colleague.put(`${PATH}/${id}`, { title: 'SRE' })).toEqual({ id, ...POSITION, title: 'SRE' });
  await colleague.put(`${PATH}/${id}`, { terms: null });
  expect((await recruiter.get(PATH)).items).toEqual([{ id, ...POSITION, title: 'SRE', terms: null }]);

  await colleague.delete(`${PATH}/${id}`);
  expect((await recruiter.get(PATH)).items).toEqual([]);
  expect((await recruiter.get(`/scouts/${scout.id}`)).terms).toEqual(TERMS);
});

test('others see the title and terms of listed positions, and can change none', async () => {
  const [recruiter, rival, seeker] = [
    await server.recruiter(),
    await server.recruiter(),
    await server.seeker(),
  ];
  const { id } = await recruiter.post(PATH, POSITION);
  expect(await recruiter.post(PATH, { title: 'Secret project' })).toMatchObject({
    terms: null,
    message: '',
    listed: false,
  });

  const page = await seeker.get(`/companies/${recruiter.companyId}`);
  expect(page.positions).toEqual([{ id, title: POSITION.title, terms: TERMS }]);
  expect((await rival.get(PATH)).items).toEqual([]);
  for (const method of ['PUT', 'DELETE'])
    expect((await rival.call(method, `${PATH}/${id}`, {})).status).toBe(404);
});

test('creating again with the same clientId corrects the first, also at the same moment', async () => {
  const recruiter = await server.recruiter();
  const create = (title) => recruiter.post(PATH, { title, clientId: 'once' });
  await Promise.all(['Desinger', 'Desinger', 'Desinger'].map(create));
  await create('Designer');
  expect((await recruiter.get(PATH)).items).toMatchObject([{ title: 'Designer' }]);
});

test('the limit holds under a burst, and all of them fit one page', async () => {
  const recruiter = await server.recruiter();
  for (let made = 0; made < LIMITS.positions - 2; made++) await recruiter.post(PATH, POSITION);
  const replies = await Promise.all([1, 2, 3, 4].map(() => recruiter.call('POST', PATH, POSITION)));
  expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual(['POSITION_LIMIT', 'POSITION_LIMIT']);
  expect((await recruiter.get(`${PATH}?limit=${LIMITS.positions}`)).nextCursor).toBeNull();
});
