import { notificationTexts } from '@/constants/texts/notifications';
import { formatDateTime } from '../dates';
import type { Wording } from './notification';

const { discreet: texts } = notificationTexts;

const DISCREET_TEXTS: Record<string, string> = {
  newMessage: texts.message,
  scoutExpiring: texts.expiry,
  eventReminder: texts.inADay,
  interviewInADay: texts.inADay,
  interviewInAnHour: texts.inAnHour,
};

interface Worded {
  type: string | null;
  title: string;
  dueAt?: string;
}

/** A discreet text holds nothing that came from the server, so a new type of notice is safe by default. */
export function notificationText({ type, title, dueAt }: Worded, { discreet }: Wording): string {
  if (discreet) return DISCREET_TEXTS[type ?? ''] ?? texts.notice;
  return dueAt ? notificationTexts.withTime(title, formatDateTime(dueAt)) : title;
}
