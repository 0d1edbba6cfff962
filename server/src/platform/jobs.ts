import { setTimeout as rest } from 'node:timers/promises';
import { Cron } from 'croner';
import { transact, type Context, type Transaction } from './context';
import { loggable } from './errors';

/** Any number of processes may run a job at once: each claims its rows, so an effect happens once. */
export type Job = (context: Context) => Promise<void>;

type Jobs = Record<string, Job>;

const BATCH_SIZE = 100;

/** Short transactions, each followed by as long a rest, so requests get their turn. A step returns how many rows it took. */
export async function inBatches(context: Context, step: (tx: Transaction, size: number) => Promise<number>) {
  for (;;) {
    const start = performance.now();
    if ((await transact(context, (tx) => step(tx, BATCH_SIZE))) < BATCH_SIZE) return;
    await rest(performance.now() - start);
  }
}

function scheduleOf(context: Context, pattern: string, jobs: Jobs) {
  let latestRun = Promise.resolve();
  let cron: Cron | undefined;

  function run(): Promise<void> {
    latestRun = latestRun.then(async () => {
      for (const [name, job] of Object.entries(jobs)) {
        await job(context).catch((error: unknown) =>
          context.log.error({ job: name, error: loggable(error) }, 'job failed'),
        );
      }
    });
    return latestRun;
  }

  return {
    run,
    start: () => {
      cron = new Cron(pattern, { protect: true }, run);
      void run();
    },
    stop: async () => {
      cron?.stop();
      await latestRun;
    },
  };
}

/** Each job runs at the start, and then on its schedule. */
export function createScheduler(context: Context, jobs: { eachMinute: Jobs; eachSecond: Jobs }) {
  const schedules = [
    scheduleOf(context, '* * * * *', jobs.eachMinute),
    scheduleOf(context, '* * * * * *', jobs.eachSecond),
  ];
  return {
    run: () => Promise.all(schedules.map(({ run }) => run())),
    start: () => schedules.forEach(({ start }) => start()),
    stop: () => Promise.all(schedules.map(({ stop }) => stop())),
  };
}
