import * as z from 'zod';
import { clientId } from './client-id';
import { id, requiredText, text } from './fields';
import { LIMITS } from './limits';
import { terms, termsInput } from './terms';

/** What a company hires for, as seekers see it on its page. */
export const listedPosition = z.object({ id, title: z.string(), terms: terms.nullable() });
export type ListedPosition = z.output<typeof listedPosition>;

/** `message` is the letter that a scout for this position starts from. */
export const position = listedPosition.extend({ message: z.string(), listed: z.boolean() });
export type Position = z.output<typeof position>;

export const positionInput = z.object({
  title: requiredText(LIMITS.title),
  terms: termsInput.nullish(),
  message: text(LIMITS.scoutMessage).optional(),
  listed: z.boolean().optional(),
  clientId,
});
export type PositionInput = z.output<typeof positionInput>;

/** A field that is left out keeps its value. `terms` is replaced as a whole. */
export const positionChange = positionInput.omit({ clientId: true }).partial();
export type PositionChange = z.output<typeof positionChange>;
