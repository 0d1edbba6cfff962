import type { InboxMessage } from '@job-scouting/contract/inbox';
import type { Scout } from '@job-scouting/contract/scouts';
import type { Client } from './client';
import type { TestServer } from './server';
import { openSocket } from './socket';

export const OFFER = { position: 'Backend engineer', message: 'We liked your work on queues.' };

export async function sendScout(
  recruiter: Client,
  { publicCode }: { publicCode: string },
  text: Partial<typeof OFFER> = {},
) {
  return (await recruiter.post('/scouts', { publicCode, ...OFFER, ...text })) as unknown as Scout;
}

/** A new seeker with an unopened scout from a new, verified company. */
export async function scoutedPair(server: TestServer) {
  const [seeker, recruiter] = [await server.seeker(), await server.recruiter()];
  const scout = await sendScout(recruiter, seeker);
  return { seeker, recruiter, scout, path: `/scouts/${scout.id}` };
}

/** The same with the scout opened, and a socket for each side that has not joined the thread yet. */
export async function openedChat(server: TestServer) {
  const pair = await scoutedPair(server);
  await pair.seeker.post(`${pair.path}/read`);
  const { conversationId } = pair.scout;
  return {
    ...pair,
    thread: { conversationId },
    history: `/conversations/${conversationId}/messages`,
    seekerSocket: await openSocket(server.url, pair.seeker),
    companySocket: await openSocket(server.url, pair.recruiter),
  };
}

/** An Inbox, oldest first. */
export async function noticesOf(client: Client) {
  return ((await client.get('/inbox?limit=50')) as unknown as { items: InboxMessage[] }).items.reverse();
}
