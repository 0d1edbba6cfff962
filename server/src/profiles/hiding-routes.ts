import { lockOwnProfile } from '../disclosure/seekers';
import { transact } from '../platform/context';
import { route } from '../platform/http/routes';
import { checkProfile } from './checking';
import { readHiddenFrom } from './hidden-from';
import { addHiddenName, removeHiddenName } from './hiding';
import { updateProfile } from './updating';

export const hidingRoutes = [
  route('GET /me/hidden-from', ({ context, actor }) => readHiddenFrom(context, actor.userId)),
  route('POST /me/hidden-from', ({ context, actor, body }) =>
    transact(context, (tx) => addHiddenName(tx, actor.userId, body.name)),
  ),
  route('DELETE /me/hidden-from/:id', ({ context, actor, params }) =>
    transact(context, (tx) => removeHiddenName(tx, actor.userId, params.id)),
  ),
  route('POST /me/workplace', ({ context, actor: { userId }, body: { name } }) =>
    transact(context, async (tx) => {
      await updateProfile(tx, await lockOwnProfile(tx, userId), { workplaceAnswered: true });
      if (name !== null) await addHiddenName(tx, userId, name);
    }),
  ),
  route('POST /me/profile/check', ({ context, actor, body }) => checkProfile(context, actor.userId, body)),
];
