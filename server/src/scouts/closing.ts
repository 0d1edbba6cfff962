import type { CloseReason } from '@job-scouting/contract/scout-states';
import type { Transaction } from '../platform/context';
import { emit } from '../platform/realtime/announcements';
import { cancelInterviews } from './interview-closing';
import { partyRooms, type Parties } from './notices';
import { markSeekerNoticesRead } from './read-notices';

/** Every thread passes here once, whatever closed it. The scouts' rows are locked, and already changed. */
export async function afterClosing(tx: Transaction, closed: Parties[], reason: CloseReason): Promise<void> {
  if (closed.length === 0) return;
  for (const scout of closed) {
    const { conversationId } = scout;
    tx.announce(emit(partyRooms(scout), 'conversation:closed', { conversationId, reason }));
  }
  await cancelInterviews(tx, closed);
  await markSeekerNoticesRead(tx, closed, 'scout');
}
