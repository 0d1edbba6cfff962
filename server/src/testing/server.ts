import { randomUUID } from 'node:crypto';
import type { ProfileInput } from '@job-scouting/contract/profiles';
import { setUpDemo } from '../demo/set-up';
import { PACKAGE_FILES } from '../package-files';
import { readCatalog } from '../platform/config/catalog';
import { readSettings, type Environment } from '../platform/config/settings';
import { startServer, type ServerOptions } from '../server';
import { clientFor, fetchSignInCode } from './client';
import { openTestDatabase } from './database';

/** One for all servers, so that its skills' names are read once. */
const CATALOG = readCatalog(PACKAGE_FILES.catalog);

export const PROFILE: ProfileInput = {
  fullName: 'Test Seeker',
  email: 'seeker@example.com',
  phone: null,
  gradYear: 2027,
  schoolOrEmployer: 'Example University',
  jobTypes: ['engineering'],
  areas: ['tokyo'],
  skills: ['TypeScript', 'SQL', 'Go'],
  intro: 'I like building reliable things.',
  visible: true,
};

/** Makes accounts through the demo provider of the server at this address. */
export function accountsAt(url: string) {
  async function account(loginHint = `account-${randomUUID()}`) {
    const { token } = await clientFor(url).post('/auth/social', await fetchSignInCode(url, loginHint));
    return { ...clientFor(url, token), loginHint };
  }

  async function seeker(profile: Partial<ProfileInput> = {}) {
    const client = await account();
    const { id } = await client.post('/me/role', { role: 'seeker' });
    const { publicCode } = await client.put('/me/profile', { ...PROFILE, ...profile });
    return { ...client, id, publicCode };
  }

  const operator = () => account('operator');

  async function recruiter({ name = 'Example Company', verified = true } = {}) {
    const client = await account();
    const { id, companyId } = await client.post('/me/role', {
      role: 'recruiter',
      company: { name, industry: 'software', area: 'tokyo' },
    });
    if (verified)
      await (await operator()).post(`/operator/companies/${companyId}/verify`, { namesake: true });
    return { ...client, id, companyId };
  }

  return { account, seeker, recruiter, operator, stranger: clientFor(url) };
}

function movableClock() {
  let ahead = 0;
  let stoppedAt: number | undefined;
  const time = () => (stoppedAt ?? Date.now()) + ahead;
  return {
    now: () => new Date(time()).toISOString(),
    advance: (milliseconds: number) => void (ahead += milliseconds),
    set: (instant: string) => void (ahead += Date.parse(instant) - time()),
    /** From here on only the test moves it, so no window ends because the machine was slow. */
    stop: () => void (stoppedAt ??= Date.now()),
  };
}

interface TestServerOptions {
  sampleData?: boolean;
  /** Extra settings, such as TIME_ZONE. */
  environment?: Environment;
  /** In place of the demo's, whose provider `account` and its like sign in with. */
  setUp?: ServerOptions['setUp'];
  open?: ServerOptions['open'];
}

/** The real server on a free port, with an empty database, a clock that moves, and jobs that run on request. */
export async function startTestServer({
  sampleData = false,
  environment,
  open = openTestDatabase,
  setUp = setUpDemo({ sampleData }),
}: TestServerOptions = {}) {
  const { now, ...clock } = movableClock();
  const log: string[] = [];
  const server = await startServer({
    settings: readSettings({ PORT: '0', ...environment }),
    catalog: environment?.CATALOG_FILE ? undefined : CATALOG,
    setUp,
    open,
    now,
    logStream: { write: (line) => log.push(line) },
  });
  const url = server.localUrl;

  return {
    url,
    log,
    ...accountsAt(url),
    context: server.context,
    now,
    db: server.context.db,
    clock,
    runJobs: server.jobs.run,
    close: server.close,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
