export const candidateTexts = {
  find: 'Find by name or code',
  mine: 'Mine',
  waiting: 'Waiting for our reply',
  export: {
    label: 'Export CSV',
    title: 'Export accepted candidates?',
    text: 'The file holds the names and contacts that are shared with you now. Each of those people will see that your company exported theirs.',
    confirm: 'Export',
  },
  funnel: {
    title: 'Hiring funnel',
    steps: {
      sent: 'Sent',
      opened: 'Opened',
      accepted: 'Accepted',
      interviewed: 'Interviewed',
      hired: 'Hired',
    },
    showAll: (count: number) => `Show all ${count} positions`,
    declines: 'Why people declined',
    noReason: 'No reason given',
  },
};

export const noteTexts = {
  title: 'Team notes',
  field: (name: string) => `New note on ${name}`,
  hint: 'Only your colleagues can read it.',
  add: 'Add note',
  added: 'Note added',
  open: 'Open notes',
  none: { title: 'No notes yet', text: 'Write down what your colleagues should know about this person.' },
  formerColleague: 'Former colleague',
  edited: (date: string) => `${date}, edited`,
  edit: 'Edit',
  editTitle: 'Edit note',
  editField: 'Note',
  save: 'Save',
  saved: 'Note saved',
  remove: {
    label: 'Delete',
    title: 'Delete this note?',
    text: 'It goes for your colleagues too, and cannot be brought back.',
    confirm: 'Delete note',
    done: 'Note deleted',
  },
};

export const proposalTexts = {
  when: 'When',
  times: 'Times to choose from',
  timesHint: (zone: string) => `In ${zone}. The seeker sees them in their own time zone, and picks one.`,
  time: (position: number) => `Time ${position}`,
  addTime: 'Add another time',
  length: 'Length',
  where: 'Where',
  place: 'Place',
  link: 'Link',
  linkHint: 'For an online interview. Give a place, a link or both.',
  nowhere: 'Give a place or a link',
  send: 'Send proposal',
  sent: 'Proposal sent',
};
