import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { companies } from '../db/companies';
import { runBackfill } from '../platform/database/backfills';
import { hostEvent } from '../testing/companies';
import { plainPicture } from '../testing/pictures';
import { startTestServer } from '../testing/server';
import { companyKeysBackfill } from './name-keys';

let server, seeker, operator;
beforeAll(async () => {
  server = await startTestServer();
  seeker = await server.seeker();
  operator = await server.operator();
});
afterAll(() => server.close());

const search = async (query, viewer = seeker, path = '/companies') =>
  viewer.get(`${path}?${new URLSearchParams(query)}`);
const namesIn = ({ items }) => items.map(({ name }) => name);
const edit = async (recruiter, changes) =>
  recruiter.call('PUT', '/company', { ...(await recruiter.get('/company')), ...changes });
const picture = (width, height) => plainPicture(width, height).png().toBuffer();

test('search ignores case, width, accents and spacing, and takes its text literally', async () => {
  for (const name of ['Café Nord', 'ＡＣＭＥ Works', 'サクラ電機', '100% Juice'])
    await server.recruiter({ name, verified: false });
  const expected = {
    ' CAFE  nord ': ['Café Nord'],
    acmew: ['ＡＣＭＥ Works'],
    ｎｏｒｄ: ['Café Nord'],
    ｻｸﾗ: ['サクラ電機'],
    '%': ['100% Juice'],
    _: [],
  };
  for (const [q, names] of Object.entries(expected)) expect(namesIn(await search({ q })), q).toEqual(names);
});

test.each([
  ["O'Malley Haulage", ['O’Malley', 'omalley', 'o malley haulage ltd']],
  ['Finch & Weaver', ['finch weaver', 'Finch and Weaver', 'weaver finch', 'Finch &']],
  ['J.R. Pemberton', ['JR Pemberton', 'j r pemberton']],
  ['Crêperie du Port', ['creperie port']],
  ['Larkfield Systems, Inc.', ['Larkfield Systems GmbH', 'Larkfield Systems, In', 'larkfieldsystems']],
  ['株式会社タヌキ', ['たぬき', '(株)タヌキ', '㈱ﾀﾇｷ', 'タヌキ株式会社']],
])('%s is found as people type it', async (name, spellings) => {
  await server.recruiter({ name, verified: false });
  for (const q of spellings) expect(namesIn(await search({ q })), q).toEqual([name]);
});

test('a company stored under an older key is found after the upgrade', async () => {
  const { companyId } = await server.recruiter({ name: 'D.W. Quill', verified: false });
  await server.db.update(companies).set({ nameKey: 'd.w.quill' }).where(eq(companies.id, companyId));
  expect(namesIn(await search({ q: 'DW Quill' }))).toEqual([]);
  await runBackfill(server.context, { ...companyKeysBackfill, version: () => 'next' });
  expect(namesIn(await search({ q: 'DW Quill' }))).toEqual(['D.W. Quill']);
});

test('the list is by name, paged, and filtered by industry and area', async () => {
  const lots = [
    ['Lot c', 'food', 'osaka'],
    ['lot B', 'food', 'kyoto'],
    ['Lot a', 'media', 'osaka'],
    ['Lot b', 'media', 'kyoto'],
  ];
  for (const [name, industry, area] of lots)
    await edit(await server.recruiter({ name, verified: false }), { industry, area });
  const first = await search({ q: 'lot', limit: 2 });
  const second = await search({ q: 'lot', limit: 2, cursor: first.nextCursor });
  expect([...namesIn(first), ...namesIn(second)]).toEqual(['Lot a', 'lot B', 'Lot b', 'Lot c']);
  expect(second.nextCursor).toBeNull();
  expect(namesIn(await search({ industry: 'food' }))).toEqual(['lot B', 'Lot c']);
  expect(namesIn(await search({ industry: 'food', area: 'osaka' }))).toEqual(['Lot c']);
});

test('a company whose last recruiter left is no longer listed, and its page says so', async () => {
  const recruiter = await server.recruiter({ name: 'Gone' });
  await edit(recruiter, { description: 'Join us.', website: 'gone.example' });
  await recruiter.delete(`/company/members/${recruiter.id}`);
  expect(namesIn(await search({ q: 'gone' }))).toEqual([]);
  expect(await seeker.get(`/companies/${recruiter.companyId}`)).toMatchObject({
    name: 'Gone',
    gone: true,
    verified: false,
    description: '',
    website: null,
  });
});

test('a suspended company is in none of the lists until it is restored', async () => {
  const [admired, recruiter] = [await server.seeker(), await server.recruiter({ name: 'Suspect' })];
  await recruiter.put(`/favorites/${admired.publicCode}`);
  await hostEvent(recruiter);
  const paths = ['/companies?q=suspect', '/me/favorited-by', '/me/home', '/events'];
  async function listing() {
    const replies = await Promise.all(paths.map((path) => admired.call('GET', path)));
    return paths.filter((_, index) => replies[index].text.includes(recruiter.companyId));
  }
  const act = (action) =>
    operator.post(`/operator/companies/${recruiter.companyId}/${action}`, { reason: 'Fees' });
  expect(await listing()).toEqual(paths);
  await act('suspend');
  expect(await listing()).toEqual([]);
  expect(await admired.get('/me/counts')).toMatchObject({ favorites: 0, newFavorites: 0 });
  await act('restore');
  expect(await listing()).toEqual(paths.slice(0, -1));
});

test('only the seeker who blocked a company, or whom it favorited, sees that mark', async () => {
  const blocked = await server.recruiter({ name: 'Marked employer' });
  const admirer = await server.recruiter({ name: 'Marked fan' });
  await seeker.put(`/me/blocks/${blocked.companyId}`);
  await admirer.put(`/favorites/${seeker.publicCode}`);
  for (const viewer of [seeker, await server.seeker(), blocked]) {
    const mine = viewer === seeker;
    expect((await search({ q: 'marked' }, viewer)).items).toMatchObject([
      { blocked: mine },
      { blocked: false },
    ]);
    expect(await viewer.get(`/companies/${blocked.companyId}`)).toMatchObject({
      blocked: mine,
      favoritedMe: false,
    });
    expect(await viewer.get(`/companies/${admirer.companyId}`)).toMatchObject({
      blocked: false,
      favoritedMe: mine,
    });
  }
  expect((await seeker.call('GET', `/companies/${randomUUID()}`)).status).toBe(404);
});

test('an edit shows on the page, without what is meant for the operator; only a rename clears verified', async () => {
  const recruiter = await server.recruiter({ name: 'Before' });
  const page = { description: 'We make pumps.', culture: 'Quiet.', industry: 'energy', area: 'kobe' };
  const proof = { website: 'https://before.example.com', workEmail: 'hr@before.example.com' };
  expect((await edit(recruiter, { ...page, ...proof, name: ' Before ' })).body).toMatchObject({
    ...proof,
    verified: true,
  });
  const shown = await seeker.get(`/companies/${recruiter.companyId}`);
  expect(shown).toMatchObject(page);
  expect(shown.website).toBe(proof.website);
  expect(JSON.stringify([shown, await search({ q: 'before' })])).not.toContain(proof.workEmail);
  expect((await edit(recruiter, { industry: 'alchemy' })).body.fields).toHaveProperty('industry');

  const renamed = await recruiter.put('/company', {
    name: 'After',
    industry: 'energy',
    area: 'kobe',
    verified: true,
  });
  expect(renamed).toMatchObject({ ...page, ...proof, verified: false });
  expect((await seeker.get(`/companies/${recruiter.companyId}`)).website).toBeNull();
  expect(namesIn(await search({ q: 'after' }))).toEqual(['After']);
  const scout = { publicCode: seeker.publicCode, position: 'Fitter', message: 'Hello' };
  expect((await recruiter.call('POST', '/scouts', scout)).body.code).toBe('COMPANY_UNVERIFIED');
});

test('operators see the unverified first, and verify only the name that they looked at', async () => {
  await server.recruiter({ name: 'Queue a' });
  const waiting = await server.recruiter({ name: 'Queue b', verified: false });
  const queue = (query) => search({ q: 'queue', ...query }, operator, '/operator/companies');
  const first = await queue({ limit: 1 });
  expect(namesIn(first)).toEqual(['Queue b']);
  expect(namesIn(await queue({ cursor: first.nextCursor }))).toEqual(['Queue a']);
  expect(namesIn(await queue({ verified: false }))).toEqual(['Queue b']);

  const verify = (name) => operator.call('POST', `/operator/companies/${waiting.companyId}/verify`, { name });
  expect((await verify('Queue c')).status).toBe(400);
  expect((await verify('Queue b')).body.verified).toBe(true);
  await verify('Queue b');
  expect((await waiting.get('/inbox')).items).toMatchObject([
    { title: expect.stringContaining('is verified') },
  ]);
});

test('a logo is shrunk, served without a token, and replaced; a bad file keeps the old one', async () => {
  const recruiter = await server.recruiter();
  const first = await recruiter.put('/company/logo', await picture(1000, 500));
  expect(first.verified).toBe(true);
  const served = await sharp(await (await fetch(first.logoUrl)).arrayBuffer()).metadata();
  expect(served).toMatchObject({ format: 'webp', width: 256, height: 128 });

  const refused = await recruiter.call('PUT', '/company/logo', Buffer.from('not a picture'));
  expect(refused.body.fields).toHaveProperty('image');
  expect((await seeker.get(`/companies/${recruiter.companyId}`)).logoUrl).toBe(first.logoUrl);

  const second = await recruiter.put('/company/logo', await picture(64, 64));
  expect([(await fetch(first.logoUrl)).status, (await fetch(second.logoUrl)).status]).toEqual([404, 200]);

  expect((await recruiter.delete('/company/logo')).logoUrl).toBeNull();
  expect((await fetch(second.logoUrl)).status).toBe(404);
});

test('the longest names are stored, and a page can end on one', async () => {
  // Each folds to eighteen letters, and the marks between them keep the key from compressing.
  const marked = (index) =>
    '\ufdfa' +
    String.fromCodePoint(...[1, 2, 3, 4].map((step) => 0x1dc0 + ((index * index * step + index) % 53)));
  const names = [0, 100].map((first) =>
    Array.from({ length: 100 }, (_, index) => marked(first + index)).join(''),
  );
  for (const name of names) await server.recruiter({ name, verified: false });
  const first = await search({ q: '\ufdfa', limit: 1 });
  const second = await search({ q: '\ufdfa', limit: 1, cursor: first.nextCursor });
  expect([...namesIn(first), ...namesIn(second)].sort()).toEqual(names.sort());
});

test("founding company after company is no way around a company's limits", async () => {
  const role = { role: 'recruiter', company: { name: 'Mayfly', industry: 'software', area: 'tokyo' } };
  for (let round = 0; round < 5; round++) {
    const founder = await server.account('founder');
    await founder.delete(`/company/members/${(await founder.post('/me/role', role)).id}`);
  }
  const { body } = await (await server.account('founder')).call('POST', '/me/role', role);
  expect(body).toMatchObject({
    code: 'RATE_LIMITED',
    message: expect.stringContaining('5 new companies a day'),
  });
});
