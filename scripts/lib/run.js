import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** @type {NodeJS.Signals[]} */
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

// npm signals only the shell that it puts in between, and some shells die without passing that on.
if (process.env.npm_lifecycle_event) {
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 100).unref();
}

/** @typedef {{ cwd?: string, env?: NodeJS.ProcessEnv }} RunOptions */

/** Progress goes to stderr, so that `npm pack --silent` still prints only its file name. @param {string} text */
export function announce(text) {
  console.error(`\n> ${text}`);
}

/** @param {string} message @returns {never} */
export function fail(message) {
  console.error(message);
  process.exit(1);
}

/**
 * Runs a program on this terminal. A signal to this process stops the program, and then this process.
 * @param {string} program @param {string[]} args @param {RunOptions} [options]
 */
export async function succeeds(program, args, { cwd = ROOT, env } = {}) {
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio: ['inherit', 2, 2] });
  /** @type {NodeJS.Signals | undefined} */
  let received;
  /** @param {NodeJS.Signals} signal */
  const passOn = (signal) => child.kill((received = signal));
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  const [code] = await once(child, 'exit');
  for (const signal of STOP_SIGNALS) process.off(signal, passOn);
  if (received) process.exit(128 + constants.signals[received]);
  return code === 0;
}

/** @param {string} program @param {string[]} args @param {RunOptions} [options] */
export async function run(program, args, options) {
  if (!(await succeeds(program, args, options))) fail(`\nFailed: ${[program, ...args].join(' ')}`);
}

/** Runs the npm that started this script. @param {string[]} args @param {RunOptions} [options] */
export function npm(args, options) {
  const script = process.env.npm_execpath;
  return script ? run(process.execPath, [script, ...args], options) : run('npm', args, options);
}
