import type { SignInFailure } from '@job-scouting/contract/accounts';
import type { ScoutStatus } from '@job-scouting/contract/scout-states';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type MyAreaTab = 'favorites' | 'bookings' | 'scouts';
export type FavoritesFilter = 'all' | 'interested' | 'unscouted';

export type TabParams = {
  Home: undefined;
  Companies: undefined;
  Events: undefined;
  MyArea: { tab?: MyAreaTab } | undefined;
  Dashboard: undefined;
  /** `saved` is the id of a saved search to run. */
  Search: { saved?: string } | undefined;
  Favorites: { filter?: FavoritesFilter } | undefined;
  Scouts: { status?: ScoutStatus } | undefined;
  Inbox: undefined;
};

export type StackParams = {
  /** `qrCode` is a validated code that the sign-up will be tagged with. */
  Welcome: { qrCode?: string; failure?: SignInFailure } | undefined;
  SignInReturn: { code?: string; state?: string; error?: string } | undefined;
  QrScan: undefined;
  QrCode: { code: string };
  RoleCheck: undefined;
  Operator: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  Browser: { url: string };
  Company: { id: string };
  Event: { id: string };
  Scout: { id: string };
  /** The scout's id. */
  Chat: { id: string };
  Profile: undefined;
  Privacy: undefined;
  OwnCard: undefined;
  Disclosures: undefined;
  Blocks: undefined;
  SeekerCard: { publicCode: string };
  Passes: undefined;
  ScoutForm: { publicCode: string };
  Notes: { publicCode: string };
  /** The scout's id. */
  InterviewForm: { id: string };
  Positions: undefined;
  /** Without an id, a new position, which `scoutId` fills from that scout. */
  PositionEditor: { id?: string; scoutId?: string } | undefined;
  CompanyEditor: undefined;
  CompanyEvents: undefined;
  /** Without an id, a new event. */
  EventEditor: { id?: string } | undefined;
  Attendees: { id: string };
  Colleagues: undefined;
};

type AllParams = StackParams & TabParams;

/** A tab reaches the stack's screens through its own `navigation`, so one type serves both. */
export interface ScreenProps<Name extends keyof AllParams> {
  route: RouteProp<AllParams, Name>;
  navigation: NativeStackNavigationProp<AllParams, Name>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends StackParams {}
  }
}
