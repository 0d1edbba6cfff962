#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../package.json';
import { StartupError } from './platform/errors';

const SETTINGS_HELP = `
Settings are environment variables. The package's docs/server.md lists them all.
  HOST, PORT                    where to listen (127.0.0.1, 4000)
  DATA_DIR                      the demo's embedded database (./data)
serve needs:
  DATABASE_URL                  PostgreSQL
  PUBLIC_URL                    the https address that people use
  TLS_CERT_FILE, TLS_KEY_FILE   a certificate, or else
  TRUSTED_PROXIES               the addresses of the proxies where https ends
  GOOGLE_*, APPLE_*, LINE_* or LINKEDIN_*, as in docs/deployment.md`;

/** Loads the server only once a command runs, so that help and usage errors come at once. */
const run = (name: keyof typeof import('./commands')) => async (argument: string) =>
  (await import('./commands'))[name](argument);

const program = new Command('job-scouting')
  .description('The Job Scouting server, with the web app and the back office.')
  .version(manifest.version)
  .showHelpAfterError('Add --help to see the usage.')
  .addHelpText('after', SETTINGS_HELP);
program
  .command('demo')
  .description('try it, with password-free accounts and fictional data')
  .addHelpText('after', SETTINGS_HELP)
  .action(run('demo'));
program
  .command('serve')
  .description('run in production')
  .addHelpText('after', SETTINGS_HELP)
  .action(run('serve'));
program
  .command('migrate')
  .description("bring the database's tables up to date, and exit")
  .action(run('migrate'));

const operator = program.command('operator').description('say who may use the back office');
operator
  .command('grant <user-id>')
  .description('make an operator of the account whose id the back office shows')
  .action(run('grant'));
operator.command('revoke <user-id>').description('take the role away, and sign out').action(run('revoke'));
operator.command('list').description('show the operators').action(run('list'));

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
