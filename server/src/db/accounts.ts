import { ROLES } from '@job-scouting/contract/accounts';
import type { NotificationToggles } from '@job-scouting/contract/inbox';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, isOneOf, ordinal, randomId } from './columns';
import { companies, companyRef } from './companies';
import { qrCodes } from './qr';

export const users = pgTable(
  'users',
  {
    id: randomId(),
    ordinal: ordinal(),
    /** `provider:subject` */
    authId: text('auth_id').notNull().unique(),
    role: text('role', { enum: ROLES }),
    companyId: uuid('company_id').references(() => companies.id),
    recruiterName: text('recruiter_name').notNull().default(''),
    joinedCompanyAt: instant('joined_company_at'),
    /** The code that they signed up with. */
    qrCode: text('qr_code').references(() => qrCodes.code),
    notifications: jsonb('notifications')
      .$type<NotificationToggles>()
      .notNull()
      .default({ scouts: true, messages: true, favorites: true, events: true }),
    createdAt: instant('created_at').notNull(),
    deletionRequestedAt: instant('deletion_requested_at'),
    /** A seeker's. A recruiter is suspended with their company. */
    suspendedAt: instant('suspended_at'),
  },
  (table) => [
    index().on(table.companyId).where(isNotNull(table.companyId)),
    index().on(table.createdAt),
    index().on(table.qrCode).where(isNotNull(table.qrCode)),
    index().on(table.deletionRequestedAt).where(isNotNull(table.deletionRequestedAt)),
    check('users_role', isOneOf(table.role, ROLES)),
    check('users_company', sql`${table.companyId} is null or ${table.role} is not distinct from 'recruiter'`),
  ],
);

/** A row that goes when the account is purged. */
export const ownerRef = (name = 'user_id') =>
  uuid(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A row that stays with the company when the account is purged. */
export const formerUserRef = (name: string) =>
  uuid(name).references(() => users.id, { onDelete: 'set null' });

export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    tokenHash: text('token_hash').notNull().unique(),
    userId: ownerRef(),
    lastUsedAt: instant('last_used_at').notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

export const pushTokens = pgTable(
  'push_tokens',
  {
    sessionId: uuid('session_id')
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: ownerRef(),
    token: text('token').notNull(),
    platform: text('platform').notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A trip to a provider that has not come back yet. */
export const signInAttempts = pgTable('sign_in_attempts', {
  state: text('state').primaryKey(),
  provider: text('provider').notNull(),
  nonce: text('nonce').notNull(),
  providerVerifier: text('provider_verifier').notNull(),
  appChallenge: text('app_challenge').notNull(),
  appState: text('app_state').notNull(),
  redirectUri: text('redirect_uri').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

/** A finished trip, waiting for the app to trade its code for a token. */
export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text('code_hash').primaryKey(),
  authId: text('auth_id').notNull(),
  appChallenge: text('app_challenge').notNull(),
  /** Moves to `provider_grants` once there is an account. */
  sealedToken: text('sealed_token'),
  /** These two are set by a trade that may be repeated. */
  clientId: text('client_id'),
  tokenHash: text('token_hash'),
  expiresAt: instant('expires_at').notNull(),
});

/** What it takes to revoke an account at its provider. A row with no user is waiting for that. */
export const providerGrants = pgTable('provider_grants', {
  id: randomId(),
  userId: formerUserRef('user_id').unique(),
  provider: text('provider').notNull(),
  /** The provider's refresh token, encrypted. */
  sealedToken: text('sealed_token').notNull(),
  retryAt: instant('retry_at'),
});

/** One row, written by the first server to start, which keeps the demo and real accounts apart. */
export const databasePurpose = pgTable(
  'database_purpose',
  {
    onlyRow: boolean('only_row').primaryKey().default(true),
    purpose: text('purpose', { enum: ['demo', 'production'] }).notNull(),
  },
  (table) => [check('database_purpose_only_row', sql`${table.onlyRow}`)],
);

export const invites = pgTable(
  'invites',
  {
    codeHash: text('code_hash').primaryKey(),
    companyId: companyRef(),
    createdBy: ownerRef('created_by'),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [index().on(table.createdBy)],
);
