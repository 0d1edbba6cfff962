import { showToast } from '../toast';
import type { NotificationLink, Notifier } from './notification';

let handler: ((link: NotificationLink) => void) | undefined;
let waiting: NotificationLink | undefined;

export function pressed(link: NotificationLink): void {
  if (handler) handler(link);
  else waiting = link;
}

/** Notices as toasts, wherever the system's own notifications are missing or denied. */
export const toastNotifier: Notifier = {
  start() {},
  async askPermission() {},
  async setReminders() {},
  async show(message) {
    const [headline = ''] = message.title.split('\n');
    showToast('info', headline, () => pressed(message));
  },
  onPress(listener) {
    handler = listener;
    if (waiting) listener(waiting);
    waiting = undefined;
    return () => (handler = undefined);
  },
  async clear() {
    waiting = undefined;
  },
};
