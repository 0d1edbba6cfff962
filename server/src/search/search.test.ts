import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { BLOCK_SIZE, searchBlocks } from '../db/search';
import { PROFILE, startTestServer } from '../testing/server';

let server;
let recruiter;
beforeEach(async () => {
  server = await startTestServer({ environment: { RATE_LIMITS: 'off' } });
  recruiter = await server.recruiter();
});
afterEach(() => server.close());

async function search(filters, limit = 20) {
  const codes = [];
  const query = new URLSearchParams(
    Object.entries({ ...filters, limit }).flatMap(([name, values]) =>
      [values].flat().map((value) => [name, value]),
    ),
  );
  for (;;) {
    const { items, nextCursor } = await recruiter.get(`/seekers?${query}`);
    codes.push(...items.map(({ seeker }) => seeker.publicCode));
    if (!nextCursor) return codes;
    expect(items).toHaveLength(limit);
    query.set('cursor', nextCursor);
  }
}

/** As if this many other profiles had been edited. */
const skipOrdinals = (count) =>
  server.db.execute(
    sql`select setval('profiles_ordinal_seq', last_value + ${count}) from profiles_ordinal_seq`,
  );

test('after any edits, every page of every filter holds the matching visible profiles, latest edit first', async () => {
  const some = (...values) => fc.subarray(values);
  const jobTypes = some('engineering', 'design', 'sales');
  const areas = some('tokyo', 'osaka');
  const skills = some('Go', 'SQL', 'Figma');
  const edit = fc.record({
    who: fc.nat(7),
    gap: fc.constantFrom(0, 0, 1, BLOCK_SIZE - 1, 3 * BLOCK_SIZE),
    fields: fc.record(
      {
        jobTypes,
        areas,
        skills,
        gradYear: fc.constantFrom(null, 2026, 2027),
        visible: fc.constantFrom(true, true, false),
      },
      { requiredKeys: [] },
    ),
  });
  const filters = fc.record({
    jobType: jobTypes,
    area: areas,
    skill: some('Go', 'SQL'),
    gradYear: some(2026, 2027),
  });

  let latestFirst = [];
  while (latestFirst.length < 8) latestFirst.unshift({ account: await server.seeker(), profile: PROFILE });
  const seekers = [...latestFirst];
  const hasAny = (held, wanted) => wanted.length === 0 || wanted.some((value) => held.includes(value));
  const publicPart = ({ visible: _, ...rest }) => JSON.stringify(rest);
  let pagesTurned = 0;

  for (const [{ who, gap, fields }, wanted] of fc.sample(fc.tuple(edit, filters), {
    seed: 7,
    numRuns: 120,
  })) {
    const seeker = seekers[who];
    const profile = { ...seeker.profile, ...fields };
    if (publicPart(profile) !== publicPart(seeker.profile))
      latestFirst = [seeker, ...latestFirst.filter((other) => other !== seeker)];
    seeker.profile = profile;
    await skipOrdinals(gap);
    await seeker.account.put('/me/profile', profile);

    const expected = latestFirst.filter(
      ({ profile: { visible, ...held } }) =>
        visible &&
        hasAny(held.jobTypes, wanted.jobType) &&
        hasAny(held.areas, wanted.area) &&
        hasAny([held.gradYear], wanted.gradYear) &&
        wanted.skill.every((skill) => held.skills.includes(skill)),
    );
    expect(await search(wanted, 2)).toEqual(expected.map(({ account }) => account.publicCode));
    if (expected.length > 2) pagesTurned++;
  }
  expect(pagesTurned).toBeGreaterThan(10);
});

test('profiles on both sides of a block boundary are found, and pages turn on it', async () => {
  const seekers = [
    await server.seeker(),
    await server.seeker(),
    await server.seeker(),
    await server.seeker(),
  ];
  await server.db.execute(sql`select setval('profiles_ordinal_seq', ${BLOCK_SIZE - 3})`);
  for (const seeker of seekers) await seeker.put('/me/profile', { ...PROFILE, gradYear: 2030 });
  expect(await search({ gradYear: 2030 }, 1)).toEqual(seekers.map(({ publicCode }) => publicCode).reverse());
});

test('a page stays full when the newest matches have blocked the company', async () => {
  const [first, second, ...blockers] = [
    await server.seeker(),
    await server.seeker(),
    await server.seeker(),
    await server.seeker(),
  ];
  for (const blocker of blockers) await blocker.put(`/me/blocks/${recruiter.companyId}`);
  expect(await search({}, 1)).toEqual([second.publicCode, first.publicCode]);
});

test('simultaneous edits are all found, and hiding everyone leaves no tag behind', async () => {
  const seekers = await Promise.all(Array.from({ length: 12 }, () => server.seeker()));
  const saveAll = (fieldsOf) =>
    Promise.all(
      seekers.map((seeker, index) => seeker.put('/me/profile', { ...PROFILE, ...fieldsOf(index) })),
    );
  await saveAll((index) => ({ skills: index % 2 ? ['Rust', 'Go'] : ['Go', 'Zig'] }));
  expect(
    [await search({ skill: 'Go' }), await search({ skill: 'Zig' }), await search({ skill: 'SQL' })].map(
      ({ length }) => length,
    ),
  ).toEqual([12, 6, 0]);
  await saveAll(() => ({ visible: false }));
  expect(await server.db.$count(searchBlocks)).toBe(0);
});

test('a skill is found whatever its case, width or spacing, and suggested by its start first', async () => {
  const { publicCode } = await server.seeker({ skills: ['Type Script', 'Prototyping'] });
  await server.seeker({ skills: ['Prototyping'] });
  expect(await search({ skill: ' ＴＹＰＥscript ' })).toEqual([publicCode]);
  expect(await recruiter.get('/skills?q=TY')).toEqual({ items: ['Type Script', 'Prototyping'] });
});
