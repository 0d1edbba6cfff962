import type { BackgroundCheck } from './notification';

/** A closed tab runs nothing. */
export const backgroundCheck: BackgroundCheck = { define() {}, async start() {}, async stop() {} };
