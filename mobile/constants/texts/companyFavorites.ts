export const companyFavoriteTexts = {
  title: 'Your shortlist',
  subtitle: 'Shared with your colleagues.',
  all: 'All',
  since: (date: string) => `Favorited ${date}`,
  removed: (name: string) => `Removed ${name}. Tap to undo.`,
  search: 'Search talent',
  none: {
    title: 'No favorites yet',
    text: 'Tap the heart on a seeker. They see that your company is interested.',
  },
  noneLeft: { title: 'Nobody left to scout', text: 'Favorites that you have not scouted appear here.' },
};
