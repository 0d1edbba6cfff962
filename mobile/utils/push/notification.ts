import type { InboxMessage } from '@job-scouting/contract/inbox';
import type { Reminder } from '@job-scouting/contract/push';

/** What a press on a notice needs. A local reminder has no Inbox item, and so no `id`. */
export type NotificationLink = Partial<Pick<InboxMessage, 'id' | 'read' | 'url' | 'target' | 'targetId'>>;

export interface Wording {
  /** Leave out whatever someone who sits nearby should not read. */
  discreet: boolean;
}

/** Shows notices outside the app's screens. Nothing here fails: the Inbox holds every notice anyway. */
export interface Notifier {
  /** Call once, from the entry file: a press can be what starts the app. */
  start(): void;
  askPermission(): Promise<void>;
  show(message: InboxMessage, wording: Wording): Promise<void>;
  /** Also delivers a press that came before anyone listened. Returns the function that stops listening. */
  onPress(handler: (link: NotificationLink) => void): () => void;
  /** Replaces all scheduled reminders. */
  setReminders(reminders: Reminder[], wording: Wording): Promise<void>;
  /** Removes what is shown, what is scheduled and any press that is waiting. */
  clear(): Promise<void>;
}

/** Asks the server for notices and reminders while the app is closed. */
export interface BackgroundCheck {
  /** Call once, from the entry file: the system runs the task with no screen and no store. */
  define(readAccount: () => Promise<({ token: string } & Wording) | undefined>): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}
