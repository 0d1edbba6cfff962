import type { HidingReason } from '@job-scouting/contract/privacy';
import type { RevokeReason } from '@job-scouting/contract/profiles';

const REVOKED_WHEN: Record<RevokeReason, string> = {
  block: 'when you blocked it',
  takenBack: 'when you took it back',
  suspension: 'when the company was suspended',
  deletion: 'when you asked for deletion',
};

export const privacyTexts = {
  visible: 'You are visible, without your name',
  visibleLine: (code: string) => `Companies know you only as ${code} until you accept a scout.`,
  hidden: 'You are hidden from every company',
  hiddenLine: 'Nobody finds you in search. Your existing scouts continue.',
  hideNow: 'Hide my profile',
  showAgain: 'Change this in my profile',
  hiddenNow: 'Your profile is hidden',

  hiddenFrom: 'Who cannot find me',
  hiddenFromNobody: 'You hide from no company in particular. If you have an employer, add its name below.',
  reasons: {
    employer: 'Named in “School or last employer”',
    name: 'Named under “Hide me from”',
    namesake: 'Has the name of a company that you blocked',
  } satisfies Record<HidingReason, string>,
  blocked: 'Blocked',
  everyUnverified: 'Every company that is not verified',
  everyUnverifiedLine: 'So that nobody can look for you from a new account',

  hideMeFrom: 'Hide me from…',
  hideMeFromLine:
    'An employer, a parent company or a client, even one that has not registered. It is not told.',
  companyName: 'Company name',
  addName: 'Add company',
  nameListed: 'You are hidden from that name',
  nameAdded: (name: string) => `You are hidden from ${name}`,
  removingName: (name: string) => ({
    title: `Stop hiding from ${name}?`,
    text: 'While your profile is visible, a company of this name may find you again.',
    confirm: 'Stop hiding',
    done: `${name} is off the list`,
  }),

  keepingCard: 'Who still has my card',
  keepingCardLine:
    'A company whose scout is open or accepted keeps your card as it was before you hid, and sees no later change. Block it to end that.',

  workplace: 'Where do you work now?',
  workplaceHint: 'That company will not find you, even if it registers later. No company sees your answer.',
  workplaceMissing: 'Type its name, or choose “Nowhere”',
  nowhere: 'Nowhere',
  workplacePrompt: 'Your profile is visible. Name your employer, and it will not find you.',
  answerWorkplace: 'Answer',
  workplaceTitle: 'Stay hidden at work',
  saveWorkplace: 'Save answer',
  workplaceSaved: 'Answer saved',
  beforeVisible: 'Before you become visible',
  becomeVisible: 'Become visible',
  notYet: 'Not yet',
  summary: {
    seen: 'Other companies see',
    seenLine: (withPhoto: boolean) =>
      `A code, ${withPhoto ? 'your photo, ' : ''}your background, wishes, skills and intro.`,
    withheld: 'Only after you accept a scout',
    withheldLine: (withPhoto: boolean) => `Your name, ${withPhoto ? 'photo, ' : ''}e-mail and phone.`,
    hidden: 'Hidden from',
    nobody: 'No company so far.',
  },

  ownCard: 'What companies see',
  ownCardLine: 'Your saved card, as a verified company gets it before you accept a scout.',
  withheld: 'Your name, e-mail and phone are not on it. A photo or a school can still give you away.',
  editProfile: 'Edit profile',

  disclosures: 'Who knows my name',
  disclosuresLine: 'A company learns your name and contacts only when you accept its scout.',
  earlierDetails:
    'If you change your name or contacts after accepting, the earlier ones are kept, shown to nobody, so that a deletion can erase them from chats too.',
  noDisclosuresTitle: 'No company knows your name',
  noDisclosures: 'When you accept a scout, the company appears here with the date.',
  revealed: (date: string) => `Shared on ${date}`,
  exported: (date: string) => `Exported to a file on ${date}. That copy cannot be taken back.`,
  revoked: (date: string, reason: RevokeReason) =>
    `Withdrawn on ${date}, ${REVOKED_WHEN[reason]}. Its recruiters may still remember you.`,
  takeBack: 'Take my name back',
  takingBack: (company: string) => ({
    title: `Take your name back from ${company}?`,
    text: 'It no longer sees your name or contacts, and your conversation with it ends.',
    confirm: 'Take it back',
    done: `${company} no longer sees your name`,
  }),

  blocks: 'Blocked companies',
  blocksLine: 'A blocked company cannot find or contact you, and another of the same name cannot find you.',
  search: 'Search for a company to block',
  noBlocksTitle: 'No company is blocked',
  noBlocks: 'Search above for one that should never see or contact you.',
  noMatchTitle: 'No company by that name',
  notRegistered: 'You can still hide from the name, in case it registers later.',
  hideFrom: (name: string) => `Hide me from ${name}`,
  block: (company: string) => `Block ${company}`,
  unblock: 'Unblock',
  unblockOf: (company: string) => `Unblock ${company}`,
  unblocking: (company: string) => ({
    title: `Unblock ${company}?`,
    text: 'While your profile is visible, it can find and scout you again.',
    confirm: 'Unblock',
    done: `${company} is unblocked`,
  }),
};
