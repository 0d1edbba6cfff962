import { DAY } from '@job-scouting/contract/time';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { codesFound, codesOf, searchPath } from '../testing/searching';
import { PROFILE, startTestServer } from '../testing/server';

let server, recruiter;
beforeEach(async () => {
  server = await startTestServer({ environment: { RATE_LIMITS: 'off' } });
  recruiter = await server.recruiter();
});
afterEach(() => server.close());

const edit = (seeker, fields) => seeker.put('/me/profile', { ...PROFILE, ...fields });
const suggested = async (asker, typed) => (await asker.get(`/skills?q=${encodeURIComponent(typed)}`)).items;

test('a card says why it matches, in the seeker’s own words', async () => {
  const intro = 'I like tea. For six long years I have been building back-end things. Then more tea.';
  await server.seeker({ skills: ['Figma', 'golang', 'ポスグレ'], intro });
  const { items } = await recruiter.get(searchPath({ q: 'backend Go', anySkill: 'PostgreSQL, Rust' }));
  expect(items[0].seeker.skills).toEqual(['Figma', 'golang', 'ポスグレ']);
  expect(items[0].match).toEqual({
    skills: ['golang', 'ポスグレ'],
    line: [
      { text: '…have been building ', marked: false },
      { text: 'back-end', marked: true },
      { text: ' things.', marked: false },
    ],
  });
});

test('a Japanese word is marked where it stands whole', async () => {
  await server.seeker({ intro: 'エンドのエンジンです。' });
  const { items } = await recruiter.get(searchPath({ q: 'エンジン' }));
  expect(items[0].match.line.filter(({ marked }) => marked)).toEqual([{ text: 'エンジン', marked: true }]);
});

test('newest order: first visible is new, an edit lifts once a day, and hiding or emptying gains nothing', async () => {
  const late = await server.seeker({ visible: false });
  const [first, second] = [await server.seeker(), await server.seeker()];
  await edit(late, {});
  const empty = await server.seeker({ jobTypes: [], skills: [], intro: '' });
  expect(await codesFound(recruiter)).toEqual(codesOf(late, second, first, empty));

  await edit(first, { intro: 'Once' });
  await edit(second, { intro: 'Once' });
  await edit(first, { jobTypes: [], skills: [], intro: '' });
  await edit(first, { visible: false });
  await edit(first, { intro: 'Twice' });
  expect(await codesFound(recruiter)).toEqual(codesOf(second, first, late, empty));
  expect(await codesFound(recruiter, { q: 'twice' })).toEqual(codesOf(first));

  server.clock.advance(DAY);
  await edit(first, { intro: 'Thrice' });
  await edit(empty, {});
  expect(await codesFound(recruiter)).toEqual(codesOf(empty, first, second, late));
});

test('results can leave out the scouted, the favorited and the seen', async () => {
  const seekers = {
    scouted: await server.seeker(),
    favorited: await server.seeker(),
    seen: await server.seeker(),
  };
  await recruiter.post('/scouts', {
    publicCode: seekers.scouted.publicCode,
    position: 'Cook',
    message: 'Hello',
  });
  await recruiter.put(`/favorites/${seekers.favorited.publicCode}`);
  await recruiter.post(`/seekers/${seekers.seen.publicCode}/view`);
  const all = await codesFound(recruiter);
  for (const [exclude, { publicCode }] of Object.entries(seekers))
    expect(await codesFound(recruiter, { exclude })).toEqual(all.filter((code) => code !== publicCode));
  expect((await recruiter.get('/seekers')).items.map(({ seen }) => seen)).toEqual([true, false, false]);
  const other = await server.recruiter({ name: 'Other Company' });
  expect(await codesFound(other, { exclude: Object.keys(seekers) })).toEqual(all);
});

describe('search shows no more than the card', () => {
  test('a name or a contact finds nobody, even after it was revealed', async () => {
    const seeker = await server.seeker({
      fullName: 'Odalys Quennell',
      email: 'wren@burrow.example',
      phone: '5550134977',
    });
    const { id } = await recruiter.post('/scouts', {
      publicCode: seeker.publicCode,
      position: 'Cook',
      message: 'Hello',
    });
    await seeker.post(`/scouts/${id}/accept`);
    for (const q of ['Odalys', 'wren@burrow.example', '5550134977'])
      expect(await codesFound(recruiter, { q })).toEqual([]);
    expect(await codesFound(recruiter, { q: seeker.publicCode.toLowerCase() })).toEqual(codesOf(seeker));
  });

  test('an intro or a school changes nothing that an unverified company gets', async () => {
    const unverified = await server.recruiter({ verified: false });
    const [older] = [await server.seeker(), await server.seeker()];
    const look = () =>
      Promise.all(
        [{ limit: 1 }, { q: 'beekeeping' }, { q: 'lakeside' }, { q: 'SQL' }].map((query) =>
          unverified.get(searchPath(query)),
        ),
      );
    const before = await look();
    await edit(older, { intro: 'SQL and beekeeping.', schoolOrEmployer: 'Lakeside College' });
    expect(await look()).toEqual(before);
    expect(await codesFound(recruiter, { q: 'beekeeping lakeside' })).toEqual(codesOf(older));
  });

  test('hidden seekers change no result, count or suggestion', async () => {
    await server.seeker({ skills: ['Haskell'] });
    await server.seeker({ skills: ['Hasura'] });
    const look = () =>
      Promise.all([
        recruiter.get(searchPath({ anySkill: ['Haskell', 'Hasura'], limit: 1 })),
        suggested(recruiter, 'has'),
      ]);
    const before = await look();
    const skills = ['HASURA', 'Hashing'];
    await server.seeker({ skills, visible: false });
    await server.seeker({ skills, schoolOrEmployer: 'Example Company' });
    await (await server.seeker({ skills })).put(`/me/blocks/${recruiter.companyId}`);
    await (await server.seeker({ skills })).post('/me/hidden-from', { name: 'Example Company' });
    expect(await look()).toEqual(before);
  });

  test('a friendly company cannot list the staff of one that they hide from', async () => {
    const seeker = await server.seeker({
      skills: ['Marlowick Suite'],
      intro: 'Five years at Marlowick.',
      schoolOrEmployer: 'Marlowick Software',
    });
    const look = () =>
      Promise.all([
        codesFound(recruiter, { q: 'marlowick' }),
        codesFound(recruiter, { skill: 'Marlowick Suite' }),
        suggested(recruiter, 'marlo'),
      ]);
    const { id } = await seeker.post('/me/hidden-from', { name: 'Marlowick Software Ltd' });
    expect(await look()).toEqual([[], [], []]);
    await seeker.delete(`/me/hidden-from/${id}`);
    expect(await look()).toEqual([codesOf(seeker), codesOf(seeker), ['Marlowick Suite']]);
  });
});

test('a recruiter is offered the pool’s skills, beginnings first, and a seeker only the catalogue’s', async () => {
  const seeker = await server.seeker({ skills: ['Type Script', 'Prototyping', 'Tyre fitting', 'k8s'] });
  await server.seeker({ skills: ['Prototyping', 'Tyre fitting'] });
  expect(await suggested(recruiter, 'ＴＹ')).toEqual(['Tyre fitting', 'Type Script', 'Prototyping']);
  expect(await suggested(recruiter, 'kuber')).toEqual(['k8s']);
  expect(await suggested(recruiter, '%')).toEqual([]);
  expect(await suggested(seeker, 'tyre')).toEqual([]);
  expect(await suggested(seeker, 'Payment Card Industry'), 'too long to save').toEqual([]);
  expect(await suggested(seeker, 'hask')).toEqual(['Haskell']);
  expect((await suggested(seeker, 'py'))[0]).toBe('Python');
  expect((await suggested(seeker, 'java')).slice(0, 2)).toEqual(['Java', 'JavaScript']);
  expect((await suggested(seeker, 'sal'))[0]).toBe('Sales');
  expect((await suggested(seeker, 'かんごし'))[0]).toBe('看護師');
});

describe('bad input', () => {
  const refusalOf = async (query) => {
    const { status, body } = await recruiter.call('GET', searchPath(query));
    expect(status).toBe(400);
    return body.fields;
  };
  const skills = (count) => Array.from({ length: count }, (_, number) => `日本語の技能${number}`);

  test('too many skills are refused with the limit, and as many as allowed are searched', async () => {
    expect(await refusalOf({ skill: skills(50) })).toEqual({ skill: 'Search by at most 30 skills in all' });
    expect(await refusalOf({ skill: skills(16), notSkill: skills(15).join('、') })).toHaveProperty('skill');
    expect(await refusalOf({ anySkill: skills(11) })).toEqual({ anySkill: 'Use at most 10 "any of" skills' });
    const longest = skills(30).map((skill) => skill.padEnd(40, '語'));
    const seeker = await server.seeker({ skills: longest });
    expect(await codesFound(recruiter, { skill: longest, q: '語'.repeat(100) })).toEqual(codesOf(seeker));
  });

  test('a cursor that was changed, or is of another search or list, is refused', async () => {
    await Promise.all([server.seeker(), server.seeker()]);
    const { nextCursor } = await recruiter.get('/seekers?limit=1');
    const key = JSON.parse(Buffer.from(nextCursor, 'base64url').toString());
    const encoded = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
    for (const query of [
      { cursor: nextCursor, q: 'SQL' },
      { cursor: encoded({ ...key, ordinal: 2 ** 52 }) },
      { cursor: encoded(['3000-01-01T00:00:00.000Z', 1]) },
      { cursor: encoded(7) },
    ])
      expect(await refusalOf(query)).toEqual({
        cursor: expect.stringContaining('not a cursor of this list'),
      });
  });

  test('any character is just text', async () => {
    const odd = [
      "'",
      '\\',
      '%',
      '@',
      '!&|',
      ':*',
      '<->',
      '🧶',
      '㈀㈜',
      'ﷺ'.repeat(40),
      `a${'\u0301'.repeat(300)}b`,
    ];
    const seeker = await server.seeker({ skills: odd, intro: odd.join(' '), acknowledged: true });
    await server.seeker();
    for (const typed of odd) {
      expect(await codesFound(recruiter, { skill: typed }), typed).toEqual(codesOf(seeker));
      expect(await codesFound(recruiter, { q: typed }), typed).toEqual(codesOf(seeker));
    }
  });
});
