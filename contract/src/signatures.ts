import * as z from 'zod';
import { text } from './fields';
import { LIMITS } from './limits';

/** How a recruiter chose to appear to seekers. */
export const signature = z.object({ name: z.string(), title: z.string() });
export type Signature = z.output<typeof signature>;

/** A field that is left out keeps its value. With both empty, the recruiter writes unsigned. */
export const signatureInput = z.object({ name: text(LIMITS.name), title: text(LIMITS.title) }).partial();
export type SignatureInput = z.output<typeof signatureInput>;
