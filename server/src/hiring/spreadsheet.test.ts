import { afterAll, beforeAll, expect, test } from 'vitest';
import { candidateOf } from '../testing/hiring';
import { sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function exportAs({ token }) {
  const response = await fetch(`${server.url}/company/candidates.csv`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  expect([response.headers.get('content-type'), bytes.toString('hex', 0, 3)]).toEqual([
    'text/csv; charset=utf-8',
    'efbbbf',
  ]);
  const table = [[]];
  for (const [, cell = '', end] of bytes.toString('utf8', 3).matchAll(/(?:"((?:[^"]|"")*)")?(,|\r\n)/gy)) {
    table.at(-1).push(cell.replaceAll('""', '"'));
    if (end !== ',') table.push([]);
  }
  const [header, ...rows] = table.slice(0, -1);
  return rows.map((cells) => Object.fromEntries(header.map((name, index) => [name, cells[index]])));
}

const exportedAt = async ({ seeker }) => (await seeker.get('/me/disclosures')).items[0].exportedAt;

test('each accepted scout has a row, with a name only while it stands, and that seeker is told', async () => {
  const recruiter = await server.recruiter();
  await sendScout(recruiter, await server.seeker({ fullName: 'Still Deciding' }));
  const elsewhere = await candidateOf(server, await server.recruiter(), { fullName: 'Another Company’s' });
  const blocker = await candidateOf(server, recruiter, { fullName: 'Has Blocked' });
  const withdrawn = await candidateOf(server, recruiter, { fullName: 'Taken Back' });
  const standing = await candidateOf(
    server,
    recruiter,
    { fullName: '佐藤 花子', phone: '09012345678' },
    'エンジニア, "上級"',
  );
  await blocker.seeker.put(`/me/blocks/${recruiter.companyId}`);
  await withdrawn.seeker.post(`${withdrawn.path}/end`, { hideName: true });
  await recruiter.put(`${standing.path}/hiring`, { stage: 'offer' });
  expect(await exportedAt(standing)).toBeNull();

  expect(await exportAs(recruiter)).toMatchObject([
    {
      Code: standing.seeker.publicCode,
      Name: '佐藤 花子',
      'E-mail': 'seeker@example.com',
      Phone: "'09012345678",
      Position: 'エンジニア, "上級"',
      Stage: 'offer',
      Areas: 'Tokyo',
    },
    { Code: withdrawn.seeker.publicCode, Name: '', 'E-mail': '' },
    { Code: '', Name: 'Deleted user', 'E-mail': '', Skills: '' },
  ]);
  expect(await Promise.all([standing, withdrawn, blocker, elsewhere].map(exportedAt))).toEqual([
    expect.any(String),
    null,
    null,
    null,
  ]);
});

test('no cell is a formula', async () => {
  const recruiter = await server.recruiter();
  const attacks = ['=1+1', '+1+1', '-1+1', '@SUM(1)', '＝1+1', '\n=1+1', '\t=1+1', 'a",=1+1,"'];
  for (const attack of attacks) {
    const profile = {
      fullName: attack,
      schoolOrEmployer: attack,
      skills: [attack],
      phone: '+81 90 1234 5678',
      acknowledged: true,
    };
    await candidateOf(server, recruiter, profile, attack);
  }
  const rows = await exportAs(recruiter);
  expect(rows.map(({ Name }) => Name.replace(/^'/, '')).reverse()).toEqual(
    attacks.map((attack) => attack.trim()),
  );
  expect(rows.flatMap(Object.values).filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
});
