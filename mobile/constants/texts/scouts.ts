import { LIMITS } from '@job-scouting/contract/limits';
import type { ScoutStatus, Side } from '@job-scouting/contract/scout-states';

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
  listSubtitle: 'Every approach and its chat, latest first.',
  all: 'All',
  ownMessage: (text: string) => `You: ${text}`,
  unread: (count: number) => `${count} unread`,
  emptyTitle: 'No scouts yet',
  empty: {
    seeker: 'When a company wants to talk, its scout appears here. A complete, visible profile helps.',
    company: 'Find someone who fits, open their card and send a scout.',
  },
  emptyAction: { seeker: 'Edit profile', company: 'Search talent' },
  noMatchTitle: 'Nothing here',
  noMatch: 'No scout is in this state.',
  showAll: 'Show all scouts',

  message: 'Message',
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
  phone: 'Phone',
  optionalPhone: 'Phone (optional)',

  decline: {
    label: 'Decline',
    title: 'Decline this scout?',
    text: 'The chat closes for good, and this scout shares no name or contacts. The company sees that you declined.',
    confirm: 'Decline scout',
    done: 'Scout declined',
  },
  withdraw: {
    label: 'Withdraw',
    title: 'Withdraw this scout?',
    text: 'The chat closes for good and the seeker is told. The scout still counts towards this month’s quota.',
    confirm: 'Withdraw scout',
    done: 'Scout withdrawn',
  },

  to: (name: string) => `To ${name}`,
  position: 'Position',
  positionExample: 'Such as Backend engineer',
  messageHint: `Say what in their profile caught your eye. They have ${LIMITS.scoutDays} days to answer.`,
  quota: (left: number, limit: number) => `${left} of ${limit} scouts left this month`,
  quotaUsed: (date: string) => `This month’s scouts are used up. You can send more from ${date}.`,
  ownUnverifiedTitle: 'Your company is not verified yet',
  ownUnverified:
    'Scouts can be sent once the operators have checked your website and work e-mail. Your text stays here.',
  addDetails: 'Add company details',
  alreadyOpen: (position: string) =>
    `They have not answered your company’s scout for ${position}. Only one can be open at a time.`,
  viewScout: 'View scout',
  send: 'Send scout',
  sent: 'Scout sent',
};
