import type { RoleRoutes } from '@/app/navigation/tables';
import { useProfileQuery } from '@/store/api/profile';
import { inboxTab } from '../inbox/tab';
import CompaniesScreen from './companies/CompaniesScreen';
import EventsScreen from './events/EventsScreen';
import HomeScreen from './home/HomeScreen';
import MyAreaScreen from './my-area/MyAreaScreen';
import BlocksScreen from './privacy/BlocksScreen';
import DisclosuresScreen from './privacy/DisclosuresScreen';
import OwnCardScreen from './privacy/OwnCardScreen';
import PrivacyScreen from './privacy/PrivacyScreen';
import ProfileScreen from './profile/ProfileScreen';

const seekerRoutes: RoleRoutes = {
  tabs: {
    Home: { screen: HomeScreen, icon: 'home-outline', activeIcon: 'home' },
    Companies: { screen: CompaniesScreen, icon: 'business-outline', activeIcon: 'business' },
    Events: { screen: EventsScreen, icon: 'calendar-outline', activeIcon: 'calendar' },
    MyArea: {
      screen: MyAreaScreen,
      icon: 'briefcase-outline',
      activeIcon: 'briefcase',
      badge: (counts) => counts.newFavorites + counts.newScouts + counts.unreadMessages,
    },
    Inbox: inboxTab,
  },
  screens: {
    Profile: ProfileScreen,
    Privacy: PrivacyScreen,
    OwnCard: OwnCardScreen,
    Disclosures: DisclosuresScreen,
    Blocks: BlocksScreen,
  },
  menu: [
    { screen: 'Profile', icon: 'person-outline' },
    { screen: 'Privacy', icon: 'shield-checkmark-outline' },
  ],
  useDisplayName: () => useProfileQuery().data?.fullName,
};

export default seekerRoutes;
