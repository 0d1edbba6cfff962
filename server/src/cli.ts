#!/usr/bin/env node
import { APP_PATH, OFFICE_PATH } from '@job-scouting/contract/addresses';
import { Command } from 'commander';
import { StartupError } from './platform/errors';
import { readSettings } from './platform/settings';

async function runDemo(): Promise<void> {
  const settings = readSettings({ LOG_LEVEL: 'warn', ...process.env });
  const [{ startServer }, { setUpDemo }] = await Promise.all([import('./server'), import('./demo/set-up')]);
  const server = await startServer({ settings, setUp: setUpDemo({ sampleData: true }) });
  server.jobs.start();

  // npm passes a signal on to a process group that has already had it.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close().then(() => process.exit(0))));
  }

  const { publicUrl } = server.context;
  console.log(`Job Scouting demo is ready. Its people and companies are fictional.
  App          ${publicUrl}${APP_PATH}
  Back office  ${publicUrl}${OFFICE_PATH}
  API          ${publicUrl}/openapi.json`);
  if (!['127.0.0.1', 'localhost', '::1'].includes(settings.HOST)) {
    console.log(`Anyone who can reach ${settings.HOST} can sign in as any demo account, the operator too.`);
  }
}

const program = new Command('job-scouting').description(
  'The Job Scouting server. Settings are environment variables.',
);
program
  .command('demo')
  .description('run with a local sign-in provider and fictional sample data')
  .action(runDemo);

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
