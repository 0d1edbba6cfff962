import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { messages, scouts } from '../db/scouts';
import { sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { tablesWith } from '../testing/table-search';

let server, operator;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.operator();
});
afterAll(() => server.close());

async function purge(account) {
  await account.post('/me/deletion');
  return (await operator.call('POST', `/operator/deletions/${account.id}/purge`)).status;
}

/** An accepted scout whose chat holds these `[from, text]` lines. */
async function chatOf(fullName, lines) {
  const [seeker, recruiter] = [await server.seeker({ fullName }), await server.recruiter()];
  const { id, conversationId } = await sendScout(recruiter, seeker);
  await seeker.post(`/scouts/${id}/accept`);
  const rows = lines.map(([from, text], index) => ({
    conversationId,
    seq: index + 1,
    from,
    text,
    createdAt: server.now(),
  }));
  const sent = await server.db.insert(messages).values(rows).returning({ id: messages.id });
  await server.db.update(scouts).set({ lastSeq: rows.length }).where(eq(scouts.id, id));
  const inThread = server.db.select().from(messages).where(eq(messages.conversationId, conversationId));
  const texts = async () => (await inThread.orderBy(messages.seq)).map(({ text }) => text);
  return { seeker, recruiter, sent, texts };
}

test('a long Japanese chat with piles of marks is done when the call returns', async () => {
  const [filler, pile] = [
    '面接の日程についてご連絡します。'.repeat(120),
    `e${'\u0301\u0e38\u0316'.repeat(10_000)}`,
  ];
  const body = (index) => (index % 50 ? filler : `${pile}@`);
  const lines = Array.from({ length: 350 }, (_, index) => [
    index % 3 ? 'company' : 'seeker',
    `高橋様、${body(index)}直子さん`,
  ]);
  const { seeker, texts } = await chatOf('高橋直子', lines);

  expect(await purge(seeker)).toBe(204);
  const expected = lines.map(([from], index) =>
    from === 'seeker' ? '' : `[deleted]様、${body(index)}[deleted]さん`,
  );
  expect((await texts()).filter((text, index) => text !== expected[index])).toHaveLength(0);
});

test('a contact is the seeker’s only if they gave it first, also when a purge is cut short and run again', async () => {
  const { seeker, texts } = await chatOf('Ren Ono', [
    ['company', 'Join at https://meet.example/abc or ring 03-5550-1000'],
    ['seeker', 'Is https://meet.example/abc right, and 03-5550-1000? Mine is neko@example.org'],
    ...Array.from({ length: 120 }, () => ['company', 'Hello Ren']),
    ['company', 'Yes, https://meet.example/abc. Last mail to neko@example.org'],
  ]);
  await server.db.execute(
    sql`alter table messages add constraint obstacle check (text not like '%Last mail to [%')`,
  );
  expect(await purge(seeker)).toBe(500);
  expect(await texts()).toContain('Hello [deleted]');
  await server.db.execute(sql`alter table messages drop constraint obstacle`);

  expect(await purge(seeker)).toBe(204);
  expect([...new Set(await texts())]).toEqual([
    'Join at https://meet.example/abc or ring 03-5550-1000',
    '',
    'Hello [deleted]',
    'Yes, https://meet.example/abc. Last mail to [deleted]',
  ]);
});

test('an open report outlives its author, without their words, and a resolved one goes', async () => {
  const { seeker, recruiter, sent } = await chatOf('Tamsin Yarrowby', [
    ['company', 'Tamsin, pay 50000 yen to be hired'],
    ['seeker', 'You swindlers'],
  ]);
  const reportsFrom = async (resolved) =>
    (await operator.get(`/operator/reports?resolved=${resolved}`)).items;
  await seeker.post('/reports', { target: 'company', targetId: recruiter.companyId, reason: 'Swindle' });
  await operator.post(`/operator/reports/${(await reportsFrom(false))[0].id}/resolve`);
  await seeker.post('/reports', { target: 'message', targetId: sent[0].id, reason: 'A swindle again' });
  await recruiter.post('/reports', { target: 'message', targetId: sent[1].id, reason: 'Yarrowby is rude' });

  await purge(seeker);
  expect(await reportsFrom(true)).toEqual([]);
  const open = await reportsFrom(false);
  expect(open.map(({ content, reason }) => [content, reason]).sort()).toEqual([
    ['', '[deleted] is rude'],
    ['[deleted], pay 50000 yen to be hired', ''],
  ]);
  expect(await tablesWith(server, `swindle|tamsin|yarrowby|${seeker.id}`)).toEqual([]);

  await purge(recruiter);
  expect((await reportsFrom(false)).map(({ reason }) => reason)).toEqual(['', '']);
  for (const { id } of open) await operator.post(`/operator/reports/${id}/resolve`);
});

test('the code and name also leave terms, notes, interviews and the notices of a company that never scouted', async () => {
  const { seeker, recruiter } = await chatOf('Edwin Keldgrove', [['seeker', 'Hello']]);
  const { publicCode } = seeker;
  const admirer = await server.recruiter();
  await admirer.put(`/favorites/${publicCode}`);
  await admirer.post(`/seekers/${publicCode}/view`);
  await seeker.put(`/me/favorited-by/${admirer.companyId}`, { answer: 'interested' });
  const [accepted] = (await recruiter.get('/scouts')).items;
  const slots = [new Date(Date.parse(server.now()) + 1e8).toISOString()];
  await recruiter.post(`/scouts/${accepted.id}/interviews`, { slots, minutes: 30, place: 'At Keldgrove’s' });
  await recruiter.post(`/seekers/${publicCode}/notes`, { text: 'Edwin is keen' });
  await sendScout(recruiter, seeker, {
    position: 'For Edwin',
    terms: { place: 'Near Mr Keldgrove', workStyle: 'hybrid' },
  });

  await purge(seeker);
  expect(await tablesWith(server, `edwin|keldgrove|${publicCode}|${seeker.id}`)).toEqual([]);
  expect((await recruiter.get('/scouts')).items).toContainEqual(
    expect.objectContaining({
      position: 'For [deleted]',
      terms: { place: 'Near Mr [deleted]', workStyle: 'hybrid' },
    }),
  );
});

test('the code leaves what any company saved, however it was typed, and a name beside it tells them nothing', async () => {
  const [seeker, stranger] = [await server.seeker({ fullName: 'Odile Brack' }), await server.recruiter()];
  const { publicCode } = seeker;
  const wide = publicCode
    .toLowerCase()
    .replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
  await stranger.post('/company/searches', { name: 'Odile or Mai?', query: { q: wide } });
  await stranger.post('/company/searches', {
    name: `Like ${publicCode.replace(/..../, '$&-')}`,
    query: { q: 'go' },
  });
  await stranger.post('/company/positions', {
    title: 'Lead',
    message: `Dear ${publicCode.toLowerCase()},`,
    listed: false,
  });

  await purge(seeker);
  expect((await stranger.get('/company/searches')).items).toMatchObject([
    { name: 'Like [deleted]', query: { q: 'go' } },
    { name: 'Odile or Mai?', query: { q: '[deleted]' } },
  ]);
  expect((await stranger.get('/company/positions')).items).toMatchObject([{ message: 'Dear [deleted],' }]);
});
