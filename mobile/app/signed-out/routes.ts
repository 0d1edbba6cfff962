import type { ScreenTable } from '../navigation/tables';
import { qrScreens } from '../qr/routes';
import SignInReturnScreen from './SignInReturnScreen';
import WelcomeScreen from './WelcomeScreen';

export const signedOutScreens: ScreenTable = {
  Welcome: WelcomeScreen,
  SignInReturn: SignInReturnScreen,
  ...qrScreens,
};
