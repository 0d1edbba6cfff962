/** A phone's own keyboard access moves between rows. */
export const walkable = (_opened: boolean): object => ({});
