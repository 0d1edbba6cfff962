import { LIMITS } from '@job-scouting/contract/limits';

export const scoutFormTexts = {
  to: (name: string) => `To ${name}`,
  pick: 'Pick a position',
  showAll: (count: number) => `Show all ${count}`,
  orWrite: 'Or write your own',
  pickOrWrite: 'Pick a position, or write your own',
  noPositions: 'Sending more than one? Keep the terms and letter as a position.',
  change: 'Change',
  changePosition: 'Change position',
  adjust: 'Edit for this scout',
  line: 'A line for this person',
  lineHint: 'It goes above the letter. Say what in their profile caught your eye.',
  lineTooLong: `Together with the letter, use at most ${LIMITS.scoutMessage} characters`,
  message: 'Message',
  messageHint: `Say what in their profile caught your eye. They have ${LIMITS.scoutDays} days to answer.`,
  impersonal: {
    title: 'Send without a personal line?',
    text: 'They would get the same letter as everyone else. One sentence about their profile shows that you read it.',
    write: 'Add a line',
    send: 'Send anyway',
  },

  quota: (left: number, limit: number) => `${left} of ${limit} scouts left this month`,
  quotaUsed: (date: string) => `This month’s scouts are used up. You can send more from ${date}.`,
  alreadyOpen: (position: string) =>
    `They have not answered your company’s scout for ${position}. Only one can be open at a time.`,
  viewScout: 'View scout',
  wait: (date: string) => `They declined twice. You can scout them again from ${date}.`,
  shortWait: (date: string) => `Wait until ${date}`,
  send: 'Send scout',
  sent: 'Scout sent',

  signature: {
    title: 'Your signature',
    add: 'Add your signature',
    missing: 'Seekers see only the company until you do.',
    text: 'Seekers see this on the scouts and messages that you send from now on. The name that your colleagues see stays among them.',
    name: 'Name',
    jobTitle: 'Job title',
    jobTitleExample: 'Such as Engineering manager',
    save: 'Save signature',
    saved: 'Signature saved',
  },
};
