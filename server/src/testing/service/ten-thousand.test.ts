import { setTimeout as rest } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../database';
import { openSocket } from '../socket';
import { ADMIN_URL, clusterOn } from './cluster';
import { conversationAt, readThread } from './scenes';

const THREADS = 4;
const EACH_SIDE = 1250;
const TOTAL = THREADS * 2 * EACH_SIDE;
const IN_FLIGHT = 10;
const CUT_EVERY = 97;
const KILL_AT = [0.2, 0.45, 0.7].map((share) => share * TOTAL);

test.skipIf(!ADMIN_URL)(
  '10,000 messages through cut sockets and killed servers are each stored once, in order',
  { timeout: 600_000 },
  async () => {
    const cluster = clusterOn(await createDatabase(ADMIN_URL), { RATE_LIMITS: 'off' });
    onTestFinished(cluster.close);
    const servers = await Promise.all([cluster.start(), cluster.start()]);
    const threads = [];
    while (threads.length < THREADS) threads.push(await conversationAt(servers[0]));
    const acknowledged = new Map();
    const seen = { resent: 0, kills: 0 };
    let restarts = Promise.resolve();

    async function killAndRestart() {
      const index = seen.kills++ % servers.length;
      await servers[index].stop('SIGKILL');
      servers[index] = await cluster.start();
    }

    /** Like the app: what was not acknowledged goes again, in order, with the same clientId. */
    async function write(account, side, conversationId, turn) {
      let [next, furthest] = [0, 0];
      while (next < EACH_SIDE) {
        const socket = await openSocket(servers[turn++ % servers.length].url, account).catch(() => rest(50));
        if (!socket) continue;
        const window = [];
        for (let sent = next; next < EACH_SIDE; next++) {
          for (; sent < Math.min(next + IN_FLIGHT, EACH_SIDE) && socket.raw.connected; sent++) {
            const text = `${side} ${sent}`;
            window.push(
              socket.call('message:send', { conversationId, text, clientId: text }).catch(() => {}),
            );
            if (sent < furthest) seen.resent++;
            furthest = Math.max(furthest, sent + 1);
          }
          const answer = await window.shift();
          if (!answer) break;
          expect(answer).toMatchObject({ ok: true, message: { text: `${side} ${next}` } });
          acknowledged.set(answer.message.id, answer.message);
          if (KILL_AT.includes(acknowledged.size)) restarts = restarts.then(killAndRestart);
          // With no closing handshake, as when a phone loses its network.
          if (next % CUT_EVERY === CUT_EVERY - 1) socket.raw.io.engine.transport.ws?.terminate();
        }
        socket.close();
      }
    }

    await Promise.all(
      threads.flatMap(({ seeker, company, conversationId }) => [
        write(seeker, 'seeker', conversationId, 0),
        write(company, 'company', conversationId, 1),
      ]),
    );
    await restarts;
    expect(acknowledged.size).toBe(TOTAL);
    expect(seen.kills).toBe(KILL_AT.length);
    expect(seen.resent).toBeGreaterThan(100);

    const upTo = (length, item) => Array.from({ length }, (_, index) => item(index));
    for (const { seeker, conversationId } of threads) {
      const thread = await readThread(servers[1].as(seeker), conversationId);
      expect(thread.map(({ seq }) => seq)).toEqual(upTo(2 * EACH_SIDE, (index) => index + 1));
      // Only colleagues learn who of them wrote a message.
      expect(thread).toEqual(thread.map(({ id }) => ({ ...acknowledged.get(id), author: undefined })));
      for (const side of ['seeker', 'company']) {
        const texts = thread.filter(({ from }) => from === side).map(({ text }) => text);
        expect(texts).toEqual(upTo(EACH_SIDE, (index) => `${side} ${index}`));
      }
      expect((await servers[0].as(seeker).get('/scouts')).items).toMatchObject([{ unreadCount: EACH_SIDE }]);
    }
    expect(cluster.failures()).toEqual([]);
  },
);
