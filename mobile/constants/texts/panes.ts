const keys = 'The arrow keys move through the list, and Enter opens.';

/** What stands beside a list in a wide window, until something is opened. */
export const paneTexts = {
  card: { title: 'Choose a person', text: `Their card opens here. ${keys}` },
  chat: { title: 'Choose a scout', text: `Its chat opens here. ${keys}` },
};
