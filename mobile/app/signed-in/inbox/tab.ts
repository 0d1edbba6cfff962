import type { TabTable } from '@/app/navigation/tables';
import InboxScreen from './InboxScreen';

export const inboxTab: TabTable['Inbox'] = {
  screen: InboxScreen,
  icon: 'mail-outline',
  activeIcon: 'mail',
  badge: (counts) => counts.unreadInbox,
};
