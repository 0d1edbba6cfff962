import type { Scout } from '@job-scouting/contract/scouts';
import type { ComponentProps } from 'react';
import type { GiftedChat, IMessage } from 'react-native-gifted-chat';
import { writerName, type Reader } from '@/components/scouts/party';
import { chatTexts } from '@/constants/texts/chat';
import type { Row } from '@/utils/chat/rows';

/** A message has a `row`. Without one, it is the divider or a note in `text`. */
export interface Item extends IMessage {
  row?: Row;
  isDivider?: boolean;
  /** On the first of a run of messages by one person. */
  writer?: string;
}

export type ListRef = NonNullable<ComponentProps<typeof GiftedChat<Item>>['messagesContainerRef']>;

/** Gifted Chat wants an author. Rows take their side from `delivery` instead. */
const item = (_id: string, at: string, text = ''): Item => ({
  _id,
  text,
  createdAt: Date.parse(at),
  user: { _id: 0 },
});

interface Options extends Pick<Scout, 'formerNames'> {
  companyName: string;
  reader: Reader;
  /** The divider lies above the other side's first message after this seq. */
  newAfter: number | null;
}

/** What the list draws, newest first: the messages with their writers, the company's renames and the divider. */
export function timelineOf(rows: Row[], { formerNames, companyName, reader, newAfter }: Options): Item[] {
  const renames = formerNames.map(({ name, renamedAt }, index) =>
    item(`renamed:${index}`, renamedAt, chatTexts.renamed(name, formerNames[index + 1]?.name ?? companyName)),
  );
  const firstNew = rows.find(({ from, seq }) => from !== reader.side && seq > (newAfter ?? Infinity));
  const writers = rows.map((row) => (row.seq ? writerName(row, reader) : chatTexts.writers.you));
  // "You" says nothing until a colleague has written too.
  const isShared = rows.some(
    ({ from }, index) => from === reader.side && writers[index] !== chatTexts.writers.you,
  );
  // Beside signed messages, an unsigned one must not pass for the same person's.
  const unsigned = reader.side === 'seeker' && rows.some(({ sender }) => sender) ? companyName : undefined;

  const items: Item[] = [];
  for (const [index, row] of rows.entries()) {
    while (renames[0] && Number(renames[0].createdAt) <= Date.parse(row.sentAt))
      items.push(...renames.splice(0, 1));
    if (row === firstNew) items.push({ ...item(`before:${row.key}`, row.sentAt), isDivider: true });
    const isNamed = writers[index] !== writers[index - 1] && (isShared || row.from !== reader.side);
    items.push({
      ...item(row.key, row.sentAt, row.text),
      row,
      writer: isNamed ? (writers[index] ?? unsigned) : undefined,
    });
  }
  return [...items, ...renames].reverse();
}
