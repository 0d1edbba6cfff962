import { eventsForHome, listEvents } from '../events/lists';
import { route } from '../platform/http/routes';
import { readQuota } from '../scouts/sending';
import { readCounts, readScoutTotals } from './counts';
import { featuredCompanies } from './featured';

const SHOWN = 5;

export const homeRoutes = [
  route('GET /me/counts', ({ context, actor }) => readCounts(context, actor)),
  route('GET /me/home', async ({ context, actor }) => ({
    ...(await readCounts(context, actor)),
    upcomingEvents: await eventsForHome(context, actor, SHOWN),
    featuredCompanies: await featuredCompanies(context, actor.userId, SHOWN),
  })),
  route('GET /company/dashboard', async ({ context, actor }) => ({
    ...(await readScoutTotals(context, actor.companyId)),
    upcomingEvents: (await listEvents(context, actor, { limit: SHOWN, companyId: actor.companyId })).items,
    quota: await readQuota(context, actor.companyId),
  })),
];
