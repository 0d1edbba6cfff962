export const myAreaTexts = {
  tabs: { favorites: 'Favorited me', bookings: 'Booked events', scouts: 'Scouts' },
  privacy: 'These companies do not know your name, unless you accepted their scout.',
  isNew: 'New',
  favorited: 'Favorited you',
  scout: 'Scout',
  nextEvent: 'Next event',
  block: (company: string) => `Block ${company}`,
  noFavoritesTitle: 'No favorites yet',
  noFavorites:
    'Companies that like your anonymous card appear here. A full, visible profile helps them find it.',
  editProfile: 'Edit profile',
  noBookingsTitle: 'No booked events',
  noBookings: 'Book an event to meet a company. It sees a ticket code, not your name.',
  findEvents: 'Find events',
};
