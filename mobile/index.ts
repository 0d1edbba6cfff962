import { registerRootComponent } from 'expo';
import App from './app/App';
import { readPushAccount } from './store/pushAccount';
import { startCrashReports } from './utils/crashReports';
import { backgroundCheck } from './utils/push/backgroundCheck';
import { notifier } from './utils/push/notifier';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
notifier.start();
backgroundCheck.define(readPushAccount);
registerRootComponent(App);
