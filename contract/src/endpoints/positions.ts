import type { Declarations } from './declaration';

export const positionEndpoints = {} satisfies Declarations;
