import { showToast } from '../toast';
import type { NoticeLink, Notifier } from './notice';

let handler: ((link: NoticeLink) => void) | undefined;
let waiting: NoticeLink | undefined;

export function pressed(link: NoticeLink): void {
  if (handler) handler(link);
  else waiting = link;
}

/** Notices as toasts, wherever the system's own notifications are missing or denied. */
export const toastNotifier: Notifier = {
  start() {},
  async askPermission() {},
  async setReminders() {},
  async show(message) {
    showToast('info', message.title, () => pressed(message));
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
