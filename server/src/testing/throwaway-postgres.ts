import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import {
  appendFileSync,
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs, if it is installed. Debian keeps them off PATH. */
function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => ['initdb', 'pg_dump'].every((program) => existsSync(join(folder, program))));
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (kind: string) => Number(execFileSync('id', [kind, 'nobody']).toString());
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

/** A new PostgreSQL on loopback, in a temporary folder. It goes with `remove()`, or when this process exits. */
export async function startPostgres(options: { port?: number; settings?: Record<string, string> } = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed: install it, and put initdb on PATH.');
  const port = options.port ?? (await freePort());
  const password = randomBytes(16).toString('hex');
  const folder = mkdtempSync(join(tmpdir(), 'job-scouting-postgres-'));
  const owner = unprivilegedOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);

  const asOwner = { ...owner, cwd: folder, env: { ...process.env, PGDATA: join(folder, 'data') } };
  const run = async (program: string, ...args: string[]) => {
    await promisify(execFile)(join(programs, program), args, asOwner);
  };
  const start = () => run('pg_ctl', 'start', '--wait', '--log', 'log');
  const stop = (mode: 'fast' | 'immediate' = 'fast') => run('pg_ctl', 'stop', '--wait', '--mode', mode);
  const remove = () => {
    process.off('exit', remove);
    spawnSync(join(programs, 'pg_ctl'), ['stop', '--wait', '--mode', 'immediate'], asOwner);
    rmSync(folder, { recursive: true, force: true });
  };
  process.on('exit', remove);

  writeFileSync(join(folder, 'password'), password);
  await run(
    'initdb',
    '-U',
    'postgres',
    '--pwfile=password',
    '-A',
    'scram-sha-256',
    '-E',
    'UTF8',
    '--locale=C',
    '-N',
  );
  const settings = { listen_addresses: '127.0.0.1', port, unix_socket_directories: '', ...options.settings };
  for (const [name, value] of Object.entries(settings)) {
    appendFileSync(join(folder, 'data/postgresql.conf'), `${name} = '${value}'\n`);
  }
  await start();

  return {
    /** A superuser's connection. */
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    /** Where pg_dump and pg_restore of the same version are. */
    programs,
    start,
    /** `immediate` is a crash: the next start has to recover from the log. */
    stop,
    restart: (mode?: Parameters<typeof stop>[0]) => stop(mode).then(start),
    remove,
  };
}
