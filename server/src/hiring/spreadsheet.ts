import { tz } from '@date-fns/tz';
import type { CatalogEntry } from '@job-scouting/contract/catalog';
import { stringify } from 'csv-stringify/sync';
import { format } from 'date-fns/format';
import { and, desc, eq } from 'drizzle-orm';
import { scouts } from '../db/scouts';
import { presentSeeker } from '../disclosure/gate';
import { recordExport } from '../disclosure/seekers';
import type { Recruiter } from '../platform/access/actors';
import type { Transaction } from '../platform/context';
import type { Download } from '../platform/http/routes';
import { hiringColumn } from '../scouts/candidates';
import { scoutedSeeker } from '../scouts/reading';

function acceptedScouts({ db, now }: Transaction, companyId: string) {
  const { seekerId, position, respondedAt } = scouts;
  return db
    .select({ seekerId, position, respondedAt, hiring: hiringColumn, gated: scoutedSeeker(companyId, now()) })
    .from(scouts)
    .where(and(eq(scouts.companyId, companyId), eq(scouts.status, 'accepted')))
    .orderBy(desc(scouts.respondedAt));
}

/** The library marks a formula as text only at the very start of a cell, and Excel drops a phone number's leading zero. */
const asText = (cell: string) => cell.trim().replace(/^0\d+$/, "'$&");

const COLUMNS = {
  publicCode: 'Code',
  fullName: 'Name',
  email: 'E-mail',
  phone: 'Phone',
  position: 'Position',
  stage: 'Stage',
  owner: 'Owner',
  accepted: 'Accepted',
  schoolOrEmployer: 'School or last employer',
  gradYear: 'Graduation year',
  jobTypes: 'Job types',
  areas: 'Areas',
  skills: 'Skills',
};

export async function exportCandidates(tx: Transaction, actor: Recruiter): Promise<Download> {
  const recorded = new Set<string | null>(await recordExport(tx, actor.companyId));
  const rows = (await acceptedScouts(tx, actor.companyId)).map(({ gated, seekerId, ...row }) => {
    // A name that was revealed a moment after the record stays out.
    const recordedOnly = gated && { ...gated, identity: recorded.has(seekerId) ? gated.identity : null };
    return { ...row, seeker: presentSeeker(tx.publicUrl, recordedOnly, actor.companyVerified) };
  });

  const labels = (entries: CatalogEntry[], ids?: string[]) =>
    ids?.map((id) => entries.find((entry) => entry.id === id)?.label ?? id).join(', ');
  const records = rows.map(({ seeker, position, hiring, respondedAt }) => ({
    ...(seeker ?? { fullName: 'Deleted user' }),
    position,
    stage: hiring?.stage,
    owner: hiring?.ownerName,
    accepted: respondedAt && format(respondedAt, 'yyyy-MM-dd', { in: tz(tx.settings.TIME_ZONE) }),
    jobTypes: labels(tx.catalog.jobTypes, seeker?.jobTypes),
    areas: labels(tx.catalog.areas, seeker?.areas),
    skills: seeker?.skills.join(', '),
  }));
  const content = stringify(records, {
    columns: COLUMNS,
    header: true,
    // Without the mark, Excel reads the file in the system's own encoding.
    bom: true,
    quoted: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    cast: { string: asText },
  });
  return { name: 'candidates.csv', content };
}
