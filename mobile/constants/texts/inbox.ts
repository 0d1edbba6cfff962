import type { InboxKind } from '@job-scouting/contract/inbox';

export const inboxTexts = {
  title: 'Notices',
  subtitle: 'Every alert is kept here, even with notifications off.',
  kinds: {
    qrLink: 'QR code',
    scout: 'Scout',
    favorite: 'Favorite',
    eventReminder: 'Reminder',
    system: 'Notice',
  } satisfies Record<InboxKind, string>,
  chat: 'Chat',
  event: 'Event',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  emptyTitle: 'Nothing here yet',
  empty: 'Scouts, reminders and the links from QR codes will arrive here.',
  unsafeTitle: 'This link cannot be opened',
  unsafe: 'Only secure links, which start with https://, open in the app.',
  leavesApp: 'This link opens in a new tab',
  openLink: 'Open link',
  openInBrowser: 'Open in the browser',
  pageFailedTitle: 'This page did not load',
  pageFailed: 'Check your connection, or try the link later.',
};
