import { expect, onTestFinished, test } from 'vitest';
import { users } from '../db/accounts';
import { openTestDatabase } from '../testing/database';
import { claimDatabase } from './database-purpose';

test('a database is for the demo or for production, by its accounts or else by who came first', async () => {
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  await db.insert(users).values({ authId: 'demo:operator', createdAt: new Date().toISOString() });
  await expect(claimDatabase(db, 'production')).rejects.toThrow('the demo has used this database');
  await db.update(users).set({ authId: 'google:1' });
  await expect(claimDatabase(db, 'demo')).rejects.toThrow('for real accounts');

  await db.delete(users);
  await Promise.all([claimDatabase(db, 'production'), claimDatabase(db, 'production')]);
  await expect(claimDatabase(db, 'demo')).rejects.toThrow('for real accounts');
});
