import {
  FULL_INTRO_LENGTH,
  FULL_SKILL_COUNT,
  type CompletenessPart,
} from '@job-scouting/contract/completeness';

const MOST_NAMED = 3;

function listOf(names: string[]): string {
  const more = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export const profileTexts = {
  firstSteps: {
    title: 'Let companies come to you',
    subtitle: 'Start with the job that you want and your skills. The rest can wait.',
    hidden: 'Nobody sees anything until you turn on “Visible to companies”.',
    employer: 'The employer that you name cannot find you.',
    name: 'Others see a code. They get your name only if you accept their scout.',
  },

  completeness: 'Profile completeness',
  complete: 'Everything is filled in.',
  notStarted: 'It fills up as you type. You can save at any point.',
  percentComplete: (score: number) => `${score}% complete`,
  missing: 'Still missing',
  parts: {
    photo: 'Photo',
    fullName: 'Name',
    email: 'E-mail',
    gradYear: 'Graduation year',
    schoolOrEmployer: 'School or employer',
    jobTypes: 'A job type',
    areas: 'An area',
    skills: `${FULL_SKILL_COUNT} skills`,
    intro: `Intro of ${FULL_INTRO_LENGTH} characters`,
    visible: 'Visible to companies',
  } satisfies Record<CompletenessPart, string>,

  visibleSwitch: 'Visible to companies',
  visible: {
    title: 'Your profile is visible',
    text: 'Companies find you by a code, not your name. Only verified ones see your photo, school and intro, or can scout you.',
  },
  hidden: {
    title: 'Your profile is hidden',
    text: 'Companies cannot find you in search. To receive scouts, turn on “Visible to companies” and save.',
  },
  willShow: 'Save to become visible.',
  onlyHidden: 'You are hidden now. The rest is not saved yet.',
  willHide: 'Save to hide your profile.',
  onlySwitches: 'Your privacy switches are saved. The rest is not saved yet.',
  privacyLine: 'Who cannot find you, and who knows your name',

  photo: 'Photo',
  photoGuidance:
    'An everyday photo works best: a hobby, a trip, you as you are. A face is the surest give-away, so avoid one that you use at work or on social media.',
  photoNote: 'A photo is saved at once, without its location or file name.',
  photosDenied: 'Photos are off for this app in your phone’s settings. Your profile works without one.',
  addPhoto: 'Add photo',
  changePhoto: 'Change photo',
  removePhoto: 'Remove photo',
  photoSaved: 'Photo saved',
  removingPhoto: {
    title: 'Remove your photo?',
    text: 'It leaves your profile at once, and cannot be brought back.',
    confirm: 'Remove',
    done: 'Photo removed',
  },
  photoAfterAccept: 'Show my photo only after I accept',

  identity: 'Name and contacts',
  private: 'Private until you accept a scout',
  fullName: 'Full name',
  email: 'E-mail',
  phone: 'Phone (optional)',

  background: 'Background',
  gradYear: 'Graduation year',
  schoolOrEmployer: 'School or last employer',
  schoolHint: 'Verified companies see this.',
  hideFromEmployer: 'Hide me from this employer',
  hidesFrom: (companies: string[]) =>
    `This hides you from ${listOf(companies)}, and from every company that is not verified.`,
  employerUnknown: 'No verified company has this name. If one is verified later, you are hidden from it.',
  employerCanFind: (companies: string[]) => `This does not hide you from ${listOf(companies) || 'anyone'}.`,
  wishes: 'What you are looking for',
  jobTypes: 'Desired job types',
  areas: 'Desired areas',
  about: 'About you',
  skills: 'Skills',
  skillsHint: 'Add one at a time, or several with commas.',
  intro: 'Self-introduction',
  introHint: 'What you have done and what you want next. Leave out your name and contacts.',
  introNames: (company: string) => `Your intro names ${company}. People there may recognise you.`,

  save: 'Save profile',
  saved: 'Profile saved',
  savedHidden: 'Profile saved, and hidden from companies',
  warningTitle: 'This could identify you',
  warning: 'Companies can read this text before you accept a scout.',
  couldIdentify: (parts: string[]) => `This could identify you: ${[...new Set(parts)].join(', ')}`,
  saveAnyway: 'Save anyway',
};
