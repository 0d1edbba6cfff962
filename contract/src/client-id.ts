import { requiredText } from './fields';

/** Chosen by the client for a call that creates something, so that a repeat of the call creates nothing more. */
export const clientId = requiredText(100).max(400, 'Use a shorter id').optional();
