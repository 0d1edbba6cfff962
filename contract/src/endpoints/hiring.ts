import type { Declarations } from './declaration';

export const hiringEndpoints = {} satisfies Declarations;
