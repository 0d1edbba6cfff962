export { toastNotifier as notifier } from './toastNotifier';
