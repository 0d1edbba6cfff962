import type { CompletenessPart } from '@job-scouting/contract/completeness';

export const reachTexts = {
  title: 'Your reach',
  subtitle: 'Companies in the last 4 weeks, week by week',
  measures: { companiesViewed: 'Viewed', favorites: 'Favorited', scouts: 'Scouted' },
  spokenMeasures: {
    companiesViewed: 'Companies that viewed your card',
    favorites: 'Companies that favorited you',
    scouts: 'Companies that scouted you',
  },
  week: (date: string, count: number) => `Week from ${date}: ${count}`,
  nextStep: 'Best next step',
  /** The most useful first. */
  steps: {
    jobTypes: 'Choose your job types',
    skills: 'List at least three skills',
    visible: 'Make your card visible',
    areas: 'Say where you want to work',
    intro: 'Write a fuller intro',
    gradYear: 'Add your graduation year',
    schoolOrEmployer: 'Add your school or last employer',
    photo: 'Add an everyday photo',
    fullName: 'Add your name, which stays private',
    email: 'Add your e-mail, which stays private',
  } satisfies Record<CompletenessPart, string>,
};
