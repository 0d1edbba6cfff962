export const homeTexts = {
  title: 'Let companies come to you',
  subtitle: 'Your name stays private until you accept a scout.',
  visible: 'Companies can find your anonymous card',
  hidden: 'Your profile is hidden from search',
  ownCard: 'See what companies see',
  finishProfile: (percent: number) => `Finish my profile (${percent}%)`,
  newScouts: 'New scouts',
  newFavorites: 'New favorites',
  events: 'Upcoming events',
  noEvents: 'No events are planned yet. They appear here once companies publish them.',
  companies: 'Featured companies',
  noCompanies: 'No companies are featured yet. They appear here as they join.',
};
