import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { expect, vi } from 'vitest';
import type { Environment } from '../../platform/config/settings';
import { clientFor } from '../client';
import { queryAt } from '../database';
import { accountsAt } from '../server';
import { freePort } from '../throwaway-postgres';

const COMMAND = fileURLToPath(new URL('../../../dist/cli.js', import.meta.url));

/** Set by `npm run test:postgres`, which also builds the command. */
export const ADMIN_URL = process.env.TEST_DATABASE_URL;

/** For what a busy machine may take long to do, such as starting a process. */
const PATIENT = { timeout: 90_000 };

export function eventually<Value>(read: () => Value | Promise<Value>) {
  return expect.poll(read, PATIENT);
}

/** Real server processes on one database. */
export function clusterOn(databaseUrl: string, shared: Environment = {}) {
  const log: string[] = [];
  const stops: ((signal: NodeJS.Signals) => Promise<unknown>)[] = [];
  const query = (statement: string, values?: unknown[]) => queryAt(databaseUrl, statement, values);

  async function start(own: Environment = {}) {
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const env = { DATABASE_URL: databaseUrl, PORT: String(port), LOG_LEVEL: 'warn', ...shared, ...own };
    const child = spawn(process.execPath, [COMMAND, 'demo'], { env, stdio: ['ignore', 'pipe', 'pipe'] });
    const exited = once(child, 'close').then(([code]) => code as number | null);
    const stop = (signal: NodeJS.Signals) => (child.kill(signal), exited);
    stops.push(stop);
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => log.push(line));
    }

    const health = () =>
      clientFor(url)
        .call('GET', '/health')
        .then(({ status }) => status);
    await Promise.race([
      vi.waitFor(async () => expect(await health()).toBe(200), PATIENT),
      exited.then(() => Promise.reject(new Error(`The server ended:\n${log.join('\n')}`))),
    ]);
    return {
      ...accountsAt(url),
      url,
      health,
      /** Resolves with the exit code. */
      stop,
      signal: (signal: NodeJS.Signals) => child.kill(signal),
      /** The same account, calling this process. */
      as: ({ token }: { token?: string }) => clientFor(url, token),
    };
  }

  /** Runs a locking statement, and keeps the lock until `release`. It stops calls at a known point. */
  async function hold(statement: string) {
    const client = new pg.Client(databaseUrl).on('error', () => undefined);
    await client.connect();
    const { rows } = await client.query('select pg_backend_pid() as pid');
    await client.query(`begin; ${statement}`);
    const waiters = async () =>
      (await query('select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))', [rows[0].pid]))
        .length;
    return {
      untilWaiting: (count: number) => vi.waitUntil(async () => (await waiters()) >= count, PATIENT),
      release: () => client.end(),
    };
  }

  return {
    log,
    query,
    start,
    hold,
    /** The lines that a 500 leaves. */
    failures: () => log.filter((line) => line.includes('call failed')),
    close: () => Promise.all(stops.map((stop) => stop('SIGKILL'))),
  };
}
