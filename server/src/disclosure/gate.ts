import type { Identity, PublicFields, Seeker } from '@job-scouting/contract/profiles';
import { OPEN_STATUSES } from '@job-scouting/contract/scout-states';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isOneOf } from '../db/columns';
import { companies } from '../db/companies';
import { checkedNames, hidings } from '../db/hiding';
import { identities, identityColumns } from '../db/identity';
import { blocks, disclosures, frozenCards, profiles, type ProfileRow } from '../db/profiles';
import { scouts } from '../db/scouts';
import { jsonRow } from '../platform/database/json';

// A condition that takes no seeker is about the `profiles` row in the query.

export type Value = SQLWrapper | string;

/** Under another name, since the id may be a column of an outer `companies`. */
const ofCompany = (companyId: Value, fact: 'verified' | 'suspended_at is not null') =>
  sql`(select viewer.${sql.raw(fact)} from ${companies} as viewer where viewer.id = ${companyId})`;

const isSuspended = (companyId: Value) => ofCompany(companyId, 'suspended_at is not null');

export function hasBlocked(seekerId: Value, companyId: Value): SQL<boolean> {
  return sql`exists (select from ${blocks} where ${blocks.seekerId} = ${seekerId} and ${blocks.companyId} = ${companyId})`;
}

/**
 * Whether an employer, an entry under "Hide me from" or a block hides the seeker from this company, whatever
 * their switch says. An unverified company's name plays no part, or renaming would test where people work.
 */
export function hidesFrom(seekerId: Value, companyId: Value): SQL<boolean> {
  const itsNames = sql`array(select ${checkedNames.nameKey} from ${checkedNames} where ${checkedNames.companyId} = ${companyId})`;
  // `offset 0` keeps it one index look-up for each row, where the planner might hash the whole table.
  return sql`exists (select from ${hidings} where ${hidings.seekerId} = ${seekerId}
    and (not ${ofCompany(companyId, 'verified')} or ${hidings.nameKey} = any(${itsNames})) offset 0)`;
}

/** Visible to companies in general. */
export const isSearchable: SQL<boolean> = sql`(${profiles.visible} and not ${profiles.suspended})`;

/** Whether a seeker who `isSearchable` is visible to this company. It does not read `profiles`. */
export function mayFind(seekerId: Value, companyId: Value): SQL<boolean> {
  return sql`not (${isSuspended(companyId)} or ${hasBlocked(seekerId, companyId)} or ${hidesFrom(seekerId, companyId)})`;
}

export function isVisibleTo(companyId: Value): SQL<boolean> {
  return sql`(${isSearchable} and ${mayFind(profiles.userId, companyId)})`;
}

/** Whether the company sees this seeker as "Deleted user". */
export function isGone(companyId: Value): SQL<boolean> {
  return sql`(${profiles.deletionRequested} or ${isSuspended(companyId)} or ${hasBlocked(profiles.userId, companyId)})`;
}

export function hasRevealed(seekerId: Value, companyId: Value): SQL<boolean> {
  return sql`exists (select from ${disclosures} where ${disclosures.seekerId} = ${seekerId}
    and ${disclosures.companyId} = ${companyId} and ${disclosures.revokedAt} is null)`;
}

export function revealStands(companyId: Value): SQL<boolean> {
  return sql`(not ${isGone(companyId)} and ${hasRevealed(profiles.userId, companyId)})`;
}

export function isOpenScout(
  now: Value,
  scout: Record<'status' | 'expiresAt', SQLWrapper> = scouts,
): SQL<boolean> {
  return sql`${isOneOf(scout.status, OPEN_STATUSES)} and ${scout.expiresAt} > ${now}`;
}

/** Under another name, since the company's id may be a column of an outer `scouts`. */
const held = alias(scouts, 'held');

/** Whether the company gets the card of a seeker who is not gone. */
function showsCard(companyId: Value, now: Value): SQL<boolean> {
  return sql`((${isSearchable} and not ${hidesFrom(profiles.userId, companyId)})
    or ${hasRevealed(profiles.userId, companyId)}
    or exists (select from ${scouts} as ${held}
      where ${and(eq(held.seekerId, profiles.userId), eq(held.companyId, companyId), isOpenScout(now, held))}))`;
}

export function canOpenCard(companyId: Value, now: Value): SQL<boolean> {
  return sql`(not ${isGone(companyId)} and ${showsCard(companyId, now)})`;
}

/** Notes follow the card, and one written during a reveal goes out of reach with the name. */
export function isNoteInReach(companyId: Value, now: Value, writtenDuringReveal: SQLWrapper): SQL<boolean> {
  return sql`(case when ${writtenDuringReveal} then ${revealStands(companyId)} else ${canOpenCard(companyId, now)} end)`;
}

export function cardColumnsOf<Table extends typeof profiles | typeof frozenCards>(
  table: Table,
): Pick<Table, keyof Card> {
  const { photoId, photoAfterAccept, gradYear, schoolOrEmployer, jobTypes, areas, skills, intro } = table;
  return { photoId, photoAfterAccept, gradYear, schoolOrEmployer, jobTypes, areas, skills, intro };
}

type Card = Omit<typeof frozenCards.$inferSelect, 'seekerId' | 'companyId'>;

export const CARD_FIELDS = Object.keys(cardColumnsOf(profiles)) as (keyof Card)[];

/** What `presentSeeker` needs of the `profiles` row in the query. */
export function gatedColumns(companyId: Value, now: Value) {
  const { userId, publicCode } = profiles;
  const isFrozen = and(eq(frozenCards.seekerId, userId), eq(frozenCards.companyId, companyId));
  const isRevealed = and(eq(identities.userId, userId), hasRevealed(userId, companyId));
  return {
    publicCode,
    ...cardColumnsOf(profiles),
    // Wrapped once more, because Drizzle drops table names at the top level of a selection.
    gone: sql<boolean>`${isGone(companyId)}`,
    cardOpen: sql<boolean>`${showsCard(companyId, now)}`,
    frozen: jsonRow(cardColumnsOf(frozenCards), frozenCards, isFrozen),
    identity: jsonRow(identityColumns, identities, isRevealed),
  };
}

export interface GatedRow extends Card {
  publicCode: string;
  /** Overrules all the rest. */
  gone: boolean;
  cardOpen: boolean;
  frozen: Card | null;
  identity: Identity | null;
}

/** The photo on the card that this company gets. */
export function shownPhotoId(row: GatedRow, companyVerified: boolean): string | null {
  if (row.gone || !row.cardOpen) return null;
  const { photoId, photoAfterAccept } = row.frozen ?? row;
  return row.identity || (companyVerified && !photoAfterAccept) ? photoId : null;
}

/**
 * Every seeker that a company receives is built here. Null is a deleted seeker, or one who blocked it.
 * Each step lists what it lets pass, so a new field must be given an empty value, and keeps it until listed.
 */
export function presentSeeker(
  publicUrl: string,
  row: GatedRow | null,
  companyVerified: boolean,
): Seeker | null {
  if (!row || row.gone) return null;
  const { publicCode, identity } = row;
  const seeker: PublicFields = {
    publicCode,
    photoUrl: null,
    gradYear: null,
    jobTypes: [],
    areas: [],
    skills: [],
    intro: '',
    schoolOrEmployer: '',
  };
  const show = (fields: Partial<Seeker>): Seeker => Object.assign(seeker, fields);
  if (!row.cardOpen) return seeker;

  const { gradYear, jobTypes, areas, skills, intro, schoolOrEmployer } = row.frozen ?? row;
  show({ gradYear, jobTypes, areas, skills });
  // Anyone can claim to be a recruiter, so an unverified company gets nothing that could identify.
  if (!companyVerified && !identity) return seeker;

  const photoId = shownPhotoId(row, companyVerified);
  show({ intro, schoolOrEmployer, photoUrl: photoUrlOf(publicUrl, { publicCode, photoId }) });
  if (!identity) return seeker;

  return show({ fullName: identity.fullName, email: identity.email, phone: identity.phone });
}

export function photoUrlOf(
  publicUrl: string,
  { publicCode, photoId }: Pick<ProfileRow, 'publicCode' | 'photoId'>,
) {
  return photoId && `${publicUrl}/seekers/${publicCode}/photo?v=${photoId}`;
}
