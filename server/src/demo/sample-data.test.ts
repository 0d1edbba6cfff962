import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/server';
import { recruiterAccount, seekerAccount } from './sample-people';

test('the sample has pictures, and its scouts and notices run from new to old', async () => {
  const server = await startTestServer({ sampleData: true });
  onTestFinished(server.close);
  const [seeker, recruiter] = [
    await server.account(seekerAccount(0)),
    await server.account(recruiterAccount(1)),
  ];

  const { photoUrl } = await seeker.get('/me/profile');
  const [{ logoUrl }] = (await seeker.get('/companies?q=Heronwick')).items;
  for (const url of [photoUrl, logoUrl])
    expect((await recruiter.call('GET', new URL(url).pathname)).text).toMatch(/^RIFF/);

  const unread = (await recruiter.get('/scouts')).items.filter(({ unreadCount }) => unreadCount > 0);
  expect(unread).toMatchObject([{ status: 'read', lastMessage: { from: 'seeker' } }]);

  for (const account of [seeker, recruiter]) {
    for (const list of ['/scouts', '/inbox']) {
      const times = (await account.get(list)).items.map(({ createdAt }) => createdAt);
      expect(times.length).toBeGreaterThan(5);
      expect(times).toEqual(times.toSorted().reverse());
    }
  }
});
