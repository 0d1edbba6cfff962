/** What can change. The comment says what identifies one thing of the topic. */
export const TOPICS = [
  'me',
  'profile',
  'blocks',
  'hiddenFrom',
  'disclosures',
  'members',
  'signature',
  'positions',
  'passes',
  'searches',
  /** The Inbox and its count. */
  'inbox',
  /** The Inbox's rows alone. */
  'notices',
  /** The company's id. */
  'company',
  /** The event's id. */
  'events',
  /** The public code. */
  'seekers',
  /** The public code. */
  'notes',
  /** The public code for a company, and the company's id for a seeker. */
  'favorites',
  /** The scout's id. */
  'scouts',
  /** The scout's id. Its latest message, and nothing else of it. */
  'messages',
  /** The scout's id. Its stage and owner. */
  'hiring',
  /** The scout's id. */
  'interviews',
] as const;
export type Topic = (typeof TOPICS)[number];

/** Without an id, anything of the topic may have changed. */
export interface Change {
  type: Topic;
  id?: string;
}

/** One thing of a topic, as the server announces it and as a query follows it. */
export const one = (type: Topic, id: string) => ({ type, id });

/** A change so frequent that it brings its new value, and no client has to ask. Never a profile or a text. */
export type Patch =
  | { patch: 'card'; publicCode: string; marks: { favorite?: boolean; seen?: boolean; passed?: boolean } }
  | { patch: 'chat'; scoutId: string; unreadBefore: number; unreadCount: number }
  | { patch: 'inbox'; unreadInbox: number; readIds: string[] };

const PATCHED_TOPICS: Record<Patch['patch'], Topic> = { card: 'seekers', chat: 'scouts', inbox: 'inbox' };

export interface Changed {
  /** The lists that the two below touch, for a client that fetches whole lists again. */
  topics: Topic[];
  changes: Change[];
  patches: Patch[];
}

const WIDER_TOPICS: Partial<Record<Topic, Topic>> = {
  messages: 'scouts',
  hiring: 'scouts',
  notices: 'inbox',
};

/** The payload of a `changed` event. */
export function describeChanges(...what: (Topic | Change | Patch)[]): Changed {
  const all = what.map((each) => (typeof each === 'string' ? { type: each } : each));
  const changes = all.filter((each) => 'type' in each);
  const patches = all.filter((each) => 'patch' in each);
  const topics = all.map((each) =>
    'patch' in each ? PATCHED_TOPICS[each.patch] : (WIDER_TOPICS[each.type] ?? each.type),
  );
  return { topics: [...new Set(topics)], changes, patches };
}
