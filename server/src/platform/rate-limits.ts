import { LIMITS } from '@job-scouting/contract/limits';
import { DAY, HOUR, MINUTE, SECOND, shift } from '@job-scouting/contract/time';
import { lte, sql } from 'drizzle-orm';
import { rateWindows } from '../db/shared-state';
import type { Context } from './context';
import { param, prepared } from './database';
import { fault, only } from './errors';

const RATES = {
  requests: { most: 1200, window: MINUTE, of: 'requests a minute for an account' },
  // High, since a whole job fair signs up from one address.
  anonymous: { most: 6000, window: MINUTE, of: 'requests a minute without signing in' },
  socketCalls: { most: 1200, window: MINUTE, of: 'chat events a minute' },
  uploads: { most: 30, window: MINUTE, of: 'pictures a minute' },
  reports: { most: 30, window: HOUR, of: 'reports an hour' },
  favorites: { most: LIMITS.favoritesPerDay, window: DAY, of: 'new favorites a day for a company' },
};
export type Rate = keyof typeof RATES;

const countUse = prepared((db) => {
  const over = lte(rateWindows.endsAt, param('now'));
  return db
    .insert(rateWindows)
    .values({ key: param('key'), used: 1, endsAt: param('endsAt') })
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        used: sql`case when ${over} then 1 else ${rateWindows.used} + 1 end`,
        endsAt: sql`case when ${over} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning({ used: rateWindows.used, endsAt: rateWindows.endsAt });
});

/** Counts one use in the database, so the limit holds across server processes. */
export async function spend(context: Context, rate: Rate, who: string): Promise<void> {
  if (!context.settings.RATE_LIMITS) return;
  const { most, window, of } = RATES[rate];
  const now = context.now();
  const { used, endsAt } = only(
    await countUse(context.db).execute({ key: `${rate}:${who}`, now, endsAt: shift(now, window) }),
  );
  if (used <= most) return;
  const wait = Math.ceil((Date.parse(endsAt) - Date.parse(now)) / SECOND);
  throw fault('RATE_LIMITED', `The limit is ${most.toLocaleString('en')} ${of}. Try again later.`, wait);
}

export async function clearRateWindows(context: Context): Promise<void> {
  await context.db.delete(rateWindows).where(lte(rateWindows.endsAt, context.now()));
}
