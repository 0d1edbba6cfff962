import { LIMITS } from '@job-scouting/contract/limits';

export const settingsTexts = {
  notifications: 'Notifications',
  notificationsNote: 'These control alerts. The Inbox keeps every notice either way.',
  toggles: {
    scouts: { title: 'Scouts', subtitle: 'Scouts, answers and interviews' },
    messages: { title: 'Messages', subtitle: 'New chat messages' },
    favorites: { title: 'Favorites', subtitle: 'A company favorites you' },
    events: { title: 'Events', subtitle: 'Reminders and changes' },
  },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  about: 'About',
  terms: 'Terms',
  privacy: 'Privacy policy',
  contact: 'Contact us',
  fileNotSaved: 'The file could not be saved. Free some space on this device, then try again.',
  account: 'Account',
  everywhere: {
    action: 'Sign out everywhere',
    hint: 'Left it open on a work laptop?',
    title: 'Sign out everywhere?',
    text: 'Every phone and browser is signed out, this one too. One that is offline is signed out when it next connects.',
    confirm: 'Sign out everywhere',
    done: 'You are signed out on every device',
  },
  yourData: 'Your data',
  download: {
    action: 'Download my data',
    hint: 'All that we hold on you, in one file',
    busy: 'Preparing your file…',
  },
  deletion: {
    request: 'Request data deletion',
    title: 'Delete your data?',
    atOnce: 'At once',
    later: `Within ${LIMITS.deletionDays} days`,
    seeker: {
      atOnce:
        'Your profile and photo are hidden from every company. Open scouts are declined, chats close and your seats are freed.',
      later: 'Your account, profile, photo and messages are erased. Companies see “Deleted user”.',
    },
    recruiter: {
      atOnce:
        'You can no longer change anything or send messages. If no colleague remains, open scouts are withdrawn, events are cancelled and the company is unlisted.',
      later: 'Your account is erased. The scouts and messages that you sent stay with the company.',
    },
    other: { atOnce: 'You can no longer change anything.', later: 'Your account is erased.' },
    final: 'This cannot be undone.',
    confirm: 'Delete my data',
    keep: 'Keep my account',
    pendingTitle: 'Deletion pending',
    pending: (requested: string, due: string) =>
      `Requested on ${requested}. Your data will be erased by ${due}. Until then you can read, download your data and sign out.`,
  },
};
