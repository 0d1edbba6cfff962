import { and, desc, eq, lt } from 'drizzle-orm';
import { companies } from '../db/companies';
import { disclosures, profiles } from '../db/profiles';
import { companyColumns, withLogoUrl } from '../disclosure/companies';
import { gatedColumns, presentSeeker, publicColumns, publicFields } from '../disclosure/gate';
import { partyOf } from '../platform/access/actors';
import { transact } from '../platform/context';
import { found, notFound, only } from '../platform/errors';
import { cleanPhoto } from '../platform/images/clean';
import { readImage } from '../platform/images/store';
import { newestFirst } from '../platform/http/paging';
import { route } from '../platform/http/routes';
import { readProfile, savePhoto, saveProfile } from './profile';

export const profileRoutes = [
  route('GET /me/profile', ({ context, actor }) => readProfile(context, actor.userId)),
  route('PUT /me/profile', ({ context, actor, body }) =>
    transact(context, (tx) => saveProfile(tx, actor.userId, body)),
  ),
  route('PUT /me/photo', async ({ context, actor, body }) => {
    const photo = await cleanPhoto(body);
    return transact(context, (tx) => savePhoto(tx, actor.userId, photo));
  }),
  route('DELETE /me/photo', ({ context, actor }) =>
    transact(context, (tx) => savePhoto(tx, actor.userId, null)),
  ),
  route('GET /me/card', async ({ context, actor }) => {
    const rows = await context.db
      .select(publicColumns)
      .from(profiles)
      .where(eq(profiles.userId, actor.userId));
    return { seeker: publicFields(context.publicUrl, only(rows)) };
  }),
  route('GET /me/disclosures', ({ context, actor, query }) =>
    newestFirst(
      query,
      ({ before, limit }) =>
        context.db
          .select({
            ordinal: disclosures.ordinal,
            revealedAt: disclosures.revealedAt,
            revokedAt: disclosures.revokedAt,
            company: companyColumns,
          })
          .from(disclosures)
          .innerJoin(companies, eq(companies.id, disclosures.companyId))
          .where(and(eq(disclosures.seekerId, actor.userId), lt(disclosures.ordinal, before)))
          .orderBy(desc(disclosures.ordinal))
          .limit(limit),
      (row) => ({ ...row, company: withLogoUrl(context.publicUrl, row.company) }),
    ),
  ),
  route('GET /seekers/:publicCode/photo', async ({ context, actor, params, query }) => {
    const [row] = await context.db
      .select({
        owner: profiles.userId,
        seeker: gatedColumns(partyOf(actor).partyId, context.now()),
      })
      .from(profiles)
      .where(eq(profiles.publicCode, params.publicCode));
    const { owner, seeker } = found(row);
    const onCard =
      actor.companyId && presentSeeker(context.publicUrl, seeker, actor.companyVerified === true)?.photoUrl;
    if (owner !== actor.userId && !onCard) throw notFound();
    return readImage(context, found(seeker.photoId), query.size);
  }),
];
