import type { Patch } from '@job-scouting/contract/changes';
import type { Page } from '@job-scouting/contract/fields';
import type { Counts, Dashboard } from '@job-scouting/contract/home';
import type { InboxMessage } from '@job-scouting/contract/inbox';
import type { Scout } from '@job-scouting/contract/scouts';
import type { SeekerResult } from '@job-scouting/contract/search';
import type { AppDispatch, RootState } from '..';
import { api } from '../api/base';
import { replyOutdated } from './stale';

/** A row of any list, or any single reply, with the fields that a patch can reach. */
type Row = Partial<
  Pick<Scout, 'id' | 'seeker' | 'unreadCount'> &
    Pick<SeekerResult, 'favorite' | 'seen' | 'passed'> &
    Pick<InboxMessage, 'read'> &
    Pick<Counts, 'unreadInbox'> &
    Pick<Dashboard, 'unreadMessages' | 'unreadChats'>
>;

function newValues(row: Row, patch: Patch): Row {
  if (patch.patch === 'card') return row.seeker?.publicCode === patch.publicCode ? patch.marks : {};
  if (patch.patch === 'chat') return row.id === patch.scoutId ? { unreadCount: patch.unreadCount } : {};
  return row.id && patch.readIds.includes(row.id) ? { read: true } : { unreadInbox: patch.unreadInbox };
}

function newTotals({ unreadMessages, unreadChats = 0 }: Row, patch: Patch): Row | undefined {
  if (patch.patch !== 'chat' || unreadMessages === undefined) return undefined;
  const { unreadCount, unreadBefore } = patch;
  return {
    unreadMessages: Math.max(0, unreadMessages + unreadCount - unreadBefore),
    unreadChats: Math.max(0, unreadChats + Math.sign(unreadCount) - Math.sign(unreadBefore)),
  };
}

/** Gives each row of a cached reply those of the values that it has a place for. */
function editRows(query: { endpointName?: string; originalArgs?: unknown }, valuesFor: (row: Row) => Row) {
  function edit(reply: Row & { pages?: Page<Row>[] }) {
    for (const row of reply.pages?.flatMap(({ items }) => items) ?? [reply]) {
      Object.assign(
        row,
        Object.fromEntries(Object.entries(valuesFor(row)).filter(([name]) => Object.hasOwn(row, name))),
      );
    }
  }
  // The base API's type knows no endpoints, since each domain's file adds its own.
  return api.util.updateQueryData(query.endpointName as never, query.originalArgs as never, edit);
}

/** Puts a patch's values into every cached reply that shows them. */
export const applyPatch = (patch: Patch) => (dispatch: AppDispatch, getState: () => RootState) => {
  for (const query of Object.values(getState().api.queries)) {
    if (query?.data)
      dispatch(editRows(query, (row) => ({ ...newValues(row, patch), ...newTotals(row, patch) })));
  }
  // A reply that is on its way may or may not hold the change. A value can be set twice, and a total cannot move twice.
  for (const request of dispatch(api.util.getRunningQueriesThunk())) {
    void request.then((query) => {
      if (!query.data) return;
      if (newTotals(query.data, patch)) dispatch(replyOutdated(request.queryCacheKey));
      else dispatch(editRows(query, (row) => newValues(row, patch)));
    });
  }
};
