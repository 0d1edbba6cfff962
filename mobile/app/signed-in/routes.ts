import type { ScreenTable } from '../navigation/tables';
import { qrScreens } from '../qr/routes';
import ChatScreen from './chat/ChatScreen';
import CompanyScreen from './companies/CompanyScreen';
import EventScreen from './events/EventScreen';
import BrowserScreen from './inbox/BrowserScreen';
import ScoutScreen from './scouts/ScoutScreen';
import SettingsScreen from './settings/SettingsScreen';

/** For every account, with a role or without. */
export const accountScreens: ScreenTable = { Settings: SettingsScreen, Browser: BrowserScreen, ...qrScreens };

/** For seekers and recruiters alike. */
export const memberScreens: ScreenTable = {
  ...accountScreens,
  Company: CompanyScreen,
  Event: EventScreen,
  Scout: ScoutScreen,
  Chat: ChatScreen,
};
