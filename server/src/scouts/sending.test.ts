import { MINUTE, shift } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addColleague } from '../testing/companies';
import { noticesOf, OFFER, scoutedPair, sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';

let server;

const setClock = (instant, offset = 0) => server.clock.set(shift(instant, offset));

// The months of next year in Tokyo, which begin nine hours before those of UTC.
const YEAR = new Date().getUTCFullYear() + 1;
const APRIL = `${YEAR}-03-31T15:00:00.000Z`;
const MAY = `${YEAR}-04-30T15:00:00.000Z`;

beforeAll(async () => {
  server = await startTestServer({ environment: { TIME_ZONE: 'Asia/Tokyo' } });
  setClock(`${YEAR}-03-10T00:00:00Z`);
});
afterAll(() => server.close());

async function attempt(recruiter, { publicCode }, text = {}) {
  const { status, body } = await recruiter.call('POST', '/scouts', { publicCode, ...OFFER, ...text });
  return status === 200 ? 'sent' : body.code;
}

test('an unverified company cannot send a scout', async () => {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter({ verified: false })];
  expect(await attempt(recruiter, seeker)).toBe('COMPANY_UNVERIFIED');
  expect(await noticesOf(seeker)).toEqual([]);
  expect(await attempt(seeker, seeker)).toBe('FORBIDDEN');
});

test('a refused scout costs no quota, and the limits count characters as people see them', async () => {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter()];
  expect(await attempt(recruiter, await server.seeker({ visible: false }))).toBe('NOT_FOUND');
  expect(await attempt(recruiter, { publicCode: 'ZZZZZZZZ' })).toBe('NOT_FOUND');
  expect(await attempt(recruiter, seeker, { position: ' \u200b ' })).toBe('VALIDATION');
  expect(await attempt(recruiter, seeker, { message: 'x'.repeat(2001) })).toBe('VALIDATION');
  expect((await recruiter.get('/company/scout-quota')).left).toBe(50);

  const message = '👩‍💻'.repeat(2000);
  expect(await attempt(recruiter, { publicCode: ` ${seeker.publicCode.toLowerCase()} ` }, { message })).toBe(
    'sent',
  );
  expect((await seeker.get('/scouts')).items).toMatchObject([{ message }]);
});

test('of simultaneous scouts from colleagues to one seeker, one is sent', async () => {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter()];
  const senders = [recruiter, await addColleague(server, recruiter)];
  const outcomes = await Promise.all(
    Array.from({ length: 8 }, (_, turn) => attempt(senders[turn % 2], seeker)),
  );

  expect(outcomes.sort()).toEqual([...Array(7).fill('SCOUT_OPEN'), 'sent']);
  expect((await seeker.get('/scouts')).items).toHaveLength(1);
  expect(await noticesOf(seeker)).toHaveLength(1);
  expect((await recruiter.get('/company/scout-quota')).left).toBe(49);
});

test('an open scout stops only its own company, and only until it ends', async () => {
  const { seeker, recruiter, path } = await scoutedPair(server);
  await seeker.post(`${path}/read`);
  const { body } = await recruiter.call('POST', '/scouts', { publicCode: seeker.publicCode, ...OFFER });
  expect(body).toEqual({ code: 'SCOUT_OPEN', message: 'A scout is already open' });
  expect(await attempt(await server.recruiter(), seeker)).toBe('sent');

  await seeker.post(`${path}/decline`);
  expect(await attempt(recruiter, seeker)).toBe('sent');
});

test('a company sends 50 in a calendar month of its time zone, withdrawn ones included, even all at once', async () => {
  const recruiter = await server.recruiter();
  const senders = [recruiter, await addColleague(server, recruiter)];
  const seekers = [];
  while (seekers.length < 10) seekers.push(await server.seeker());
  for (let sent = 0; sent < 46; sent++)
    await recruiter.post(`/scouts/${(await sendScout(recruiter, seekers[0])).id}/withdraw`);
  const quota = () => recruiter.get('/company/scout-quota');
  expect(await quota()).toEqual({ limit: 50, left: 4, resetsAt: APRIL });

  const outcomes = await Promise.all(seekers.map((seeker, turn) => attempt(senders[turn % 2], seeker)));
  expect([...outcomes].sort()).toEqual([...Array(6).fill('SCOUT_QUOTA'), ...Array(4).fill('sent')]);
  const refused = seekers[outcomes.indexOf('SCOUT_QUOTA')];
  expect(await attempt(await server.recruiter(), refused)).toBe('sent');

  setClock(APRIL, -5 * MINUTE);
  expect(await attempt(recruiter, refused)).toBe('SCOUT_QUOTA');
  setClock(APRIL, MINUTE);
  expect(await attempt(recruiter, refused)).toBe('sent');
  expect(await quota()).toEqual({ limit: 50, left: 49, resetsAt: MAY });
  expect((await recruiter.get('/company/dashboard')).quota).toEqual(await quota());
});
