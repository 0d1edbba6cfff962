import { DAY, HOUR, shift } from '@job-scouting/contract/time';
import { eq, lte, sql, type SQL } from 'drizzle-orm';
import { sessions, users } from '../../db/accounts';
import { companies } from '../../db/companies';
import type { Actor } from './actors';
import { disconnect, rooms } from '../realtime/announcements';
import type { Context } from '../context';
import { batchedLookUp, isInList } from '../database/queries';
import { fault } from '../errors';
import { randomToken, sha256 } from './secrets';

const IDLE_LIFETIME = 90 * DAY;
/** Use is recorded this coarsely so that reading stays a read. */
const USE_PRECISION = HOUR;

const sessionByHash = batchedLookUp((db) =>
  db
    .select({
      sessionId: sessions.id,
      key: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
      userId: users.id,
      role: users.role,
      companyId: users.companyId,
      companyVerified: companies.verified,
      deletionRequestedAt: users.deletionRequestedAt,
      suspended: sql<boolean>`coalesce(${users.suspendedAt}, ${companies.suspendedAt}) is not null`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(isInList(sessions.tokenHash, 'keys', 'text[]')),
);

export function bearerToken(header: string | undefined): string | undefined {
  return header?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function unauthenticated() {
  return fault('UNAUTHENTICATED', 'You are signed out. Sign in again.');
}

export async function findActor(context: Context, token: string | undefined): Promise<Actor | undefined> {
  if (!token) return undefined;
  const session = await sessionByHash(context, sha256(token));
  if (!session) return undefined;
  const now = context.now();
  const idle = Date.parse(now) - Date.parse(session.lastUsedAt);
  if (idle >= IDLE_LIFETIME) return undefined;
  if (idle >= USE_PRECISION) {
    await context.db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.sessionId));
  }
  return session;
}

export async function openSession(context: Context, userId: string): Promise<string> {
  const token = randomToken();
  await context.db.insert(sessions).values({ userId, tokenHash: sha256(token), lastUsedAt: context.now() });
  return token;
}

/** Ends the sessions, with their push tokens and sockets. */
export async function revokeSessions(context: Context, which: SQL): Promise<void> {
  const revoked = await context.db.delete(sessions).where(which).returning({ id: sessions.id });
  if (revoked.length > 0) context.announce(disconnect(revoked.map(({ id }) => rooms.session(id))));
}

export function revokeIdleSessions(context: Context): Promise<void> {
  return revokeSessions(context, lte(sessions.lastUsedAt, shift(context.now(), -IDLE_LIFETIME)));
}
