import type { InboxMessage } from '@job-scouting/contract/inbox';
import type { Reminder } from '@job-scouting/contract/push';
import { HOUR, shift } from '@job-scouting/contract/time';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'notificationHistory';
const MOST_KEPT = 200;

type Scheduled = Pick<Reminder, 'type' | 'targetId' | 'at'>;

/** What this phone has shown or scheduled, so that nothing alerts twice. It holds only ids and times. */
interface History {
  pushes: string[];
  reminders: Scheduled[];
}

export async function readHistory(): Promise<History> {
  const json = await AsyncStorage.getItem(KEY);
  return json ? (JSON.parse(json) as History) : { pushes: [], reminders: [] };
}

export function writeHistory({ pushes, reminders }: History): Promise<void> {
  const kept: History = {
    pushes: pushes.slice(-MOST_KEPT),
    reminders: reminders.slice(-MOST_KEPT).map(({ type, targetId, at }) => ({ type, targetId, at })),
  };
  return AsyncStorage.setItem(KEY, JSON.stringify(kept));
}

export const forgetHistory = () => AsyncStorage.removeItem(KEY);

/** A notice that is replaced and pushed again keeps its id. */
export const pushKey = ({ id, createdAt }: InboxMessage) => `${id} ${createdAt}`;

export const reminderKey = ({ type, targetId, at }: Scheduled) => `${type} ${targetId} ${at}`;

/** Whether the notice is the server's copy of that reminder. */
export function repeats({ type, targetId, createdAt }: InboxMessage, reminder: Scheduled): boolean {
  const isOnTime = reminder.at <= createdAt && createdAt < shift(reminder.at, HOUR);
  return type === reminder.type && targetId === reminder.targetId && isOnTime;
}
