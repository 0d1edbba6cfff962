import { LIMITS } from '@job-scouting/contract/limits';

const counted = (count: number, capped?: boolean) => `${count.toLocaleString('en')}${capped ? '+' : ''}`;
const people = (count: number, capped?: boolean) =>
  `${counted(count, capped)} ${count === 1 ? 'person' : 'people'}`;

export const searchTexts = {
  keywords: 'Keywords or a code',
  filters: { jobType: 'Job type', area: 'Area', gradYear: 'Graduation year' },
  shortFilters: { jobType: 'Job type', area: 'Area', gradYear: 'Year' },
  clear: 'Clear filters',
  asArea: (area: string) => `Search ${area} as an area`,
  count: people,
  sort: (order: string, other: string) => `Sorted by ${order}. Change to ${other}`,
  orders: { match: 'Best match', newest: 'Newest' },

  skills: 'Skills',
  skillKinds: {
    skill: { label: 'Must have', hint: 'A card needs every one of these.', chip: (skill: string) => skill },
    anySkill: {
      label: 'Any of',
      hint: 'A card needs at least one. Those with more come first.',
      chip: (skill: string) => `Any: ${skill}`,
    },
    notSkill: {
      label: 'Not',
      hint: 'A card with any of these is left out.',
      chip: (skill: string) => `Not: ${skill}`,
    },
  },
  skill: 'Search by skill',
  show: (count: number, capped?: boolean) => `Show ${people(count, capped)}`,

  leaveOut: 'Leave out',
  chooseLeftOut: 'Leave out…',
  exclusions: {
    scouted: { label: 'Already scouted', chip: 'Not scouted' },
    favorited: { label: 'Already favorited', chip: 'Not favorited' },
    seen: { label: 'Already seen', chip: 'Not seen' },
  },
  leaveOutNote: 'These count what anyone at your company did. A card stays seen for four weeks.',

  pass: 'Pass',
  passOn: (name: string) => `Pass on ${name}`,
  passedOn: (name: string) => `Passed on ${name}`,
  undo: 'Undo',
  undoPass: 'Undo pass',
  undoPassOn: (name: string) => `Undo pass on ${name}`,
  passed: 'Passed',
  passedNote: 'Left out of your company’s searches. They are never told.',
  passedSince: (day: string) => `Passed ${day}`,
  backInSearch: 'Back in your searches',
  nonePassed: { title: 'Nobody passed', text: 'Tap Pass on a search result to leave that person out.' },

  savedSearches: 'Saved searches',
  searchName: 'Name this search',
  save: 'Save search',
  saved: 'Search saved',
  saveHint: 'Your colleagues see it too, and the Dashboard counts its new matches.',
  alreadySaved: 'This search is saved.',
  nothingToSave: 'Type keywords or choose a filter, and you can save that search here.',
  newMatches: (count: number) =>
    `${count === 0 ? 'No' : counted(count, count === LIMITS.countedMatches)} new ${count === 1 ? 'match' : 'matches'}`,
  deleteSearch: (name: string) => `Delete ${name}`,
  deleting: {
    title: 'Delete this saved search?',
    text: (name: string) => `“${name}” goes for your colleagues too.`,
    confirm: 'Delete',
    done: 'Search deleted',
  },

  startOver: 'Show everyone',
  noMatch: { title: 'Nobody matches', text: 'Try fewer words, or remove a filter.' },
  nobody: {
    title: 'No seekers yet',
    text: 'People appear here once their profile is visible. Check back soon.',
  },
};
