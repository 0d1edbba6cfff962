import { route } from '../platform/http/routes';
import { readSeeker, searchSeekers } from './search';
import { suggestSkills } from './skills';

export const searchRoutes = [
  route('GET /seekers', ({ context, actor, query }) => searchSeekers(context, actor, query)),
  route('GET /seekers/:publicCode', ({ context, actor, params }) =>
    readSeeker(context, actor, params.publicCode),
  ),
  route('GET /skills', async ({ context, actor, query }) => ({
    items: await suggestSkills(context, actor, query.q),
  })),
];
