import type { Page } from '@job-scouting/contract/fields';
import type { Counts, Dashboard } from '@job-scouting/contract/home';
import type { InboxMessage } from '@job-scouting/contract/inbox';
import type { Scout } from '@job-scouting/contract/scouts';
import type { AppDispatch, RootState } from '..';
import { api } from '../api/base';

/** A row of any list, or any single reply, with the fields that are looked for across the cache. */
export type CachedRow = Partial<
  Pick<Scout, 'id' | 'seeker' | 'unreadCount'> &
    Pick<InboxMessage, 'read'> &
    Pick<Counts, 'unreadInbox'> &
    Pick<Dashboard, 'unreadMessages' | 'unreadChats'> & { favorite: boolean; seen: boolean }
>;

type CachedReply = CachedRow & { pages?: Page<CachedRow>[] };

export const rowsOf = (reply: CachedReply) => reply.pages?.flatMap(({ items }) => items) ?? [reply];

/** Lets `edit` change each cached reply in place. */
export const editReplies =
  (edit: (reply: CachedReply) => void) => (dispatch: AppDispatch, getState: () => RootState) => {
    for (const query of Object.values(getState().api.queries)) {
      if (!query?.data || typeof query.data !== 'object') continue;
      // The base API's type knows no endpoints, since each domain's file adds its own.
      dispatch(api.util.updateQueryData(query.endpointName as never, query.originalArgs as never, edit));
    }
  };
