import { registerRootComponent } from 'expo';
import App from './app/App';
import { startCrashReports } from './utils/crashReports';
import { notifier } from './utils/push/notifier';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
notifier.start();
registerRootComponent(App);
