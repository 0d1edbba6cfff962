import { accountRoutes } from './accounts/routes';
import { blockRoutes } from './blocks/routes';
import { chatRoutes } from './chat/routes';
import { noticeUnreadMessages } from './chat/unread-notices';
import { colleagueRoutes } from './colleagues/routes';
import { companyKeysBackfill } from './companies/name-keys';
import { companyRoutes } from './companies/routes';
import { purgeOverdue } from './deletion/purge';
import { deletionRoutes } from './deletion/routes';
import { checkedNamesBackfill, hidingsBackfill } from './disclosure/backfills';
import { endEvents } from './events/hosting';
import { remindGuests } from './events/reminders';
import { eventRoutes } from './events/routes';
import { deleteOldViews } from './favorites/reach';
import { favoriteRoutes } from './favorites/routes';
import { remindOfInterviews } from './hiring/reminders';
import { hiringRoutes } from './hiring/routes';
import { homeRoutes } from './home/routes';
import { inboxRoutes } from './inbox/routes';
import { moderationRoutes } from './moderation/routes';
import type { Backfill } from './platform/database/backfills';
import { serviceRoutes } from './platform/http/service-routes';
import { positionRoutes } from './positions/routes';
import { hidingRoutes } from './profiles/hiding-routes';
import { profileRoutes } from './profiles/routes';
import { pushRoutes } from './push/routes';
import { searchIndexBackfill } from './profiles/search-entry';
import { indexWaitingTokens } from './profiles/waiting-tokens';
import { qrRoutes } from './qr/routes';
import { reportRoutes } from './reports/routes';
import { closeOrphanedThreads } from './scouts/endings';
import { expireScouts, warnOfExpiry } from './scouts/expiry';
import { scoutRoutes } from './scouts/routes';
import { mergeThinEras } from './search/merging-eras';
import { searchRoutes } from './search/routes';

export const featureRoutes = [
  serviceRoutes,
  accountRoutes,
  inboxRoutes,
  pushRoutes,
  profileRoutes,
  hidingRoutes,
  blockRoutes,
  companyRoutes,
  colleagueRoutes,
  searchRoutes,
  favoriteRoutes,
  scoutRoutes,
  positionRoutes,
  chatRoutes,
  hiringRoutes,
  eventRoutes,
  homeRoutes,
  qrRoutes,
  reportRoutes,
  moderationRoutes,
  deletionRoutes,
].flat();

export const featureJobs = {
  expireScouts,
  warnOfExpiry,
  noticeUnreadMessages,
  remindGuests,
  remindOfInterviews,
  endEvents,
  deleteOldViews,
  purgeOverdue,
  mergeThinEras,
};

export const quickFeatureJobs = { indexWaitingTokens };

/** Run in this order, before the first request. */
export const featureBackfills: Backfill[] = [
  companyKeysBackfill,
  checkedNamesBackfill,
  hidingsBackfill,
  searchIndexBackfill,
  closeOrphanedThreads,
];
