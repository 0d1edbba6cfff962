import { counts, dashboard, seekerHome } from '@job-scouting/contract/home';
import { listEvents } from '../events/reading';
import { route } from '../platform/http/routes';
import { readQuota } from '../scouts/sending';
import { readCounts, readScoutTotals } from './counts';
import { featuredCompanies } from './featured';

const SHOWN = 5;

export const homeRoutes = [
  route(
    'GET /me/counts',
    { summary: 'Badge and tab counts', access: 'account', reply: counts },
    ({ context, actor }) => readCounts(context, actor),
  ),
  route(
    'GET /me/home',
    { summary: "A seeker's Home", access: 'seeker', reply: seekerHome },
    async ({ context, actor }) => ({
      ...(await readCounts(context, actor)),
      upcomingEvents: (await listEvents(context, actor, { limit: SHOWN })).items,
      featuredCompanies: await featuredCompanies(context, actor.userId, SHOWN),
    }),
  ),
  route(
    'GET /company/dashboard',
    { summary: "Your company's scouts, chats and events", access: 'recruiter', reply: dashboard },
    async ({ context, actor }) => ({
      ...(await readScoutTotals(context, actor.companyId)),
      upcomingEvents: (await listEvents(context, actor, { limit: SHOWN, companyId: actor.companyId })).items,
      quota: await readQuota(context, actor.companyId),
    }),
  ),
];
