/** Enough of an account's id to tell it from the others on a page. */
export const shortId = (id: string) => id.slice(0, 8);
