import { pageOf } from '@job-scouting/contract/fields';
import { publicCodeParams } from '@job-scouting/contract/profiles';
import { seekerQuery, seekerResult, skillQuery, skillSuggestions } from '@job-scouting/contract/search';
import { route } from '../platform/http/routes';
import { readSeeker, searchSeekers } from './search';
import { suggestSkills } from './skills';

export const searchRoutes = [
  route(
    'GET /seekers',
    { summary: 'Talent search', access: 'recruiter', query: seekerQuery, reply: pageOf(seekerResult) },
    ({ context, actor, query }) => searchSeekers(context, actor, query),
  ),
  route(
    'GET /seekers/:publicCode',
    { summary: "A seeker's card", access: 'recruiter', params: publicCodeParams, reply: seekerResult },
    ({ context, actor, params }) => readSeeker(context, actor, params.publicCode),
  ),
  route(
    'GET /skills',
    { summary: 'Skills to search by', access: 'recruiter', query: skillQuery, reply: skillSuggestions },
    async ({ context, actor, query }) => ({ items: await suggestSkills(context, actor, query.q) }),
  ),
];
