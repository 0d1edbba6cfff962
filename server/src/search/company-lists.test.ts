import { LIMITS } from '@job-scouting/contract/limits';
import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { ERA_SIZE } from '../db/search';
import { codesFound, codesOf, skipOrdinals } from '../testing/searching';
import { PROFILE, startTestServer } from '../testing/server';

let server, recruiter, other;
beforeEach(async () => {
  server = await startTestServer({ environment: { RATE_LIMITS: 'off' } });
  recruiter = await server.recruiter();
  other = await server.recruiter({ name: 'Other Company' });
});
afterEach(() => server.close());

describe('a pass', () => {
  const passed = async (company) =>
    codesOf(...(await company.get('/passes')).items.map(({ seeker }) => seeker));

  test('takes a seeker out of one company’s search until it is undone', async () => {
    const [kept, seeker] = [await server.seeker(), await server.seeker()];
    const path = `/passes/${seeker.publicCode}`;
    await Promise.all([recruiter.put(path), recruiter.put(path)]);
    expect(await recruiter.get('/seekers')).toMatchObject({
      total: 1,
      items: [{ seeker: { publicCode: kept.publicCode } }],
    });
    expect(await recruiter.get(`/seekers/${seeker.publicCode}`)).toMatchObject({ passed: true });
    expect([await passed(recruiter), await passed(other)]).toEqual([codesOf(seeker), []]);
    expect(await codesFound(other)).toEqual(codesOf(seeker, kept));

    await Promise.all([recruiter.delete(path), recruiter.delete(path)]);
    expect([await codesFound(recruiter), await passed(recruiter)]).toEqual([codesOf(seeker, kept), []]);
  });

  test('is never shown to the seeker, and leaves the list when they hide', async () => {
    const seeker = await server.seeker();
    await recruiter.put(`/passes/${seeker.publicCode}`);
    for (const path of ['/inbox', '/me/export'])
      expect((await seeker.call('GET', path)).text).not.toMatch(
        new RegExp(`Example Company|${recruiter.companyId}`),
      );

    await seeker.post('/me/hidden-from', { name: 'Example Company' });
    expect(await passed(recruiter)).toEqual([]);
    for (const method of ['PUT', 'DELETE'])
      expect((await recruiter.call(method, `/passes/${seeker.publicCode}`)).body).toEqual(
        (await recruiter.call(method, '/passes/NOSUCHID')).body,
      );
  });

  test('is refused past the limit', async () => {
    const seeker = await server.seeker();
    await server.db.execute(sql`with made as (
        insert into users (auth_id, created_at) select 'demo:' || n, now() from generate_series(1, ${LIMITS.passes}::int) n returning id)
      insert into passes (seeker_id, company_id, created_at) select id, ${recruiter.companyId}, now() from made`);
    expect(await recruiter.call('PUT', `/passes/${seeker.publicCode}`)).toMatchObject({
      status: 409,
      body: { code: 'PASS_LIMIT' },
    });
  });
});

describe('a saved search', () => {
  const save = (company, fields) =>
    company.call('POST', '/company/searches', { name: 'Gophers', query: { skill: ['golang'] }, ...fields });
  const newCounts = async (company) =>
    (await company.get('/company/searches')).items.map(({ newCount }) => newCount);

  test('counts the matches that are new or lifted since it was saved or last seen', async () => {
    const [lifted] = [await server.seeker(), await server.seeker()];
    const { body: saved } = await save(recruiter);
    expect(saved).toEqual({
      id: expect.any(String),
      name: 'Gophers',
      query: { skill: ['golang'] },
      newCount: 0,
    });

    await server.seeker();
    await skipOrdinals(server, ERA_SIZE);
    await lifted.put('/me/profile', { ...PROFILE, gradYear: 2030 });
    await server.seeker({ skills: ['Rust'] });
    await server.seeker({ schoolOrEmployer: 'Example Company' });
    await recruiter.put(`/passes/${(await server.seeker()).publicCode}`);
    expect(await newCounts(recruiter)).toEqual([2]);

    expect(await recruiter.post(`/company/searches/${saved.id}/seen`)).toEqual(saved);
    await lifted.put('/me/profile', { ...PROFILE, gradYear: 2031 });
    expect(await newCounts(recruiter)).toEqual([0]);
  });

  test('tells an unverified company of no change to an intro, and keeps its place on verification', async () => {
    const company = await server.recruiter({ name: 'New Company', verified: false });
    const [seeker] = [await server.seeker(), await server.seeker()];
    await save(company);
    await seeker.put('/me/profile', { ...PROFILE, intro: 'Changed.' });
    expect(await newCounts(company)).toEqual([0]);
    await (await server.operator()).post(`/operator/companies/${company.companyId}/verify`);
    expect(await newCounts(company)).toEqual([1]);
  });

  test('belongs to its company, and is made once for one clientId', async () => {
    const [{ body }] = await Promise.all([
      save(recruiter, { clientId: 'a' }),
      save(recruiter, { clientId: 'a' }),
    ]);
    const path = `/company/searches/${body.id}`;
    expect((await other.call('DELETE', path)).status).toBe(404);
    expect((await other.call('POST', `${path}/seen`)).status).toBe(404);
    expect([await newCounts(recruiter), await newCounts(other)]).toEqual([[0], []]);
    await recruiter.delete(path);
    expect(await newCounts(recruiter)).toEqual([]);
  });

  test('is refused past the twentieth, also in a race, and when its query could not be run', async () => {
    for (let count = 1; count < LIMITS.savedSearches; count++) await save(recruiter);
    const racing = await Promise.all([save(recruiter), save(recruiter), save(recruiter)]);
    expect(racing.map(({ body }) => body.code).sort()).toEqual(['SEARCH_LIMIT', 'SEARCH_LIMIT', undefined]);
    expect((await save(other, { query: { sort: 'oldest' } })).body.fields).toHaveProperty(['query.sort']);
  });
});
