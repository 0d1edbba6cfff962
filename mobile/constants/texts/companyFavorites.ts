export const companyFavoriteTexts = {
  title: 'Your shortlist',
  subtitle: 'Shared with your colleagues.',
  filters: { all: 'All', interested: 'Interested in you', unscouted: 'Not yet scouted' },
  interested: 'Interested in you',
  since: (date: string) => `Favorited ${date}`,
  removed: 'Removed. Tap the heart to undo.',
  search: 'Search talent',
  empty: {
    all: {
      title: 'No favorites yet',
      text: 'Tap the heart on a seeker. They see your company, and can answer that they are interested.',
    },
    interested: {
      title: 'No answers yet',
      text: 'Favorites who answer “Interested” appear here. A listed position with pay helps them decide.',
    },
    unscouted: { title: 'Nobody left to scout', text: 'Favorites that you have not scouted appear here.' },
  },
  clearHidden: 'Clear hidden favorites',
  clearing: {
    title: 'Clear hidden favorites?',
    text: 'Someone whose card you can no longer open leaves this list, but still sees your heart. This takes back all such hearts. You are not told whose they were, or whether there were any.',
    confirm: 'Clear them',
    done: 'Any hidden favorites are cleared.',
  },
};
