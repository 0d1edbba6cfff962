import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const PRESS = 1;
export const [NOT_ASKED, DENIED, ALLOWED] = [-1, 0, 1];

const fresh = () => ({
  permission: NOT_ASKED,
  /** What the person answers when asked. */
  answer: ALLOWED,
  channels: new Map(),
  shown: new Map(),
  scheduled: new Map(),
  launchedBy: null,
});

/** What the phone's notification centre holds. Import this before the app. */
export const centre = fresh();
beforeEach(() => void Object.assign(centre, fresh()));

const settings = () => ({ authorizationStatus: centre.permission });

// Only the native half is replaced, so Notifee's own checks run on every call.
NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  async requestPermission() {
    if (centre.permission === NOT_ASKED) centre.permission = centre.answer;
    return settings();
  },
  getNotificationSettings: async () => settings(),
  getInitialNotification: async () => centre.launchedBy && { notification: centre.launchedBy },
  createChannel: async (channel) => centre.channels.set(channel.id, channel),
  displayNotification: async (notification) => centre.shown.set(notification.id, notification),
  createTriggerNotification: async (notification, trigger) =>
    centre.scheduled.set(notification.id, { ...notification, trigger }),
  cancelTriggerNotifications: async () => centre.scheduled.clear(),
  async cancelAllNotifications() {
    centre.scheduled.clear();
    centre.shown.clear();
  },
};

export function pressNotification(notification) {
  const event = { type: PRESS, detail: { notification } };
  return act(async () => DeviceEventEmitter.emit('app.notifee.notification-event', event));
}
