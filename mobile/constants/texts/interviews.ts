const afterCancelling = 'The other side is told. The chat stays open, so you can agree on new times.';

export const interviewTexts = {
  title: 'Interview',
  details: 'Interview details',
  next: 'Next interview',
  proposal: 'Interview proposal',
  propose: 'Propose an interview',
  proposeAnother: 'Propose another interview',
  reload: 'Interviews did not load. Retry',
  proposed: { seeker: 'Choose a time', company: 'Proposed' },
  chooseHint: 'Tap the time that suits you.',
  choose: (time: string) => `Choose ${time}`,
  chosen: 'Interview confirmed',
  startsIn: (distance: string) => `In ${distance}`,
  underWay: 'Now',
  over: 'Over',
  lapsed: 'No time was chosen',
  cancelled: 'Cancelled',
  cancelledBy: (name: string) => `Cancelled by ${name}`,
  self: { seeker: 'you', company: 'your team' },
  length: (minutes: number) =>
    minutes > 60 && minutes % 60 === 0 ? `${minutes / 60} hours` : `${minutes} minutes`,
  zone: (zone: string) => `Your time: ${zone}`,
  online: (host: string) => `Online, at ${host}`,
  join: 'Join',
  openChat: 'Open chat',
  dropProposal: { seeker: 'None of these work', company: 'Withdraw proposal' },
  dropping: {
    title: 'Drop these times?',
    text: afterCancelling,
    confirm: 'Drop these times',
    keep: 'Keep them',
    done: 'Proposal dropped',
  },
  cancel: {
    title: 'Cancel this interview?',
    text: afterCancelling,
    confirm: 'Cancel interview',
    keep: 'Keep it',
    done: 'Interview cancelled',
  },
};

export const calendarTexts = {
  add: 'Add to calendar',
  discreet: 'An employer may see your calendar, so the entry is a private “Appointment” with only its time.',
  detailed: 'Whoever can open your calendar may see which company you are meeting.',
  details: 'Include company and place',
  confirm: 'Add',
};
