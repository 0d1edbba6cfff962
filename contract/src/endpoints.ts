import { accountEndpoints } from './endpoints/accounts';
import { chatEndpoints } from './endpoints/chat';
import { colleagueEndpoints } from './endpoints/colleagues';
import { companyEndpoints } from './endpoints/companies';
import { deletionEndpoints } from './endpoints/deletion';
import { eventEndpoints } from './endpoints/events';
import { favoriteEndpoints } from './endpoints/favorites';
import { hiringEndpoints } from './endpoints/hiring';
import { homeEndpoints } from './endpoints/home';
import { inboxEndpoints } from './endpoints/inbox';
import { moderationEndpoints } from './endpoints/moderation';
import { positionEndpoints } from './endpoints/positions';
import { privacyEndpoints } from './endpoints/privacy';
import { profileEndpoints } from './endpoints/profiles';
import { pushEndpoints } from './endpoints/push';
import { qrEndpoints } from './endpoints/qr';
import { reportEndpoints } from './endpoints/reports';
import { scoutEndpoints } from './endpoints/scouts';
import { searchEndpoints } from './endpoints/search';
import { serviceEndpoints } from './endpoints/service';

/** Every REST call. The apps import only its type, so it adds nothing to their bundles. */
export const ENDPOINTS = {
  ...accountEndpoints,
  ...chatEndpoints,
  ...colleagueEndpoints,
  ...companyEndpoints,
  ...deletionEndpoints,
  ...eventEndpoints,
  ...favoriteEndpoints,
  ...hiringEndpoints,
  ...homeEndpoints,
  ...inboxEndpoints,
  ...moderationEndpoints,
  ...positionEndpoints,
  ...privacyEndpoints,
  ...profileEndpoints,
  ...pushEndpoints,
  ...qrEndpoints,
  ...reportEndpoints,
  ...scoutEndpoints,
  ...searchEndpoints,
  ...serviceEndpoints,
};

export type Endpoints = typeof ENDPOINTS;

/** A method and a path, such as `GET /scouts/:id`. */
export type Endpoint = keyof Endpoints;
