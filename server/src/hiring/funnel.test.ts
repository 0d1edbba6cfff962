import { DAY, shift } from '@job-scouting/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { agreeOnInterview, candidateOf } from '../testing/hiring';
import { sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';

let server;
beforeAll(async () => (server = await startTestServer({ environment: { RATE_LIMITS: 'off' } })));
afterAll(() => server.close());

test('counts how far each position’s scouts got, and why they were declined', async () => {
  const recruiter = await server.recruiter();
  await candidateOf(server, await server.recruiter());
  async function scouted(position, move, body) {
    const seeker = await server.seeker();
    const { id } = await sendScout(recruiter, seeker, { position });
    if (move) await seeker.post(`/scouts/${id}/${move}`, body);
    return id;
  }
  async function movedThrough(...stages) {
    const candidate = await candidateOf(server, recruiter);
    for (const stage of stages) await recruiter.put(`${candidate.path}/hiring`, { stage });
    return candidate;
  }
  await scouted('backend  ＥＮＧＩＮＥＥＲ');
  await recruiter.post(`/scouts/${await scouted('Backend engineer', 'read')}/withdraw`);
  await movedThrough('hired');
  await movedThrough('interviewing', 'notHired');
  await movedThrough('notHired');
  await agreeOnInterview(recruiter, await movedThrough(), shift(server.now(), DAY));
  await agreeOnInterview(recruiter, await movedThrough('offer', 'talking'), shift(server.now(), 5 * DAY));
  server.clock.advance(2 * DAY);
  for (const reason of ['pay', 'timing', 'pay', undefined]) await scouted('Designer', 'decline', { reason });

  expect(await recruiter.get('/company/funnel')).toEqual({
    positions: [
      { position: 'Designer', steps: { sent: 4, opened: 4, accepted: 0, interviewed: 0, hired: 0 } },
      { position: 'Backend engineer', steps: { sent: 7, opened: 6, accepted: 5, interviewed: 3, hired: 1 } },
    ],
    declines: [
      { reason: 'pay', count: 2 },
      { reason: 'timing', count: 1 },
      { reason: null, count: 1 },
    ],
  });
});
