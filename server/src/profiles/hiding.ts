import { companyKey } from '@job-scouting/contract/company-names';
import { LIMITS } from '@job-scouting/contract/limits';
import type { HiddenName } from '@job-scouting/contract/privacy';
import { and, eq, sql } from 'drizzle-orm';
import { hidingTexts, isEmployerText } from '../db/hiding';
import { rebuildHidings } from '../disclosure/hidings';
import { nameIndexOf } from '../disclosure/name-index';
import { lockOwnProfile } from '../disclosure/seekers';
import type { Context, Transaction } from '../platform/context';
import { givenRows } from '../platform/database/json';
import { isInList, param, prepared } from '../platform/database/queries';
import { found, invalid, only } from '../platform/errors';
import { indexProfiles } from './search-entry';

const nameColumns = { id: hidingTexts.id, name: hidingTexts.text };

const namesOf = (seekerId: string) =>
  and(eq(hidingTexts.seekerId, seekerId), eq(hidingTexts.because, 'name'));

export function readHiddenNames({ db }: Context, seekerId: string): Promise<HiddenName[]> {
  return db.select(nameColumns).from(hidingTexts).where(namesOf(seekerId)).orderBy(hidingTexts.ordinal);
}

/** A name that is already there, in any spelling, is returned as it was. */
export async function addHiddenName(tx: Transaction, seekerId: string, name: string): Promise<HiddenName> {
  await lockOwnProfile(tx, seekerId);
  const names = await readHiddenNames(tx, seekerId);
  const same = names.find((other) => companyKey(other.name) === companyKey(name));
  if (same) return same;
  if (names.length >= LIMITS.hiddenNames)
    throw invalid({ name: `You can hide from at most ${LIMITS.hiddenNames} names. Remove one first.` });
  const added = await tx.db
    .insert(hidingTexts)
    .values({ seekerId, because: 'name', text: name, ...nameIndexOf(name) })
    .returning(nameColumns);
  await rebuildHidings(tx, [seekerId], 'name');
  await indexProfiles(tx, [seekerId]);
  return only(added);
}

export async function removeHiddenName(tx: Transaction, seekerId: string, id: string): Promise<void> {
  await lockOwnProfile(tx, seekerId);
  const [removed] = await tx.db
    .delete(hidingTexts)
    .where(and(namesOf(seekerId), eq(hidingTexts.id, id)))
    .returning(nameColumns);
  found(removed);
  await rebuildHidings(tx, [seekerId], 'name');
  await indexProfiles(tx, [seekerId]);
}

const saveEmployerTexts = prepared((db) => {
  const { seekerId, text, head, runs } = hidingTexts;
  const saved = db.$with('saved', {}).as(sql`
    insert into ${hidingTexts} (seeker_id, because, text, head, runs)
    select "seekerId", 'employer', text, head, runs from ${givenRows(param('texts'), { seekerId, text, head, runs })}
    on conflict (seeker_id) where ${isEmployerText}
      do update set (text, head, runs) = (excluded.text, excluded.head, excluded.runs)`);
  const isCleared = isInList(seekerId, 'cleared');
  return db.with(saved).delete(hidingTexts).where(and(isCleared, isEmployerText));
});

/** An empty text hides from nobody. */
export async function hideFromEmployers(tx: Transaction, employers: { seekerId: string; text: string }[]) {
  if (employers.length === 0) return;
  const named = employers.filter(({ text }) => text !== '');
  await saveEmployerTexts(tx.db).execute({
    texts: JSON.stringify(named.map((employer) => ({ ...employer, ...nameIndexOf(employer.text) }))),
    cleared: employers.filter(({ text }) => text === '').map(({ seekerId }) => seekerId),
  });
  const seekerIds = employers.map(({ seekerId }) => seekerId);
  await rebuildHidings(tx, seekerIds, 'employer');
}
