import type { Booking, CompanyEvent } from '@job-scouting/contract/events';
import type { Page } from '@job-scouting/contract/fields';

type Node = Partial<Record<string, unknown>>;

/** What a reply has taught, as a change to any object or array of an older reply. */
export interface Correction {
  /** A reply that holds none of these texts needs no look. */
  clues: string[];
  apply: (node: Node) => void;
}

/** Every object and array in a reply. */
export function nodesOf(value: unknown): Node[] {
  return typeof value === 'object' && value !== null ? [value, ...Object.values(value).flatMap(nodesOf)] : [];
}

export const isEvent = (node: Node): node is CompanyEvent => 'seatsLeft' in node;

/** The things that several lists show: a field that only that kind has, and the fields that can change. */
const SHARED_FIELDS = Object.entries({
  seatsLeft: [
    'status',
    'myTicket',
    'seatsLeft',
    'bookedCount',
    'capacity',
    'title',
    'description',
    'mode',
    'startsAt',
    'endsAt',
    'place',
    'onlineUrl',
  ],
  verified: ['name', 'verified', 'logoUrl', 'gone', 'blocked'],
  expiresAt: ['status', 'closeReason'],
});

/** The events, companies and scouts of a reply replace their older copies. */
export function newerCopies(reply: unknown): Correction {
  const newer = new Map<unknown, { node: Node; names: string[] }>();
  for (const node of nodesOf(reply)) {
    const [, names] = SHARED_FIELDS.find(([mark]) => mark in node) ?? [];
    if (names && node.id) newer.set(node.id, { node, names });
  }
  return {
    clues: [...newer.keys()].map(String),
    apply(older) {
      const { node = {}, names = [] } = newer.get(older.id) ?? {};
      for (const name of names) {
        const differs =
          name in older && name in node && JSON.stringify(older[name]) !== JSON.stringify(node[name]);
        if (differs) older[name] = node[name];
      }
    },
  };
}

/** The whole list of bookings also says which seats are no longer held. */
export function seatsHeld({ pages }: { pages: Page<Booking>[] }): Correction | undefined {
  if (pages.at(-1)?.nextCursor) return undefined;
  const held = new Set(pages.flatMap(({ items }) => items.map(({ eventId }) => eventId)));
  return {
    clues: ['ticketCode'],
    apply(node) {
      if (isEvent(node) && node.myTicket?.status === 'booked' && !held.has(node.id)) {
        Object.assign(node, { myTicket: null, onlineUrl: null });
      }
    },
  };
}

interface Row {
  id?: string;
  eventId?: string;
  seeker?: { publicCode: string } | null;
}

/** A card, event or company that the server no longer has leaves every list. A scout outlives its seeker's card. */
export function removal(id: string): Correction {
  const isAbout = (row: Row | null) => (row?.eventId ?? row?.id ?? row?.seeker?.publicCode) === id;
  return {
    clues: [id],
    apply(node) {
      for (const [name, rows] of Object.entries(node)) {
        if (!Array.isArray(rows) || !rows.some(isAbout)) continue;
        node[name] = rows.filter((row: Row) => !isAbout(row));
        if (typeof node.total === 'number' && !node.totalCapped) node.total--;
      }
    },
  };
}
