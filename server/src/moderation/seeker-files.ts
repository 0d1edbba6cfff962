import type { SeekerFile } from '@job-scouting/contract/moderation/subjects';
import { eq } from 'drizzle-orm';
import { images } from '../db/images';
import { profiles } from '../db/profiles';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';

/** Hidden or not, since hiding must be no way out of a report. */
export async function readSeekerFile({ db }: Context, publicCode: string): Promise<SeekerFile> {
  const profile = found((await db.select().from(profiles).where(eq(profiles.publicCode, publicCode)))[0]);
  return { ...profile, hasPhoto: profile.photoId !== null };
}

export async function readPhoto({ db }: Context, publicCode: string) {
  const [photo] = await db
    .select({ bytes: images.bytes })
    .from(profiles)
    .innerJoin(images, eq(images.id, profiles.photoId))
    .where(eq(profiles.publicCode, publicCode));
  return found(photo).bytes;
}
