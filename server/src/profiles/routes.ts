import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import { disclosures, profiles } from '../db/profiles';
import { scouts } from '../db/scouts';
import { companyColumns, withLogoUrl } from '../disclosure/companies';
import { presentSeeker } from '../disclosure/gate';
import { lockOwnProfile } from '../disclosure/seekers';
import { transact, type Context } from '../platform/context';
import { ApiError, found, only } from '../platform/errors';
import { cleanPhoto } from '../platform/images/clean';
import { readImage } from '../platform/images/store';
import { newestFirst } from '../platform/http/paging';
import { route } from '../platform/http/routes';
import { findPhotoId, setPhoto } from './photos';
import { hideProfile, readProfile, saveProfile } from './profile';

const latestAccepted = sql<string | null>`(select ${scouts.id} from ${scouts}
  where ${scouts.seekerId} = ${disclosures.seekerId} and ${scouts.companyId} = ${disclosures.companyId}
    and ${scouts.status} = 'accepted' order by ${scouts.createdAt} desc limit 1)`;

function savePhoto(context: Context, userId: string, photo: Buffer | null) {
  return transact(context, async (tx) => {
    await setPhoto(tx, await lockOwnProfile(tx, userId), photo);
    return readProfile(tx, userId);
  });
}

export const profileRoutes = [
  route('GET /me/profile', ({ context, actor }) => readProfile(context, actor.userId)),
  route('PUT /me/profile', async ({ context, actor, body }) => {
    try {
      return await saveProfile(context, { userId: actor.userId, input: body });
    } catch (error) {
      // Someone who hides in a hurry is hidden, whatever else is refused.
      if (error instanceof ApiError) await transact(context, (tx) => hideProfile(tx, actor.userId, body));
      throw error;
    }
  }),
  route('POST /me/profile/hide', ({ context, actor, body }) =>
    transact(context, (tx) => hideProfile(tx, actor.userId, body)),
  ),
  route('PUT /me/photo', async ({ context, actor, body }) =>
    savePhoto(context, actor.userId, await cleanPhoto(body)),
  ),
  route('DELETE /me/photo', ({ context, actor }) => savePhoto(context, actor.userId, null)),
  route('GET /me/card', async ({ context, actor }) => {
    const profile = only(await context.db.select().from(profiles).where(eq(profiles.userId, actor.userId)));
    const beforeAcceptance = { ...profile, gone: false, cardOpen: true, frozen: null, identity: null };
    return { seeker: found(presentSeeker(context.publicUrl, beforeAcceptance, true)) };
  }),
  route('GET /me/disclosures', ({ context, actor, query }) =>
    newestFirst(
      query,
      ({ before, limit }) =>
        context.db
          .select({
            ordinal: disclosures.ordinal,
            reveal: disclosures,
            company: companyColumns,
            scoutId: latestAccepted,
          })
          .from(disclosures)
          .innerJoin(companies, eq(companies.id, disclosures.companyId))
          .where(and(eq(disclosures.seekerId, actor.userId), lt(disclosures.ordinal, before)))
          .orderBy(desc(disclosures.ordinal))
          .limit(limit),
      ({ reveal, company, scoutId }) => ({
        ...reveal,
        scoutId,
        company: withLogoUrl(context.publicUrl, company),
      }),
    ),
  ),
  route('GET /seekers/:publicCode/photo', async ({ context, actor, params, query }) =>
    readImage(context, await findPhotoId(context, actor, params.publicCode), query.size),
  ),
];
