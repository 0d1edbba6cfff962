import { REFUSALS } from '@job-scouting/contract/errors';
import type { CloseReason } from '@job-scouting/contract/scout-states';
import type { Delivery } from '@/utils/chat/rows';

export const chatTexts = {
  options: 'Chat options',
  openScout: 'Opens the scout',
  details: 'Details',
  respond: 'Respond',
  loadOlder: 'Load earlier messages',
  notLoaded: 'The messages appear once you are connected.',
  toLatest: 'Go to the latest message',
  removed: 'Message removed',
  deliveries: {
    sending: 'Sending',
    sent: 'Sent',
    read: 'Read',
    failed: 'Not sent',
  } satisfies Record<Delivery, string>,

  message: 'Message',
  placeholder: 'Write a message',
  anonymousPlaceholder: 'Write anonymously',
  send: 'Send',
  length: (length: number, limit: number) =>
    length > limit ? `Too long: ${length} / ${limit}` : `${length} / ${limit}`,
  reconnecting: 'Reconnecting…',
  reconnect: 'Retry connecting',
  closed: REFUSALS.CONVERSATION_CLOSED,
  closedPlaceholder: 'No more messages',
  closeReasons: {
    declined: 'The scout was declined.',
    expired: 'The scout expired without an answer.',
    withdrawn: 'The company withdrew the scout.',
    ended: 'This conversation was ended.',
    finished: 'This conversation was ended.',
    companyGone: 'The company is no longer recruiting here.',
  } satisfies Record<CloseReason, string>,

  resend: 'Retry sending',
  copy: 'Copy text',
  openLink: 'Open link',
  discard: 'Delete unsent message',

  warningTitle: 'This could reveal who you are',
  warning: (company: string) =>
    `${company} does not know your name yet, and a sent message cannot be taken back. It contains:`,
  findings: {
    name: 'Your name',
    email: 'An e-mail address',
    phone: 'A phone number',
    link: 'A link to a profile',
  },
  edit: 'Edit',
  sendAnyway: 'Send anyway',
};
