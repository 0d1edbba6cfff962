import { DAY } from '@job-scouting/contract/time';
import { expect, onTestFinished, test } from 'vitest';
import { sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';

test('"Who knows my name" keeps every reveal, export and withdrawal with its date', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const [seeker, company, operator] = [
    await server.seeker(),
    await server.recruiter(),
    await server.operator(),
  ];
  server.clock.stop();
  async function nextDay(act) {
    server.clock.advance(DAY);
    await act();
    return server.now();
  }
  let scout;
  async function accept() {
    scout = await sendScout(company, seeker);
    await seeker.post(`/scouts/${scout.id}/accept`);
  }
  const download = () => company.get('/company/candidates.csv');

  const first = {
    revealedAt: await nextDay(accept),
    exportedAt: await nextDay(download),
    revokedAt: await nextDay(() => seeker.put(`/me/blocks/${company.companyId}`)),
    revokeReason: 'block',
  };
  await seeker.delete(`/me/blocks/${company.companyId}`);
  const second = {
    revealedAt: await nextDay(accept),
    exportedAt: null,
    revokedAt: await nextDay(() => seeker.post(`/scouts/${scout.id}/end`, { hideName: true })),
    revokeReason: 'takenBack',
  };
  await nextDay(download);
  const third = {
    revealedAt: await nextDay(accept),
    revokedAt: await nextDay(() =>
      operator.post(`/operator/companies/${company.companyId}/suspend`, { reason: 'Fees' }),
    ),
    revokeReason: 'suspension',
  };
  expect((await seeker.get('/me/disclosures')).items).toMatchObject([third, second, first]);
});
