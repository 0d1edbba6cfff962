import { APP_PATH, APP_SCHEME, SIGNED_IN_PATH } from '@job-scouting/contract/addresses';
import {
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { SERVER_URL } from '@/constants/server';
import type { Audience } from './audience';
import { keepLink } from './keptLink';
import type { StackParams } from './routes';

type Paths = PathConfigMap<StackParams>;

const QR: Paths = { QrScan: 'scan', QrCode: 'qr/:code' };
// The in-app browser has no address, so that no outside link can dress a page up as the app.
const ACCOUNT: Paths = { ...QR, Settings: 'settings' };
const MEMBER: Paths = {
  ...ACCOUNT,
  Company: 'companies/:id',
  Event: 'events/:id',
  Scout: 'scouts/:id',
  Chat: 'scouts/:id/chat',
};

/** Each audience's first screen is listed first, and lies under whatever a link opens. */
const PATHS: Record<Audience, Paths> = {
  signedOut: { Welcome: '', SignInReturn: SIGNED_IN_PATH, ...QR },
  newcomer: { RoleCheck: 'role', ...ACCOUNT },
  operator: { Operator: 'operator', ...ACCOUNT },
  seeker: {
    Tabs: {
      screens: { Home: '', Companies: 'companies', Events: 'events', MyArea: 'my-area', Inbox: 'inbox' },
    },
    ...MEMBER,
    Profile: 'profile',
    Privacy: 'profile/privacy',
    OwnCard: 'profile/card',
    Disclosures: 'profile/disclosures',
    Blocks: 'profile/blocks',
  },
  recruiter: {
    Tabs: {
      screens: { Dashboard: '', Search: 'search', Favorites: 'favorites', Scouts: 'scouts', Inbox: 'inbox' },
    },
    ...MEMBER,
    SeekerCard: 'seekers/:publicCode',
    Passes: 'search/passed',
    ScoutForm: 'seekers/:publicCode/scout',
    Notes: 'seekers/:publicCode/notes',
    InterviewForm: 'scouts/:id/interview',
    CompanyEditor: 'company',
    Positions: 'company/positions',
    PositionEditor: 'company/position/:id?',
    CompanyEvents: 'company/events',
    EventEditor: 'company/event/:id?',
    Attendees: 'company/event/:id/attendees',
    Colleagues: 'company/colleagues',
  },
};

/** In a browser, the app's paths lie under this one. */
const BASE = Platform.OS === 'web' ? APP_PATH.slice(0, -1) : '';

/**
 * A phone repeats the link that launched the app, which must not open again after a sign-in or sign-out.
 * Make one for each mount of the app: Android can launch it again, with a new link, in the same JavaScript.
 */
export function createLaunchLink() {
  let taken = false;
  return async () => {
    if (taken) return null;
    taken = true;
    return Linking.getInitialURL();
  };
}

function configFor(audience: Audience) {
  const screens = PATHS[audience];
  return { initialRouteName: Object.keys(screens)[0] as keyof StackParams, screens };
}

/** What opens a path, if the audience has a screen for it. */
export function actionFor(audience: Audience, path: string) {
  const config = configFor(audience);
  const state = getStateFromPath(path, config);
  return state && getActionFromState(state, config);
}

export function linkingFor(
  audience: Audience,
  takeLaunchLink: ReturnType<typeof createLaunchLink>,
  hadAccount: boolean,
): LinkingOptions<StackParams> {
  // After a sign-out, a browser's address and history hold the last account's screens, which are no links.
  const keepsLinks = audience === 'signedOut' && !(hadAccount && Platform.OS === 'web');
  return {
    prefixes: [`${APP_SCHEME}://`, `${SERVER_URL}${APP_PATH}`],
    config: configFor(audience),
    getInitialURL: takeLaunchLink,
    getStateFromPath(address, config) {
      const path = address.slice(BASE.length);
      const state = getStateFromPath(path, config);
      // On the web, the navigator also asks about its routes' own paths, which lack the base.
      if (!state && keepsLinks && address.startsWith(BASE)) void keepLink(path);
      return state;
    },
    getPathFromState: (state, config) => BASE + getPathFromState(state, config),
  };
}
