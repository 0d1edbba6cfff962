import { OFFER, sendScout } from '../../server/src/testing/scouts';
import type { startTestServer } from '../../server/src/testing/server';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export const HANA = { fullName: 'Hana Mori', email: 'hana.mori@example.com', phone: '090-1234-5678' };
export { OFFER };
export const COMPANY = 'Example Works';

export async function pair(server: TestServer, profile = {}) {
  const seeker = await server.seeker({ ...HANA, ...profile });
  const recruiter = await server.recruiter({ name: COMPANY });
  return { seeker, recruiter };
}

/** A seeker with a scout from a verified company, and the paths of its two screens. */
export async function scouted(server: TestServer, profile = {}, offer = {}) {
  const { seeker, recruiter } = await pair(server, profile);
  const scout = await sendScout(recruiter, seeker, offer);
  return {
    seeker,
    recruiter,
    scout,
    detail: { path: `scouts/${scout.id}` },
    chat: { path: `scouts/${scout.id}/chat` },
  };
}
