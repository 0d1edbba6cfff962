import type { RoleRoutes } from '@/app/navigation/tables';
import { useOwnCompanyQuery } from '@/store/api/ownCompany';
import { inboxTab } from '../inbox/tab';
import ColleaguesScreen from './colleagues/ColleaguesScreen';
import CompanyEditorScreen from './company/CompanyEditorScreen';
import DashboardScreen from './dashboard/DashboardScreen';
import AttendeesScreen from './events/AttendeesScreen';
import CompanyEventsScreen from './events/CompanyEventsScreen';
import EventEditorScreen from './events/EventEditorScreen';
import FavoritesScreen from './favorites/FavoritesScreen';
import InterviewFormScreen from './hiring/InterviewFormScreen';
import NotesScreen from './hiring/NotesScreen';
import { COMPANY_MENU } from './menu';
import PositionEditorScreen from './positions/PositionEditorScreen';
import PositionsScreen from './positions/PositionsScreen';
import ScoutFormScreen from './scouts/ScoutFormScreen';
import ScoutsScreen from './scouts/ScoutsScreen';
import PassesScreen from './search/PassesScreen';
import SearchScreen from './search/SearchScreen';
import SeekerCardScreen from './search/SeekerCardScreen';

const recruiterRoutes: RoleRoutes = {
  tabs: {
    Dashboard: { screen: DashboardScreen, icon: 'grid-outline', activeIcon: 'grid' },
    Search: { screen: SearchScreen, icon: 'search-outline', activeIcon: 'search' },
    Favorites: { screen: FavoritesScreen, icon: 'heart-outline', activeIcon: 'heart' },
    Scouts: {
      screen: ScoutsScreen,
      icon: 'paper-plane-outline',
      activeIcon: 'paper-plane',
      badge: (counts) => counts.unreadMessages,
    },
    Inbox: inboxTab,
  },
  screens: {
    SeekerCard: SeekerCardScreen,
    Passes: PassesScreen,
    ScoutForm: ScoutFormScreen,
    Notes: NotesScreen,
    InterviewForm: InterviewFormScreen,
    Positions: PositionsScreen,
    PositionEditor: PositionEditorScreen,
    CompanyEditor: CompanyEditorScreen,
    CompanyEvents: CompanyEventsScreen,
    EventEditor: EventEditorScreen,
    Attendees: AttendeesScreen,
    Colleagues: ColleaguesScreen,
  },
  menu: [...COMPANY_MENU],
  useDisplayName: () => useOwnCompanyQuery().data?.name,
};

export default recruiterRoutes;
