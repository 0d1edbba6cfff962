export const myAreaTexts = {
  tabs: { favorites: 'Favorited me', bookings: 'Booked events', scouts: 'Scouts' },
  putAway: 'Put away',
  backToFavorites: 'Back to the list',
  dismissed: (count: number) => `Put away (${count})`,
  isNew: 'New',
  favorited: 'Favorited you',
  scout: 'Scout',
  nextEvent: 'Next event',
  hiringFor: 'Hiring for',
  allPositions: 'See all positions',
  noFavorites: {
    title: 'No favorites yet',
    text: 'Companies that like your anonymous card appear here. A full, visible profile helps them find it.',
  },
  allDismissed: { title: 'Nothing to answer', text: 'The next company that favorites you appears here.' },
  noneDismissed: {
    title: 'Nothing put away',
    text: 'A company that is not for you waits here, in case you change your mind.',
  },
  noBookingsTitle: 'No booked events',
  noBookings: 'Book an event to meet a company. It sees a ticket code, not your name.',
  findEvents: 'Find events',
};
