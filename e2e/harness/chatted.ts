import type { Client } from '../../server/src/testing/client';
import type { TestServer } from '../../server/src/testing/server';
import { openSocket } from '../../server/src/testing/socket';
import { scouted } from './scouted';

/** An accepted scout, and a way for either side to write in its chat. */
export async function chatted(server: TestServer) {
  const parties = await scouted(server);
  await parties.seeker.post(`/scouts/${parties.scout.id}/accept`);
  const { conversationId } = parties.scout;
  async function say(account: Client, text: string) {
    const socket = await openSocket(server.url, account);
    return (await socket.succeed('message:send', { conversationId, text })).message;
  }
  return { ...parties, say };
}
