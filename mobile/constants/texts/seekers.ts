import type { ScoutStatus } from '@job-scouting/contract/scout-states';

export const seekerTexts = {
  nameWithheld: 'Name kept private',
  code: (publicCode: string) => `Code ${publicCode}`,
  gradYear: (year: number) => `Class of ${year}`,
  moreSkills: (count: number) => `+${count}`,
  favorite: (name: string) => `Favorite ${name}`,
  scouted: (status: ScoutStatus) => `Scout ${status}`,
  seen: 'Seen',
  emptyProfile: 'Nothing filled in yet',
  skillPlaceholder: 'A skill, or paste a list',
  addTypedSkill: 'Add skill',
  addSkill: (skill: string) => `Add skill ${skill}`,
  sendScout: 'Send scout',
  sendScoutTo: (name: string) => `Send scout to ${name}`,
  openScout: 'Open scout',
  openScoutTo: (name: string) => `Open scout to ${name}`,
  contacts: 'Contacts',
  lastScout: 'Latest scout',
  revealNote: 'Name and contacts appear once they accept your scout.',
  favoriteNote: 'A seeker sees which companies favorite them.',
  unverifiedTitle: 'Your company is not verified yet',
  unverified:
    'Some people appear only to verified companies. Until yours is, cards have no photo, school or intro, and you cannot send scouts.',
};
