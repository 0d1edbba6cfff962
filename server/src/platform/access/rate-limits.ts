import { LIMITS } from '@job-scouting/contract/limits';
import { DAY, HOUR, MINUTE, SECOND, shift, type Instant } from '@job-scouting/contract/time';
import { lte, sql } from 'drizzle-orm';
import { rateWindows } from '../../db/shared-state';
import type { Context } from '../context';
import { param, perDatabase, prepared } from '../database/queries';
import { fault, only } from '../errors';

/** Every call spends one of these, so a process counts them itself and shares them in batches. */
const FREQUENT_RATES = {
  requests: { most: 1200, window: MINUTE, of: 'requests a minute for an account' },
  // High, since a whole job fair signs up from one address.
  anonymous: { most: 6000, window: MINUTE, of: 'requests a minute without signing in' },
  logos: { most: 60_000, window: MINUTE, of: 'logos a minute for an address' },
  socketCalls: { most: 1200, window: MINUTE, of: 'chat events a minute' },
};

const RATES = {
  ...FREQUENT_RATES,
  uploads: { most: 30, window: MINUTE, of: 'pictures a minute' },
  reports: { most: 30, window: HOUR, of: 'reports an hour' },
  exports: { most: 30, window: HOUR, of: 'exports an hour' },
  // Or leaving and founding again would reset every limit of a company.
  foundings: { most: 5, window: DAY, of: 'new companies a day for an account' },
  publications: { most: 500, window: DAY, of: 'published events a day for a company' },
  renames: { most: 100, window: DAY, of: 'renames a day for a company' },
  favorites: { most: LIMITS.favoritesPerDay, window: DAY, of: 'new favorites a day for a company' },
};
export type Rate = keyof typeof RATES;

/** Each further process can let about this many calls past a frequent rate. */
const BATCH = 50;

interface Window {
  used: number;
  endsAt: Instant;
}

const addUses = prepared((db) => {
  const over = lte(rateWindows.endsAt, param('now'));
  return db
    .insert(rateWindows)
    .values({ key: param('key'), used: param('used'), endsAt: param('endsAt') })
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        used: sql`excluded.used + case when ${over} then 0 else ${rateWindows.used} end`,
        endsAt: sql`case when ${over} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning({ used: rateWindows.used, endsAt: rateWindows.endsAt });
});

const windowsOf = perDatabase(() => new Map<string, Window & { unshared: number }>());

async function countShared({ db }: Context, rate: Rate, key: string, now: Instant): Promise<Window> {
  return only(await addUses(db).execute({ key, now, used: 1, endsAt: shift(now, RATES[rate].window) }));
}

async function countLocally({ db }: Context, rate: Rate, key: string, now: Instant): Promise<Window> {
  const windows = windowsOf(db);
  let local = windows.get(key);
  if (!local || local.endsAt <= now) {
    local = { used: 0, unshared: 0, endsAt: shift(now, RATES[rate].window) };
    windows.set(key, local);
  }
  const counted = { used: ++local.used, endsAt: local.endsAt };
  if (counted.used > RATES[rate].most || ++local.unshared < BATCH) return counted;
  local.unshared = 0;
  const shared = only(await addUses(db).execute({ key, now, used: BATCH, endsAt: local.endsAt }));
  local.used = Math.max(local.used, shared.used + local.unshared);
  local.endsAt = shared.endsAt;
  return counted;
}

/** Counts one use. The counts meet in the database, so a limit holds across server processes. */
export async function spend(context: Context, rate: Rate, who: string): Promise<void> {
  if (!context.settings.RATE_LIMITS) return;
  const { most, of } = RATES[rate];
  const now = context.now();
  const count = rate in FREQUENT_RATES ? countLocally : countShared;
  const { used, endsAt } = await count(context, rate, `${rate}:${who}`, now);
  if (used <= most) return;
  const wait = Math.ceil((Date.parse(endsAt) - Date.parse(now)) / SECOND);
  throw fault('RATE_LIMITED', `The limit is ${most.toLocaleString('en')} ${of}. Try again later.`, wait);
}

export async function clearRateWindows({ db, now }: Context): Promise<void> {
  const windows = windowsOf(db);
  const time = now();
  for (const [key, { endsAt }] of windows) if (endsAt <= time) windows.delete(key);
  await db.delete(rateWindows).where(lte(rateWindows.endsAt, time));
}
