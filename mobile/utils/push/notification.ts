import type { InboxMessage } from '@job-scouting/contract/inbox';

/** What a press on a notice needs. A local reminder has no Inbox item, and so no `id`. */
export type NotificationLink = Partial<Pick<InboxMessage, 'id' | 'read' | 'url' | 'target' | 'targetId'>>;

export interface Reminder {
  eventId: string;
  title: string;
  /** In milliseconds since 1970. */
  at: number;
}

/** Shows notices outside the app's screens. Nothing here fails: the Inbox holds every notice anyway. */
export interface Notifier {
  /** Call once, from the entry file: a press can be what starts the app. */
  start(): void;
  askPermission(): Promise<void>;
  show(message: InboxMessage): Promise<void>;
  /** Also delivers a press that came before anyone listened. Returns the function that stops listening. */
  onPress(handler: (link: NotificationLink) => void): () => void;
  /** Replaces all scheduled reminders. */
  setReminders(reminders: Reminder[]): Promise<void>;
  /** Removes what is shown, what is scheduled and any press that is waiting. */
  clear(): Promise<void>;
}
