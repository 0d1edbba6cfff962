import { REFUSALS } from '@job-scouting/contract/errors';
import type { CloseReason, Side } from '@job-scouting/contract/scout-states';
import type { Delivery } from '@/utils/chat/rows';

const impersonalCloses = {
  expired: 'The scout expired without an answer.',
  finished: 'This conversation was ended.',
};

export const chatTexts = {
  options: 'Chat options',
  openScout: 'Opens the scout',
  details: 'Details',
  respond: 'Respond',
  loadOlder: 'Load earlier messages',
  notLoaded: 'The messages appear once you are connected.',
  toLatest: 'Go to the latest message',
  newMessages: 'New messages',
  newCount: (count: number) => (count === 1 ? '1 new message' : `${count} new messages`),
  renamed: (former: string, name: string) => `“${former}” changed its name to “${name}”`,
  writers: { you: 'You', unnamed: 'A colleague', unknown: 'Your company' },
  removed: 'Message removed',
  deliveries: {
    sending: 'Sending',
    unconfirmed: 'Checking',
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
  notReady: 'The chat could not be opened. Trying again…',
  reconnect: 'Retry connecting',
  closed: REFUSALS.CONVERSATION_CLOSED,
  closedPlaceholder: 'No more messages',
  /** By the side that reads it. */
  closeReasons: {
    seeker: {
      ...impersonalCloses,
      declined: 'You declined the scout.',
      withdrawn: 'The company withdrew the scout.',
      ended: 'You blocked this company.',
      companyGone: 'The company has gone from this service.',
    },
    company: {
      ...impersonalCloses,
      declined: 'The seeker declined the scout.',
      withdrawn: 'Your company withdrew the scout.',
      ended: 'This person is no longer available.',
      companyGone: 'Your company was closed or suspended.',
    },
  } satisfies Record<Side, Record<CloseReason, string>>,
  /** By the side that reads it, then the side that ended it. */
  finishedBy: {
    seeker: { seeker: 'You ended the conversation.', company: 'The company ended the conversation.' },
    company: {
      seeker: 'The seeker ended the conversation.',
      company: 'Your company ended the conversation.',
    },
  },
  closedByOwnDeletion: 'You asked for your account to be deleted.',
  copyDraft: 'Copy draft',
  discardDraft: 'Discard draft',

  unconfirmed:
    'No answer came, so it may have arrived already. It is checked once you are connected, and never sent twice.',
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
