import type { SeekerFile } from '@job-scouting/contract/moderation/subjects';
import { eq, getTableColumns } from 'drizzle-orm';
import { profiles } from '../db/profiles';
import { photoOnShow } from '../disclosure/operators';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { readImage } from '../platform/images/store';

/** Hidden or not, since hiding must be no way out of a report. */
async function profileWithCode({ db }: Context, publicCode: string) {
  const [profile] = await db
    .select({ ...getTableColumns(profiles), photoId: photoOnShow })
    .from(profiles)
    .where(eq(profiles.publicCode, publicCode));
  return found(profile);
}

export async function readSeekerFile(context: Context, publicCode: string): Promise<SeekerFile> {
  const profile = await profileWithCode(context, publicCode);
  return { ...profile, hasPhoto: profile.photoId !== null };
}

export async function readPhoto(context: Context, publicCode: string) {
  const { photoId } = await profileWithCode(context, publicCode);
  return readImage(context, found(photoId));
}
