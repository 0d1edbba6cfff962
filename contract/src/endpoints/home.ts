import { counts, dashboard, seekerHome } from '../home';
import type { Declarations } from './declaration';

export const homeEndpoints = {
  'GET /me/counts': { summary: 'Badge and tab counts', access: 'account', reply: counts },
  'GET /me/home': { summary: "A seeker's Home", access: 'seeker', reply: seekerHome },
  'GET /company/dashboard': {
    summary: "Your company's scouts, chats and events",
    access: 'recruiter',
    reply: dashboard,
  },
} satisfies Declarations;
