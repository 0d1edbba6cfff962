import { findInProfile } from '@job-scouting/contract/identifying-text';
import { profileInput } from '@job-scouting/contract/profiles';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendScout } from '../../testing/scouts';
import { startTestServer } from '../../testing/server';
import { AOI, CROWD, recruiterAccount, seekerAccount, seekerName, SIGN_IN_SEEKERS } from './people';
import { cardOf } from './profile-texts';

let server, seeker, recruiter, operator;
beforeAll(async () => {
  server = await startTestServer({ sampleData: true });
  seeker = await server.account(seekerAccount(AOI));
  recruiter = await server.account(recruiterAccount(0));
  operator = await server.operator();
});
afterAll(() => server.close());

const itemsOf = async (account, path) => (await account.get(`${path}?limit=50`)).items;

test('every list of the OpenAPI document answers, and only the seeker’s blocks are empty', async () => {
  const clients = { seeker, recruiter, operator };
  const { paths } = await server.stranger.get('/openapi.json');
  const empty = [];
  for (const [path, { get }] of Object.entries(paths)) {
    if (!get || get.parameters?.some(({ required }) => required)) continue;
    const client = clients[get['x-access']] ?? seeker;
    const page = await client.get(`${path}?limit=1`);
    if (page?.items?.length === 0) empty.push(path);
    if (page?.nextCursor) await client.get(`${path}?limit=1&cursor=${page.nextCursor}`);
  }
  expect(empty).toEqual(['/me/blocks']);
});

test('scouts are in every state, signed and with terms, and lists run from new to old', async () => {
  const { scouts } = await recruiter.get('/company/dashboard');
  expect(Object.values(scouts)).not.toContain(0);
  for (const { terms, sender } of await itemsOf(seeker, '/scouts'))
    expect([terms, sender]).not.toContain(null);
  for (const account of [seeker, recruiter]) {
    const times = (await itemsOf(account, '/inbox')).map(({ createdAt }) => createdAt);
    expect(times).toEqual(times.toSorted().reverse());
    expect(times[0] <= server.now()).toBe(true);
  }
  const [{ company }] = await itemsOf(seeker, '/me/favorited-by');
  for (const url of [(await seeker.get('/me/profile')).photoUrl, company.logoUrl])
    expect((await recruiter.call('GET', new URL(url).pathname)).text).toMatch(/^RIFF/);
});

test('every profile is one that the editor would save, and search finds their many spellings', async () => {
  for (const index of [...SIGN_IN_SEEKERS, ...CROWD]) {
    const identity = { fullName: seekerName(index), email: '', phone: null, visible: true };
    const profile = { ...identity, ...cardOf(index, server.context.catalog, 2027) };
    expect(profileInput.parse(profile)).toMatchObject(profile);
    expect(findInProfile(profile)).toEqual([]);
  }
  for (const { id } of server.context.catalog.jobTypes)
    expect((await recruiter.get(`/seekers?jobType=${id}`)).total, id).toBeGreaterThan(5);
  const { items } = await recruiter.get('/seekers?skill=Go&skill=PostgreSQL&limit=50');
  expect(items.flatMap((card) => card.seeker.skills)).toEqual(expect.arrayContaining(['Golang', 'Postgres']));
  expect((await recruiter.get('/seekers?q=エンジニア')).total).toBeGreaterThan(10);
});

test('a newcomer’s company finds the sign-in page’s seekers first, and once verified can scout them', async () => {
  const newcomer = await server.recruiter({ verified: false });
  const found = (await newcomer.get('/seekers?limit=3')).items.map((card) => card.seeker.publicCode);
  await operator.post(`/operator/companies/${newcomer.companyId}/verify`);
  for (const index of SIGN_IN_SEEKERS) {
    const account = await server.account(seekerAccount(index));
    const profile = await account.get('/me/profile');
    expect(found).toContain(profile.publicCode);
    expect(await account.get('/me/hidden-from')).toMatchObject({ names: [], companies: [] });
    expect((await account.get('/scouts?status=declined')).items).toEqual([]);
    await sendScout(newcomer, profile);
  }
});
