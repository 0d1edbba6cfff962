import type { OperatorAction } from '@job-scouting/contract/moderation/log';
import { operatorLog } from '../db/operator-log';
import type { Transaction } from './context';

type Entry = Omit<typeof operatorLog.$inferInsert, 'id' | 'ordinal' | 'action' | 'createdAt'>;

/** In the action's own transaction, so neither exists without the other. */
export async function logAction(tx: Transaction, action: OperatorAction, entry: Entry): Promise<void> {
  await tx.db.insert(operatorLog).values({ ...entry, action, createdAt: tx.now() });
}
