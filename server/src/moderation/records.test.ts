import { ENDPOINTS } from '@job-scouting/contract/endpoints';
import { DAY, shift } from '@job-scouting/contract/time';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addColleague, hostEvent } from '../testing/companies';
import { plainPicture } from '../testing/pictures';
import { sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';

let server, operator;
beforeAll(async () => {
  server = await startTestServer({ environment: { TIME_ZONE: 'Asia/Tokyo' } });
  operator = await server.operator();
});
afterAll(() => server.close());

const itemsOf = async (path) => (await operator.get(`/operator/${path}`)).items;
const act = (path, reason = 'Spam') => operator.post(`/operator/${path}`, { reason });

test('the log has each kind of action, and keeps nothing of a purged seeker', async () => {
  const [{ companyId, ...recruiter }, seeker] = [
    await server.recruiter({ name: 'Kumo' }),
    await server.seeker(),
  ];
  const picture = await plainPicture().png().toBuffer();
  await recruiter.put('/company/logo', picture);
  await seeker.put('/me/photo', picture);
  await seeker.post('/reports', { target: 'company', targetId: companyId, reason: 'A fraud' });
  const qr = { source: 'Fair', url: 'https://example.com', expiresAt: shift(server.now(), DAY) };

  await act(`events/${(await hostEvent(recruiter)).id}/cancel`, 'Asks for a fee');
  for (const verb of ['remove-logo', 'suspend', 'restore', 'unverify'])
    await act(`companies/${companyId}/${verb}`);
  for (const verb of ['remove-photo', 'suspend', 'restore'])
    await act(`seekers/${seeker.publicCode}/${verb}`);
  await act(`reports/${(await itemsOf('reports'))[0].id}/resolve`);
  const { code } = await operator.post('/operator/qr-codes', qr);
  await Promise.all([act(`qr-codes/${code}/deactivate`), act(`qr-codes/${code}/deactivate`)]);
  expect(await itemsOf(`log?publicCode=${seeker.publicCode}`)).toMatchObject(
    Array(3).fill({ subject: seeker.publicCode }),
  );
  await seeker.post('/me/deletion');
  await act(`deletions/${seeker.id}/purge`);

  const log = (await itemsOf('log')).reverse();
  expect(log.map(({ action, subject }) => `${action} ${subject}`)).toEqual([
    'verifyCompany Kumo',
    'cancelEvent Open day',
    'removeLogo Kumo',
    'suspendCompany Kumo',
    'restoreCompany Kumo',
    'unverifyCompany Kumo',
    'removePhoto Deleted user',
    'suspendSeeker Deleted user',
    'restoreSeeker Deleted user',
    'resolveReport Kumo',
    `createQrCode Fair (${code})`,
    `deactivateQrCode Fair (${code})`,
    `purgeAccount Account ${seeker.id.slice(0, 8)}`,
  ]);
  const operatorWrites = Object.keys(ENDPOINTS).filter((endpoint) =>
    /^(?!GET)\w+ \/operator\//.test(endpoint),
  );
  expect(log).toHaveLength(operatorWrites.length);
  expect(log[1]).toMatchObject({
    operatorId: (await operator.get('/me')).id,
    reason: 'Asks for a fee',
    companyId,
  });
  expect(await itemsOf(`log?companyId=${companyId}`)).toHaveLength(7);
});

test('a seeker’s code in a reason reaches neither the log nor the company', async () => {
  const [{ companyId, ...recruiter }, seeker] = [await server.recruiter(), await server.seeker()];
  const halves = seeker.publicCode.toLowerCase().replace(/..../, '$& ');
  const reason = `ﬁled by ${seeker.publicCode}様. Passport asked from ${halves}, ticket AB12CD34`;
  const kept = 'ﬁled by [a seeker]様. Passport asked from [a seeker], ticket AB12CD34';
  await seeker.post('/reports', { target: 'company', targetId: companyId, reason: 'A fraud' });
  await act(`companies/${companyId}/suspend`, reason);
  expect((await recruiter.get('/inbox')).items[0].title).toContain(kept);
  await act(`companies/${companyId}/restore`, reason);
  await act(`reports/${(await itemsOf('reports'))[0].id}/resolve`, reason);
  expect(await itemsOf('log?limit=3')).toMatchObject(Array(3).fill({ reason: kept }));
});

test('the database refuses to change the log', async () => {
  await server.recruiter();
  const before = await itemsOf('log');
  for (const statement of [
    "update operator_log set reason = 'Nothing'",
    'update operator_log set seeker_id = null',
    'delete from operator_log',
    'truncate operator_log',
  ])
    await expect(server.db.execute(sql.raw(statement)), statement).rejects.toMatchObject({
      cause: { message: 'operator_log can only be added to' },
    });
  expect(await itemsOf('log')).toEqual(before);
});

test('a second company of the same name is verified only as a namesake, which the log says', async () => {
  await server.recruiter({ name: 'Heronwick Software' });
  const { companyId } = await server.recruiter({
    name: 'ＨＥＲＯＮＷＩＣＫ software, Inc.',
    verified: false,
  });
  const verify = (body?) => operator.call('POST', `/operator/companies/${companyId}/verify`, body);

  expect(await verify()).toMatchObject({ status: 409, body: { code: 'NAME_TAKEN' } });
  expect(await itemsOf(`log?companyId=${companyId}`)).toEqual([]);
  expect((await verify({ namesake: true })).body.verified).toBe(true);
  expect((await verify()).status).toBe(200);
  expect(await itemsOf(`log?companyId=${companyId}`)).toMatchObject([
    { reason: expect.stringContaining('same name') },
  ]);
});

test('a company’s record has its counts, accounts, events and former names, and no person’s name', async () => {
  const recruiter = await server.recruiter({ name: 'First Name' });
  const path = `companies/${recruiter.companyId}`;
  await addColleague(server, recruiter, 'Ren Kirino');
  const [accepting, declining, blocking] = [
    await server.seeker(),
    await server.seeker(),
    await server.seeker(),
  ];
  await accepting.post(`/scouts/${(await sendScout(recruiter, accepting)).id}/accept`);
  await declining.post(`/scouts/${(await sendScout(recruiter, declining)).id}/decline`);
  await sendScout(recruiter, declining);
  await blocking.put(`/me/blocks/${recruiter.companyId}`);
  for (const inDays of [1, 2]) await hostEvent(recruiter, { title: `Day ${inDays}`, inDays });
  await hostEvent(recruiter, { title: 'A draft', publish: false });
  await recruiter.put('/company', { name: 'Second Name', industry: 'software', area: 'tokyo' });

  expect(await operator.get(`/operator/${path}`)).toMatchObject({
    ...{ scoutsSent: 3, scoutsAccepted: 1, scoutsDeclined: 1, blocks: 1 },
    formerNames: [{ name: 'First Name' }],
  });
  const firstPage = await operator.get(`/operator/${path}/events?limit=1`);
  const rest = await itemsOf(`${path}/events?cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...rest]).toMatchObject([{ title: 'Day 2' }, { title: 'Day 1' }]);
  const account = { id: expect.any(String), joinedAt: expect.any(String), deletionRequestedAt: null };
  expect(await itemsOf(`${path}/recruiters`)).toEqual([account, account]);

  await act(`${path}/suspend`);
  expect(await itemsOf('companies?suspended=true')).toMatchObject([{ name: 'Second Name', listed: false }]);
  expect(await itemsOf('companies?verified=false&suspended=false&q=second')).toEqual([]);
});

test('a seeker is looked up by code as typed, hidden or not, without name or contact', async () => {
  const seeker = await server.seeker({ visible: false, phone: '090-1234-5678' });
  const { status, text } = await operator.call(
    'GET',
    `/operator/seekers/%20${seeker.publicCode.toLowerCase()}`,
  );
  expect([status, JSON.parse(text).intro]).toEqual([200, PROFILE.intro]);
  for (const secret of [PROFILE.fullName, PROFILE.email, '1234', seeker.id])
    expect(text).not.toContain(secret);
});

test('the figures count what waits, and each week from Monday in the server’s time zone', async () => {
  server.clock.set('2099-03-01T14:00:00Z'); // Sunday, 23:00 in Tokyo
  operator = await server.operator();
  const before = (await operator.get('/operator/figures')).waiting;
  const [recruiter, seeker] = [await server.recruiter(), await server.seeker()];
  const scout = await sendScout(recruiter, seeker);
  server.clock.set('2099-03-01T15:00:00Z');
  await seeker.post(`/scouts/${scout.id}/accept`);
  await seeker.post('/reports', { target: 'scout', targetId: scout.id, reason: 'Spam' });
  await server.recruiter({ verified: false });
  const { deletionRequestedAt } = await (await server.seeker()).post('/me/deletion');

  const { waiting, nextDeletionDueAt, weeks } = await operator.get('/operator/figures');
  expect(waiting).toEqual({
    verifications: before.verifications + 1,
    reports: before.reports + 1,
    deletions: 1,
  });
  expect(nextDeletionDueAt).toBe(shift(deletionRequestedAt, 30 * DAY));
  expect(weeks.slice(-3)).toEqual([
    { firstDay: '2099-02-16', signUps: 0, visibleProfiles: 0, scouts: 0, acceptances: 0 },
    { firstDay: '2099-02-23', signUps: 2, visibleProfiles: 1, scouts: 1, acceptances: 0 },
    { firstDay: '2099-03-02', signUps: 2, visibleProfiles: 0, scouts: 0, acceptances: 1 },
  ]);
});
