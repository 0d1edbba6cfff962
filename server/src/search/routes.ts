import { transact } from '../platform/context';
import { route } from '../platform/http/routes';
import { readCard } from './cards';
import { addPass, listPasses, removePass } from './passes';
import { deleteSavedSearch, listSavedSearches, markSearchSeen, saveSearch } from './saved-searches';
import { searchSeekers } from './search';
import { suggestHeldSkills, suggestListedSkills } from './skills';

export const searchRoutes = [
  route('GET /seekers', ({ context, actor, query }) => searchSeekers(context, actor, query)),
  route('GET /seekers/:publicCode', ({ context, actor, params }) =>
    readCard(context, actor, params.publicCode),
  ),
  route('GET /skills', async ({ context, actor: { companyId }, query }) => ({
    items: companyId
      ? await suggestHeldSkills(context, companyId, query.q)
      : suggestListedSkills(context, query.q),
  })),
  route('GET /passes', ({ context, actor, query }) => listPasses(context, actor, query)),
  route('PUT /passes/:publicCode', ({ context, actor, params }) =>
    transact(context, (tx) => addPass(tx, actor.companyId, params.publicCode)),
  ),
  route('DELETE /passes/:publicCode', ({ context, actor, params }) =>
    transact(context, (tx) => removePass(tx, actor.companyId, params.publicCode)),
  ),
  route('GET /company/searches', ({ context, actor, query }) => listSavedSearches(context, actor, query)),
  route('POST /company/searches', ({ context, actor, body }) => saveSearch(context, actor, body)),
  route('DELETE /company/searches/:id', ({ context, actor, params }) =>
    deleteSavedSearch(context, actor, params.id),
  ),
  route('POST /company/searches/:id/seen', ({ context, actor, params }) =>
    markSearchSeen(context, actor, params.id),
  ),
];
