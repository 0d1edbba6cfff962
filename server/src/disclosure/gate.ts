import type { Identity, Seeker } from '@job-scouting/contract/profiles';
import { OPEN_STATUSES } from '@job-scouting/contract/scout-states';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isOneOf } from '../db/columns';
import { identities } from '../db/identity';
import { blocks, disclosures, profiles } from '../db/profiles';
import { scouts } from '../db/scouts';

type Value = SQLWrapper | string;

export function hasBlocked(seekerId: Value, companyId: Value): SQL<boolean> {
  return sql`exists (select from ${blocks} where ${blocks.seekerId} = ${seekerId} and ${blocks.companyId} = ${companyId})`;
}

const revealedTo = (companyId: Value) =>
  sql`${disclosures.seekerId} = ${profiles.userId} and ${disclosures.companyId} = ${companyId} and ${disclosures.revokedAt} is null`;

export const isGone = (companyId: Value) =>
  sql`(${profiles.deletionRequested} or ${hasBlocked(profiles.userId, companyId)})`;

/** Whether the company may open the card of the `profiles` row in the query. */
export function canOpenCard(companyId: Value, now: Value): SQL<boolean> {
  return sql`(not ${isGone(companyId)} and (${profiles.visible}
    or exists (select from ${disclosures} where ${revealedTo(companyId)})
    or exists (select from ${scouts} where ${scouts.seekerId} = ${profiles.userId} and ${scouts.companyId} = ${companyId}
      and ${isOneOf(scouts.status, OPEN_STATUSES)} and ${scouts.expiresAt} > ${now})))`;
}

export const publicColumns = {
  // First, because Drizzle takes a null in the first column to mean that a left join found no row.
  publicCode: profiles.publicCode,
  photoId: profiles.photoId,
  gradYear: profiles.gradYear,
  jobTypes: profiles.jobTypes,
  areas: profiles.areas,
  skills: profiles.skills,
  intro: profiles.intro,
  schoolOrEmployer: profiles.schoolOrEmployer,
};
type PublicRow = Pick<typeof profiles.$inferSelect, keyof typeof publicColumns>;

/** What `presentSeeker` needs, selected beside any query that has `profiles` in it. */
export function gatedColumns(companyId: Value, now: Value) {
  const identity = sql`select json_build_object('fullName', ${identities.fullName}, 'email', ${identities.email}, 'phone', ${identities.phone})
    from ${disclosures} join ${identities} on ${identities.userId} = ${disclosures.seekerId} where ${revealedTo(companyId)}`;
  // Each is wrapped once more, because Drizzle drops table names at the top level of a selection.
  return {
    ...publicColumns,
    gone: sql<boolean>`${isGone(companyId)}`,
    cardOpen: sql<boolean>`${canOpenCard(companyId, now)}`,
    identity: sql<Identity | null>`(${identity})`,
  };
}

export interface GatedRow extends PublicRow {
  gone: boolean;
  cardOpen: boolean;
  identity: Identity | null;
}

export function publicFields(publicUrl: string, row: PublicRow): Seeker {
  const { publicCode, photoId, gradYear, jobTypes, areas, skills, intro, schoolOrEmployer } = row;
  const photoUrl = photoId && `${publicUrl}/seekers/${publicCode}/photo?v=${photoId}`;
  return { publicCode, photoUrl, gradYear, jobTypes, areas, skills, intro, schoolOrEmployer };
}

/** Every seeker that a company receives is built here. Null is a deleted seeker, or one who blocked it. */
export function presentSeeker(
  publicUrl: string,
  row: GatedRow | null,
  companyVerified: boolean,
): Seeker | null {
  if (!row || row.gone) return null;
  const fields = publicFields(publicUrl, row);
  if (row.identity) return { ...fields, ...row.identity };
  if (row.cardOpen && companyVerified) return fields;
  // Anyone can claim to be a recruiter, so an unverified company gets nothing that could identify.
  const cautious = { ...fields, photoUrl: null, intro: '', schoolOrEmployer: '' };
  return row.cardOpen ? cautious : { ...cautious, gradYear: null, jobTypes: [], areas: [], skills: [] };
}
