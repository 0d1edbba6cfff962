import type { Declarations } from './declaration';

export const moderationEndpoints = {} satisfies Declarations;
