export const privacyTexts = {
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
  revoked: (date: string) => `Withdrawn on ${date}. Its recruiters may still remember you.`,

  blocksLine: 'A blocked company cannot find or contact you. You can block one while still hidden.',
  search: 'Search for a company to block',
  noBlocksTitle: 'No company is blocked',
  noBlocks: 'Search above for one that should never see you, such as your employer.',
  noMatchTitle: 'No company by that name',
  notRegistered: 'A company that has not registered cannot be blocked yet. Check again later.',
  block: (company: string) => `Block ${company}`,
  unblock: 'Unblock',
  unblockOf: (company: string) => `Unblock ${company}`,
  unblockTitle: (company: string) => `Unblock ${company}?`,
  unblockText: 'While your profile is visible, it can find and scout you again.',
  unblocked: (company: string) => `${company} is unblocked`,
};
