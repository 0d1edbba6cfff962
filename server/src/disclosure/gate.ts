import type { Identity, PublicFields, Seeker } from '@job-scouting/contract/profiles';
import { OPEN_STATUSES } from '@job-scouting/contract/scout-states';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isOneOf } from '../db/columns';
import { companies } from '../db/companies';
import { checkedNames, hidings } from '../db/hiding';
import { identities, identityColumns } from '../db/identity';
import { blocks, disclosures, frozenCards, profiles, type ProfileRow } from '../db/profiles';
import { scouts } from '../db/scouts';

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

export const isOpenScout = (now: Value) =>
  sql`${isOneOf(scouts.status, OPEN_STATUSES)} and ${scouts.expiresAt} > ${now}`;

export function canOpenCard(companyId: Value, now: Value): SQL<boolean> {
  return sql`(not ${isGone(companyId)} and (
    (${isSearchable} and not ${hidesFrom(profiles.userId, companyId)})
    or ${hasRevealed(profiles.userId, companyId)}
    or exists (select from ${scouts} where ${scouts.seekerId} = ${profiles.userId}
      and ${scouts.companyId} = ${companyId} and ${isOpenScout(now)})))`;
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

function jsonOf(columns: Record<string, SQLWrapper>) {
  const pairs = Object.entries(columns).map(([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** What `presentSeeker` needs, selected beside any query that has `profiles` in it. */
export function gatedColumns(companyId: Value, now: Value) {
  const identity = sql`select ${jsonOf(identityColumns)} from ${identities}
    where ${identities.userId} = ${profiles.userId} and ${hasRevealed(profiles.userId, companyId)}`;
  const frozen = sql`select ${jsonOf(cardColumnsOf(frozenCards))} from ${frozenCards}
    where ${frozenCards.seekerId} = ${profiles.userId} and ${frozenCards.companyId} = ${companyId}`;
  // Each is wrapped once more, because Drizzle drops table names at the top level of a selection.
  return {
    // First, because Drizzle takes a null in the first column to mean that a left join found no row.
    publicCode: profiles.publicCode,
    ...cardColumnsOf(profiles),
    gone: sql<boolean>`${isGone(companyId)}`,
    cardOpen: sql<boolean>`${canOpenCard(companyId, now)}`,
    frozen: sql<Card | null>`(${frozen})`,
    identity: sql<Identity | null>`(${identity})`,
  };
}

export interface GatedRow extends Card {
  publicCode: string;
  gone: boolean;
  cardOpen: boolean;
  frozen: Card | null;
  identity: Identity | null;
}

/** The photo on the card that this company gets. */
export function shownPhotoId(row: GatedRow, companyVerified: boolean): string | null {
  const { photoId, photoAfterAccept } = row.frozen ?? row;
  return row.cardOpen && (row.identity || (companyVerified && !photoAfterAccept)) ? photoId : null;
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
