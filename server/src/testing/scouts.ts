import type { InboxMessage } from '@job-scouting/contract/inbox';
import type { Scout, ScoutInput } from '@job-scouting/contract/scouts';
import type { Client } from './client';
import type { TestServer } from './server';
import { openSocket } from './socket';

export const OFFER = { position: 'Backend engineer', message: 'We liked your work on queues.' };

export const TERMS = {
  payMin: 6_000_000,
  payMax: 8_500_000,
  currency: 'JPY',
  payPeriod: 'year',
  employment: 'fullTime',
  workStyle: 'hybrid',
  place: 'Shibuya, Tokyo',
} as const;

export async function sendScout(
  recruiter: Client,
  { publicCode }: { publicCode: string },
  input: Partial<ScoutInput> = {},
) {
  return (await recruiter.post('/scouts', { publicCode, ...OFFER, ...input })) as unknown as Scout;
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
