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
    OwnCard: OwnCardScreen,
    Disclosures: DisclosuresScreen,
    Blocks: BlocksScreen,
  },
  menu: [
    { screen: 'Profile', icon: 'person-outline' },
    { screen: 'OwnCard', icon: 'eye-outline' },
    { screen: 'Disclosures', icon: 'lock-open-outline' },
    { screen: 'Blocks', icon: 'ban-outline' },
  ],
  useDisplayName: () => useProfileQuery().data?.fullName,
};

export default seekerRoutes;
