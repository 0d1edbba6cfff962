import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migratedSnapshot } from './database';

/** Creating an embedded database takes seconds, so a run does it once for all its test files. */
export default async function shareSnapshot() {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const folder = await mkdtemp(join(tmpdir(), 'job-scouting-snapshot-'));
  const file = (process.env.TEST_SNAPSHOT_FILE = join(folder, 'migrated.tar'));
  await writeFile(file, Buffer.from(await (await migratedSnapshot()).arrayBuffer()));
  return () => rm(folder, { recursive: true });
}
