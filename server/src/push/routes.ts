import { route } from '../platform/http/routes';
import { listPushes } from './notices';
import { listReminders } from './reminders';

export const pushRoutes = [
  route('GET /push/notices', ({ context, actor, query }) => listPushes(context, actor.userId, query.since)),
  route('GET /push/reminders', ({ context, actor }) => listReminders(context, actor)),
];
