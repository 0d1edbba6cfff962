import { changeOf, type Patch } from '@job-scouting/contract/changes';
import type { AppDispatch } from '..';
import { editReplies, rowsOf, type CachedRow } from './replies';
import { markChanged } from './stale';

function valuesFor(row: CachedRow, patch: Patch): CachedRow {
  if (patch.patch === 'card') return row.seeker?.publicCode === patch.publicCode ? patch.marks : {};
  if (patch.patch === 'inbox') {
    return row.id && patch.readIds.includes(row.id) ? { read: true } : { unreadInbox: patch.unreadInbox };
  }
  const { scoutId, unreadCount, unreadBefore } = patch;
  if (row.id === scoutId) return { unreadCount };
  const { unreadMessages = 0, unreadChats = 0 } = row;
  return {
    unreadMessages: Math.max(0, unreadMessages + unreadCount - unreadBefore),
    unreadChats: Math.max(0, unreadChats + Math.sign(unreadCount) - Math.sign(unreadBefore)),
  };
}

/** Puts a patch's values into every cached reply that has a place for them. */
export const applyPatch = (patch: Patch) => (dispatch: AppDispatch) => {
  dispatch(
    editReplies((reply) => {
      for (const row of rowsOf(reply)) {
        const values = Object.entries(valuesFor(row, patch)).filter(([field]) => field in row);
        Object.assign(row, Object.fromEntries(values));
      }
    }),
  );
  // A reply that is on its way may be older than the patch.
  dispatch(markChanged([changeOf(patch)], { onlyInFlight: true }));
};
