import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { connect } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createDatabase, queryAt } from './testing/database';

const COMMAND = fileURLToPath(new URL('../dist/cli.js', import.meta.url));
const ADMIN_URL = process.env.TEST_DATABASE_URL;
const CERTIFICATE = { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' };

/** No test here starts a sign-in, which is all that would contact Google. */
const PRODUCTION = {
  ...CERTIFICATE,
  DATABASE_URL: 'postgres://127.0.0.1:1/unused',
  PUBLIC_URL: 'https://jobs.example',
  GOOGLE_CLIENT_ID: 'id',
  GOOGLE_CLIENT_SECRET: 'secret',
};
const APPLE = { APPLE_CLIENT_ID: 'id', APPLE_TEAM_ID: 'team', APPLE_KEY_ID: 'key' };

let cwd;
beforeAll(() => {
  cwd = mkdtempSync(join(tmpdir(), 'job-scouting-cli-'));
  const selfSign = `req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1`;
  execFileSync('openssl', selfSign.split(' '), { cwd, stdio: 'ignore' });
});
afterAll(() => rmSync(cwd, { recursive: true }));

function launch(line, environment = {}) {
  const child = spawn(process.execPath, [COMMAND, ...line.split(' ')], {
    cwd,
    env: { PORT: '0', ...environment },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return {
    ended,
    stop: (signal = 'SIGTERM') => (child.kill(signal), ended),
    async address() {
      await expect.poll(() => output, { timeout: 90_000 }).toContain('ready');
      return /https:\/\/127\.0\.0\.1:\d+/.exec(output)[0];
    },
  };
}

const run = (line, environment) => launch(line, environment).ended;
const saying = (code, words) => ({ code, output: expect.stringContaining(words) });
const trusting = () => ({ ca: readFileSync(join(cwd, 'cert.pem')) });

async function getSecurely(url) {
  const [response] = await once(get(url, trusting()), 'response');
  return { status: response.statusCode, headers: response.headers, text: await text(response) };
}

test('help names the commands, and a wrong command fails', async () => {
  const { code, output } = await run('--help');
  expect([code, output]).toEqual([0, expect.stringMatching(/demo[^]*serve[^]*migrate[^]*operator/)]);
  expect(await run('serv')).toEqual(saying(1, 'Did you mean serve?'));
});

test('with no settings, serve names all that it needs, and migrate makes no database', async () => {
  const { code, output } = await run('serve');
  expect(code).toBe(1);
  expect(output).toMatch(/DATABASE_URL.*\n.*PUBLIC_URL.*\n.*TRUSTED_PROXIES.*\n.*GOOGLE_CLIENT_ID/);
  expect(await run('migrate')).toEqual(saying(1, 'DATABASE_URL'));
  expect(readdirSync(cwd)).not.toContain('data');
});

test.each([
  ['PUBLIC_URL', { PUBLIC_URL: 'http://jobs.example' }],
  ['GOOGLE_CLIENT_SECRET', { GOOGLE_CLIENT_SECRET: ' ' }],
  ['ENCRYPTION_KEY', { LINE_CLIENT_ID: 'id', LINE_CLIENT_SECRET: 'secret' }],
  ['APPLE_KEY_FILE', { ...APPLE, APPLE_KEY_FILE: 'key.pem' }],
  ['TLS_CERT_FILE', { TLS_CERT_FILE: 'missing.pem' }],
  ['TLS_KEY_FILE', { TLS_KEY_FILE: 'cert.pem' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: '0.0.0.0/0' }],
  ['CORS_ORIGINS', { CORS_ORIGINS: '*' }],
])('serve refuses a bad %s by name, with no stack trace', async (name, settings) => {
  const result = await run('serve', { ...PRODUCTION, ...settings });
  expect(result).toEqual(saying(1, `${name}: `));
  expect(result.output).not.toMatch(/^\s+at /m);
});

test('a demo that was killed while it made its database starts the next time', async () => {
  const settings = { ...CERTIFICATE, DATA_DIR: mkdtempSync(join(cwd, 'killed-')) };
  const first = launch('demo', settings);
  const files = () => readdirSync(settings.DATA_DIR, { recursive: true }).length;
  await expect.poll(files, { interval: 5, timeout: 90_000 }).toBeGreaterThan(50);
  await first.stop('SIGKILL');

  const { status } = await getSecurely(`${await launch('demo', settings).address()}/health`);
  expect(status).toBe(200);
});

describe.skipIf(!ADMIN_URL)('on PostgreSQL', () => {
  test('from an empty database to https and an operator, with no way in for the demo', async () => {
    const DATABASE_URL = await createDatabase(ADMIN_URL);
    const settings = { ...PRODUCTION, DATABASE_URL };
    expect(await run('migrate', { DATABASE_URL })).toEqual(saying(0, 'up to date'));
    const server = launch('serve', settings);
    const url = await server.address();

    const providers = await getSecurely(`${url}/auth/providers`);
    expect(JSON.parse(providers.text).items).toEqual([{ id: 'google', name: 'Google' }]);
    expect(providers.headers).toHaveProperty('strict-transport-security');
    await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();
    expect(await run('demo', { DATABASE_URL })).toEqual(saying(1, 'for real accounts'));
    expect(await queryAt(DATABASE_URL, 'select from users union all select from companies')).toEqual([]);

    const signUp = `insert into users (auth_id, created_at) values ('google:1', now()) returning id`;
    const [{ id }] = await queryAt(DATABASE_URL, signUp);
    expect(await run(`operator grant ${id}`, settings)).toEqual(saying(0, 'is an operator'));
    expect(await run('operator list', settings)).toEqual(saying(0, `${id}  google`));
    expect(await run(`operator revoke ${id}`, settings)).toEqual(saying(0, 'no longer'));
    expect(await run(`operator revoke ${id}`, settings)).toEqual(saying(1, 'not an operator'));

    // A browser's spare connection does not keep it running.
    const spare = connect({ ...trusting(), host: '127.0.0.1', port: new URL(url).port });
    await once(
      spare.on('error', () => undefined),
      'secureConnect',
    );
    const { code, output } = await server.stop();
    const lines = output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    // The two web surfaces may not have been built, which is logged too.
    const said = lines.map(({ msg }) => msg).filter((msg) => !msg.startsWith('"root" path'));
    expect([code, ...said]).toEqual([0, 'ready', 'answered']);
  });

  test('a user who does not own the database is told so', async () => {
    const DATABASE_URL = `${await createDatabase(ADMIN_URL)}?options=-crole=pg_monitor`;
    expect(await run('migrate', { DATABASE_URL })).toEqual(saying(1, 'must own the database'));
  });

  test("the demo works with a certificate, and serve refuses the demo's database", async () => {
    const DATABASE_URL = await createDatabase(ADMIN_URL);
    const demo = launch('demo', { ...CERTIFICATE, DATABASE_URL });
    const url = await demo.address();
    const start = new URLSearchParams({ challenge: 'a'.repeat(43), redirectUri: `${url}/app/signed-in` });
    const { headers } = await getSecurely(`${url}/auth/demo/start?${start}`);
    expect(headers.location).toContain(`${url}/demo-provider/`);
    await demo.stop();
    expect(await run('serve', { ...PRODUCTION, DATABASE_URL })).toEqual(saying(1, 'the demo has used'));
  });
});
