import type { Scout } from '@job-scouting/contract/scouts';
import { useCallback, useMemo, useRef, useState } from 'react';
import { ChatInterviews } from '@/components/hiring/ChatInterviews';
import { CONTENT_WIDTH, RADIUS, SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useSide } from '@/hooks/useSide';
import { makeStyles } from '@/hooks/useTheme';
import { useThreadState } from '@/hooks/useThread';
import { useUser } from '@/hooks/useUser';
import { rowsOf } from '@/utils/chat/rows';
import type { Thread } from '@/utils/chat/thread';
import { formatDay } from '@/utils/dates';
import { Composer } from './Composer';
import { GiftedChat } from './GiftedChat';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { DaySeparator, NewMessagesDivider, ThreadNote, ToLatest } from './ThreadMarks';
import { ThreadStart } from './ThreadStart';
import { timelineOf, type Item, type ListRef } from './timeline';
import { AWAY_OFFSET, useReadingPlace } from './useReadingPlace';

function useTimeline({ formerNames, company: { name: companyName } }: Scout, thread: Thread): Item[] {
  const side = useSide();
  const id = useUser()?.id;
  const history = useThreadState(thread, 'history');
  const outbox = useThreadState(thread, 'outbox');
  const readSeq = useThreadState(thread, 'readSeq');
  const { newAfter, heldAfter } = useThreadState(thread, 'reading');
  return useMemo(() => {
    const rows = rowsOf({ history, outbox, readSeq }, side).filter(
      ({ seq }) => seq <= (heldAfter ?? Infinity),
    );
    return timelineOf(rows, { formerNames, companyName, reader: { id, side }, newAfter });
  }, [history, outbox, readSeq, side, id, formerNames, companyName, newAfter, heldAfter]);
}

/** The thread above its composer, newest at the bottom. */
export function MessageList({ scout, thread }: { scout: Scout; thread: Thread }) {
  const styles = useStyles();
  const list = useRef(null) as unknown as ListRef;
  const items = useTimeline(scout, thread);
  const readingProps = useReadingPlace(thread, items, list);
  const { failure } = useThreadState(thread, 'outbox');
  const closed = useThreadState(thread, 'closeReason') !== null;
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = items.find(({ row }) => row?.id === openId)?.row;
  const retry = useCallback(() => thread.retry(), [thread]);
  const renderToLatest = useCallback(() => <ToLatest thread={thread} />, [thread]);

  function send(text: string) {
    thread.send(text);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem({ isDivider, row, writer, text }: Item) {
    if (!row) return isDivider ? <NewMessagesDivider /> : <ThreadNote text={text} />;
    const isStuck = row.delivery === 'unconfirmed' || (row.delivery === 'failed' && !closed);
    return (
      <MessageRow
        id={row.id}
        text={row.text}
        sentAt={row.sentAt}
        delivery={row.delivery}
        writer={writer}
        onOpen={setOpenId}
        onRetry={isStuck ? retry : undefined}
      />
    );
  }

  return (
    <>
      <GiftedChat<Item>
        messages={items}
        messagesContainerRef={list}
        renderMessage={({ currentMessage }) => renderItem(currentMessage)}
        renderDay={({ createdAt }) => <DaySeparator label={formatDay(new Date(createdAt))} />}
        renderInputToolbar={() => <Composer scout={scout} thread={thread} onSend={send} />}
        renderFooter={() => null}
        isDayAnimationEnabled={false}
        isScrollToBottomEnabled
        scrollToBottomOffset={AWAY_OFFSET}
        scrollToBottomContentStyle={styles.toLatest}
        scrollToBottomComponent={renderToLatest}
        listProps={{
          ...readingProps,
          contentContainerStyle: styles.content,
          ListHeaderComponent: (
            <ChatInterviews scout={scout} lastMessageAt={items.find(({ row }) => row)?.row?.sentAt} />
          ),
          ListFooterComponent: <ThreadStart scout={scout} thread={thread} />,
          ListEmptyComponent: null,
          initialNumToRender: 20,
          windowSize: 9,
          onEndReachedThreshold: 1,
          onEndReached: () => thread.state.older === 'idle' && thread.loadOlder(),
        }}
        // The keyboard covers the room that the composer leaves for the home bar.
        keyboardAvoidingViewProps={{ automaticOffset: true, keyboardVerticalOffset: -useBottomInset() }}
      />
      {opened && (
        <MessageSheet
          row={opened}
          failure={failure?.message}
          onDiscard={() => thread.discard(opened.id)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  content: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  toLatest: { width: 'auto', height: 'auto', borderRadius: RADIUS.round, backgroundColor: colors.card },
}));
