import * as z from 'zod';
import { clientId } from './client-id';
import { catalogId, flag, id, instant, requiredText, text, typedCode } from './fields';
import { LIMITS } from './limits';

export const ROLES = ['seeker', 'recruiter', 'operator'] as const;
export type Role = (typeof ROLES)[number];

export const user = z.object({
  id,
  role: z.enum(ROLES).nullable(),
  /** Null for a recruiter who has left or was removed: they create or join a company again. */
  companyId: id.nullable(),
  deletionRequestedAt: instant.nullable(),
  /** The operators have suspended this seeker, or this recruiter's company. */
  suspended: z.boolean(),
});
export type User = z.output<typeof user>;

export const provider = z.object({ id: z.string(), name: z.string() });
export type Provider = z.output<typeof provider>;

export const signInStart = z.object({
  challenge: z.string().regex(/^[\w-]{43}$/, 'Expected the base64url SHA-256 of the verifier'),
  redirectUri: requiredText(LIMITS.url),
  state: text(200).default(''),
  loginHint: text(100).optional(),
  /** The last try failed, or never came back. */
  retry: flag.optional(),
});
export type SignInStart = z.output<typeof signInStart>;

export const providerParams = z.object({ provider: z.string() });

export const providerCallback = z.object({
  state: text(200),
  code: z.string().optional(),
  iss: z.string().optional(),
  error: z.string().optional(),
});
export type ProviderCallback = z.output<typeof providerCallback>;

/** The `error` that comes back to `redirectUri` in place of `code`. */
export type SignInFailure = 'cancelled' | 'failed';

export const signInInput = z.object({
  code: requiredText(200),
  verifier: requiredText(200),
  qrCode: typedCode.optional(),
  clientId,
});
export type SignInInput = z.output<typeof signInInput>;

export const signedIn = z.object({
  token: z.string(),
  user,
  /** The QR code stopped being valid during sign-in, which went ahead without it. */
  qrRefused: z.boolean(),
});
export type SignedIn = z.output<typeof signedIn>;

export const signOutInput = z.object({ everywhere: z.boolean().optional() }).nullish();

export const newCompany = z.object({ name: requiredText(LIMITS.name), industry: catalogId, area: catalogId });

export const roleChoice = z.discriminatedUnion(
  'role',
  [
    z.object({ role: z.literal('seeker') }),
    z
      .object({
        role: z.literal('recruiter'),
        /** Shown to colleagues only. */
        name: text(LIMITS.name).default(''),
        company: newCompany.optional(),
        invite: typedCode.optional(),
      })
      .refine((choice) => !choice.company !== !choice.invite, {
        path: ['company'],
        error: 'Give either a new company or an invite',
      }),
  ],
  { error: 'Choose seeker or recruiter' },
);
export type RoleChoice = z.output<typeof roleChoice>;
export type RoleChoiceInput = z.input<typeof roleChoice>;

export const member = z.object({
  id,
  name: z.string(),
  joinedAt: instant,
  isMe: z.boolean(),
  deletionRequested: z.boolean(),
});
export type Member = z.output<typeof member>;

export const invite = z.object({ invite: z.string(), expiresAt: instant });

export const deletionRequest = z.object({
  userId: id,
  role: z.enum(ROLES).nullable(),
  requestedAt: instant,
  dueAt: instant,
  /** A purge lets the person sign up again. */
  suspended: z.boolean(),
});
export type DeletionRequest = z.output<typeof deletionRequest>;
