import type { SeekerFile } from '@job-scouting/contract/moderation/subjects';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { frozenCards } from '../db/profiles';
import { images } from '../db/images';
import { profiles } from '../db/profiles';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';

/** The present photo, or else one that a company still has on a frozen card. */
export const photoOnShow = sql<
  string | null
>`${sql`coalesce(${profiles.photoId}, (select ${frozenCards.photoId} from ${frozenCards}
  where ${frozenCards.seekerId} = ${profiles.userId} and ${frozenCards.photoId} is not null limit 1))`}`;

/** Hidden or not, since hiding must be no way out of a report. */
export async function readSeekerFile({ db }: Context, publicCode: string): Promise<SeekerFile> {
  const profile = found(
    (
      await db
        .select({ ...getTableColumns(profiles), photoId: photoOnShow })
        .from(profiles)
        .where(eq(profiles.publicCode, publicCode))
    )[0],
  );
  return { ...profile, hasPhoto: profile.photoId !== null };
}

export async function readPhoto({ db }: Context, publicCode: string) {
  const [photo] = await db
    .select({ bytes: images.bytes })
    .from(profiles)
    .innerJoin(images, eq(images.id, photoOnShow))
    .where(eq(profiles.publicCode, publicCode));
  return found(photo).bytes;
}
