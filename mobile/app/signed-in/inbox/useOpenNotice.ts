import type { InboxTarget } from '@job-scouting/contract/inbox';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackParams } from '@/app/navigation/routes';
import { inboxApi } from '@/store/api/inbox';
import { useAppDispatch } from '@/store/hooks';
import type { NotificationLink } from '@/utils/push/notification';

const SCREENS: Record<Exclude<InboxTarget, 'interested'>, keyof StackParams> = {
  scout: 'Scout',
  chat: 'Chat',
  company: 'Company',
  event: 'Event',
};

function destinationOf({ target, targetId, url }: NotificationLink) {
  if (target && target !== 'interested' && targetId)
    return { name: SCREENS[target], params: { id: targetId } };
  return url ? { name: 'Browser', params: { url } } : null;
}

/** Marks a notice as read, and opens what it is about. */
export function useOpenNotice() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useCallback(
    (notice: NotificationLink) => {
      if (notice.id && !notice.read)
        void dispatch(inboxApi.endpoints.markInboxRead.initiate(notice.id, { track: false }));
      if (notice.target === 'interested')
        return navigation.dispatch(
          StackActions.popTo('Tabs', { screen: 'Favorites', params: { filter: 'interested' } }),
        );
      const destination = destinationOf(notice);
      if (!destination) return;
      const stack = navigation.getParent() ?? navigation;
      const { name, params } = stack.getState()?.routes.at(-1) ?? {};
      const alreadyOpen = JSON.stringify({ name, params }) === JSON.stringify(destination);
      // A push, since navigating would put another scout into a screen that is open on one already.
      if (!alreadyOpen) navigation.dispatch(StackActions.push(destination.name, destination.params));
    },
    [dispatch, navigation],
  );
}
