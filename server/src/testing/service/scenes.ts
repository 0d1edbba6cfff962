import type { Message, MessagePage } from '@job-scouting/contract/chat';
import type { Client } from '../client';
import { sendScout } from '../scouts';
import type { accountsAt } from '../server';

/** A seeker and a recruiter with an accepted scout, so both can write. */
export async function conversationAt(server: ReturnType<typeof accountsAt>) {
  const [seeker, company] = [await server.seeker(), await server.recruiter()];
  const { id, conversationId } = await sendScout(company, seeker);
  await seeker.post(`/scouts/${id}/accept`);
  return { seeker, company, conversationId };
}

export async function readThread(client: Client, conversationId: string) {
  const thread: Message[] = [];
  for (let hasMore = true; hasMore;) {
    const path = `/conversations/${conversationId}/messages?limit=50&after=${thread.at(-1)?.seq ?? 0}`;
    const page = (await client.get(path)) as unknown as MessagePage;
    thread.push(...page.items);
    hasMore = page.hasMore;
  }
  return thread;
}
