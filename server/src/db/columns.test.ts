import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '../testing/database';
import { rateWindows } from './shared-state';

const TIMES = ['00.000', '00.007', '00.120', '00.500', '59.999'].map(
  (seconds) => `2027-12-31T23:59:${seconds}Z`,
);

test('a time comes back as it was stored, whatever the time zone of the database', async () => {
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  await db.insert(rateWindows).values(TIMES.map((endsAt) => ({ key: endsAt, used: 1, endsAt })));
  for (const zone of ['UTC', 'Europe/London', 'Asia/Kolkata', 'America/New_York']) {
    const rows = await db.transaction(async (inZone) => {
      await inZone.execute(sql`select set_config('timezone', ${zone}, true)`);
      return inZone.select().from(rateWindows).orderBy(rateWindows.endsAt);
    });
    expect(
      rows.map(({ endsAt }) => endsAt),
      zone,
    ).toEqual(TIMES);
  }
});
