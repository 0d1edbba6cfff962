import {
  FULL_INTRO_LENGTH,
  FULL_SKILL_COUNT,
  type CompletenessPart,
} from '@job-scouting/contract/completeness';

export const profileTexts = {
  completeness: 'Profile completeness',
  complete: 'Everything is filled in.',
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
    text: 'Verified companies can find and scout you. They see a code in place of your name.',
  },
  hidden: {
    title: 'Your profile is hidden',
    text: 'Companies cannot find you in search. To receive scouts, turn on "Visible to companies" and save.',
  },
  willShow: 'Save to become visible.',
  willHide: 'Save to hide your profile.',
  blockFirst: 'Block your employer',

  photo: 'Photo',
  photoGuidance:
    'An everyday photo works best: a hobby, a trip, you as you are. Companies see it before you accept, so avoid one that you use at work or on social media.',
  photoNote: 'A photo is saved at once, without its location or file name.',
  addPhoto: 'Add photo',
  changePhoto: 'Change photo',
  removePhoto: 'Remove',
  photoSaved: 'Photo saved',
  photoRemoved: 'Photo removed',

  identity: 'Name and contacts',
  private: 'Private until you accept a scout',
  fullName: 'Full name',
  email: 'E-mail',
  phone: 'Phone (optional)',

  background: 'Background',
  gradYear: 'Graduation year',
  schoolOrEmployer: 'School or last employer',
  schoolHint: 'Companies see this. A description such as "a regional bank" gives less away.',
  wishes: 'What you are looking for',
  jobTypes: 'Job types',
  areas: 'Areas',
  about: 'About you',
  skills: 'Skills',
  skillsHint: 'Add one at a time, or several with commas.',
  addSkill: 'Add skill',
  intro: 'Intro',
  introHint: 'What you have done and what you want next. Leave out your name and contacts.',

  save: 'Save profile',
  saved: 'Profile saved',
  warningTitle: 'This could identify you',
  warning: 'Companies can read this text before you accept a scout.',
  saveAnyway: 'Save anyway',
};
