import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { paneTexts } from '@/constants/texts/panes';
import type { StackParams, TabParams } from './routes';

/** The tabs that show their list beside what it opens, and what stands there until then. */
export const LIST_TABS: Partial<Record<keyof TabParams, EmptyStateProps>> = {
  Search: { icon: 'person-outline', ...paneTexts.card },
  Favorites: { icon: 'person-outline', ...paneTexts.card },
  Scouts: { icon: 'chatbubbles-outline', ...paneTexts.chat },
};

const HOME_LISTS: Partial<Record<keyof StackParams, keyof TabParams>> = {
  SeekerCard: 'Search',
  ScoutForm: 'Search',
  Notes: 'Search',
  InterviewForm: 'Scouts',
  Scout: 'Scouts',
  Chat: 'Scouts',
};

/** For a screen that can stand beside a list: the list that a link to it shows. */
export const homeListOf = (screen: string | undefined) => HOME_LISTS[screen as keyof StackParams];
