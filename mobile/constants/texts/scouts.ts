import type { DeclineReason, ScoutStatus, Side } from '@job-scouting/contract/scout-states';

const companyStatuses: Record<ScoutStatus, string> = {
  sent: 'Sent',
  read: 'Read',
  accepted: 'Accepted',
  declined: 'Declined',
  expired: 'Expired',
  withdrawn: 'Withdrawn',
};

export const scoutTexts = {
  statuses: {
    company: companyStatuses,
    // In a seeker's chat, "Read" is said of their own messages.
    seeker: { ...companyStatuses, sent: 'New', read: 'Opened' },
  } satisfies Record<Side, Record<ScoutStatus, string>>,
  timeLeft: (distance: string) => `${distance} left`,

  listTitle: 'Your scouts',
  all: 'All',
  writtenBy: (writer: string, text: string) => `${writer}: ${text}`,
  chatClosed: 'Chat closed',
  unread: (count: number) => `${count} unread`,
  emptyTitle: 'No scouts yet',
  empty: {
    seeker: 'When a company wants to talk, its scout appears here. A complete, visible profile helps.',
    company: 'Find someone who fits, open their card and send a scout.',
  },
  emptyAction: { seeker: 'Edit profile', company: 'Search talent' },
  noMatchTitle: 'No scouts match',
  noMatch: 'Change a filter, or show them all.',
  noName: 'A name is found only while it is shared with you. Try the code, or fewer filters.',
  showAll: 'Show all scouts',

  from: (signature: string) => `From ${signature}`,
  letter: 'Scout message',
  sentOn: (date: string) => `Sent ${date}`,
  expiresOn: (date: string) => `Expires ${date}`,
  endedOn: (status: string, date: string) => `${status} ${date}`,
  anonymous: {
    seeker: (code: string) =>
      `This company sees your profile as ${code}, with no name or contacts. You can chat before you decide.`,
    company: 'Name and contacts stay hidden until the seeker accepts.',
  },
  stayedAnonymous: 'This company cannot see your name or contacts.',
  cutOff: 'This company can no longer see your profile or write to you.',
  revealed: (company: string) => `${company} can see your name and contacts.`,
  unverifiedTitle: 'Not verified',
  unverified: 'You can accept once the operators have checked this company.',
  noLongerVerified: 'The operators no longer vouch for this company, so take care with what you share.',
  formerly: (name: string) => `Formerly “${name}”.`,
  chat: 'Chat',
  chatWithUnread: (count: number) => `Chat (${count} unread)`,
  view: { company: 'View company', seeker: 'View profile' },
  block: 'Block company',

  accept: 'Accept',
  acceptTitle: 'Reveal your name?',
  acceptText: (company: string) => `Accepting shows these details to ${company} and all its recruiters.`,
  acceptScope: 'No other company sees them. Accepting starts a conversation, and is not a job contract.',
  acceptMissing: 'What you add here is saved to the private part of your profile.',
  acceptConfirm: 'Accept and reveal',
  acceptAnyway: 'Accept anyway',
  nameInProfile: (found: string) =>
    `Your public profile contains ${found}, which every company can read. You can edit it in your profile.`,
  accepted: 'Scout accepted',
  fullName: 'Full name',
  email: 'E-mail',
  optionalPhone: 'Phone (optional)',

  decline: {
    label: 'Decline',
    title: 'Decline this scout?',
    text: 'The chat closes for good, and this scout shares no name or contacts. The company sees that you declined.',
    confirm: 'Decline scout',
    reason: 'Reason (optional)',
    reasonHint: 'The company sees the one that you pick.',
    block: 'Also block this company',
    blockHint: 'It can no longer find or scout you.',
    done: 'Scout declined',
    doneAndBlocked: 'Scout declined and company blocked',
    notBlocked: 'Scout declined, but the block failed. Use Block company to try again.',
  },
  declineReasons: {
    pay: 'Pay',
    role: 'Role',
    place: 'Place',
    timing: 'Timing',
    other: 'Other',
  } satisfies Record<DeclineReason, string>,
  reasonGiven: (reason: string) => `Reason: ${reason}`,
  withdraw: {
    label: 'Withdraw',
    title: 'Withdraw this scout?',
    text: 'The chat closes for good and the seeker is told. The scout still counts towards this month’s quota.',
    confirm: 'Withdraw scout',
    done: 'Scout withdrawn',
  },
  end: {
    label: 'End conversation',
    title: 'End this conversation?',
    text: {
      seeker: 'The chat closes for good, any interview to come is cancelled, and the company is told.',
      company: 'The chat closes for good, any interview to come is cancelled, and the seeker is told.',
    },
    alsoTakeName: 'Also take my name back',
    done: 'Conversation ended',
  },
  takeNameBack: {
    label: 'Take my name back',
    title: 'Take your name back?',
    text: 'The company stops seeing your name and contacts here. It keeps your messages, and whatever it has copied.',
    done: 'Name taken back',
  },
  saveAsPosition: 'Save as position',
  unconfirmed: 'No answer came, so this may have gone through. The scout shows it once you are connected.',
};
