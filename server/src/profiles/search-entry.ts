import { eq } from 'drizzle-orm';
import { searchEntries, type profiles } from '../db/profiles';
import type { Work } from '../platform/context';

export const tag = {
  jobType: (id: string) => `j:${id}`,
  area: (id: string) => `a:${id}`,
  gradYear: (year: number) => `y:${year}`,
  skill: (key: string) => `s:${key}`,
};

export async function syncSearchEntry(work: Work, profile: typeof profiles.$inferSelect): Promise<void> {
  await work.db.delete(searchEntries).where(eq(searchEntries.seekerId, profile.userId));
  if (!profile.visible) return;
  const tags = [
    ...profile.jobTypes.map(tag.jobType),
    ...profile.areas.map(tag.area),
    ...profile.skillKeys.map(tag.skill),
    ...(profile.gradYear === null ? [] : [tag.gradYear(profile.gradYear)]),
  ];
  await work.db.insert(searchEntries).values({ seekerId: profile.userId, ordinal: profile.ordinal, tags });
}
