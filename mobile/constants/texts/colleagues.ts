import { LIMITS } from '@job-scouting/contract/limits';

export const colleagueTexts = {
  title: 'Your team',
  subtitle: 'Colleagues share favorites, scouts, chats and revealed names.',
  unnamed: 'Recruiter',
  you: 'You',
  joined: (date: string) => `Joined ${date}`,
  none: { title: 'No colleagues yet', text: 'Invite a colleague to recruit together.' },
  invite: 'Invite a colleague',
  inviteTitle: 'Invite code',
  inviteHow: 'Your colleague signs in, chooses Recruiter and enters this code.',
  inviteWarning: (until: string) =>
    `It works once, for ${LIMITS.inviteDays} days, until ${until}. Whoever uses it sees all that you see, so send it privately.`,
  copy: 'Copy code',
  remove: {
    label: 'Remove',
    title: (name: string) => `Remove ${name}?`,
    text: 'They are signed out and lose every list, chat and name at once. Their scouts stay with the company.',
    confirm: 'Remove colleague',
    done: 'Colleague removed',
  },
  beingDeleted: 'Deletion requested',
  last: 'You are the last active recruiter',
  maybeLast: 'If you are the last active recruiter',
  companyCloses:
    'Leaving closes the company for good: its open scouts are withdrawn, its conversations closed, its events cancelled and its page unlisted.',
  leave: {
    label: 'Leave',
    title: () => 'Leave this company?',
    text: 'You are signed out and lose every list, chat and name at once. Only a colleague who stays can invite you back.',
    confirm: 'Leave company',
    done: 'You left the company',
  },
};
