import type { Scout } from '@job-scouting/contract/scouts';
import { memo, useCallback, useMemo, useRef, useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IMessage } from 'react-native-gifted-chat';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { chatTexts } from '@/constants/texts/chat';
import { CONTENT_WIDTH, RADIUS, SPACE, TARGET } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useSide } from '@/hooks/useSide';
import { makeStyles } from '@/hooks/useTheme';
import { useThreadState } from '@/hooks/useThread';
import { rowsOf, type Row } from '@/utils/chat/rows';
import type { Thread } from '@/utils/chat/thread';
import { formatDay } from '@/utils/dates';
import { Composer } from './Composer';
import { GiftedChat } from './GiftedChat';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { ThreadStart } from './ThreadStart';

interface Item extends IMessage {
  row: Row;
}

type ListRef = NonNullable<ComponentProps<typeof GiftedChat<Item>>['messagesContainerRef']>;

/** Gifted Chat wants an author. Rows take their side from `delivery` instead. */
const AUTHOR = { _id: 0 };

const toItem = (row: Row): Item => ({
  _id: row.key,
  text: row.text,
  createdAt: Date.parse(row.sentAt),
  user: AUTHOR,
  row,
});

/** The thread above its composer, newest at the bottom. */
export function MessageList({ scout, thread }: { scout: Scout; thread: Thread }) {
  const styles = useStyles();
  const side = useSide();
  const list = useRef(null) as unknown as ListRef;
  const history = useThreadState(thread, 'history');
  const outbox = useThreadState(thread, 'outbox');
  const readSeq = useThreadState(thread, 'readSeq');
  const closed = useThreadState(thread, 'closeReason') !== null;
  const items = useMemo(
    () => rowsOf({ history, outbox, readSeq }, side).map(toItem).reverse(),
    [history, outbox, readSeq, side],
  );
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = items.find(({ row }) => row.id === openId)?.row;
  const retry = useCallback(() => thread.retry(), [thread]);

  function send(text: string) {
    thread.send(text);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <GiftedChat<Item>
        messages={items}
        messagesContainerRef={list}
        renderMessage={({ currentMessage: { row } }) => (
          <MessageRow
            id={row.id}
            text={row.text}
            sentAt={row.sentAt}
            delivery={row.delivery}
            onOpen={setOpenId}
            onRetry={row.delivery === 'failed' && !closed ? retry : undefined}
          />
        )}
        renderDay={({ createdAt }) => <DaySeparator label={formatDay(new Date(createdAt))} />}
        renderInputToolbar={() => <Composer scout={scout} thread={thread} onSend={send} />}
        renderFooter={() => null}
        isDayAnimationEnabled={false}
        isScrollToBottomEnabled
        scrollToBottomContentStyle={styles.toLatest}
        scrollToBottomComponent={() => (
          // It names the button that Gifted Chat puts around it.
          <View accessible role="img" aria-label={chatTexts.toLatest}>
            <Icon name="chevron-down" size={24} color="heading" />
          </View>
        )}
        listProps={{
          contentContainerStyle: styles.content,
          ListFooterComponent: <ThreadStart scout={scout} thread={thread} />,
          ListEmptyComponent: null,
          initialNumToRender: 20,
          windowSize: 9,
          onEndReachedThreshold: 1,
          onEndReached: () => thread.state.older === 'idle' && thread.loadOlder(),
          // Someone reading back stays in place when a message arrives.
          maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: 100 },
        }}
        // The keyboard covers the room that the composer leaves for the home bar.
        keyboardAvoidingViewProps={{ automaticOffset: true, keyboardVerticalOffset: -useBottomInset() }}
      />
      {opened && (
        <MessageSheet
          row={opened}
          failure={outbox.failure?.message}
          onDiscard={() => thread.discard(opened.id)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

const DaySeparator = memo(function DaySeparator({ label }: { label: string }) {
  return (
    <Text variant="badge" color="secondary" style={useStyles().day}>
      {label}
    </Text>
  );
});

const useStyles = makeStyles((colors) => ({
  content: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  day: {
    alignSelf: 'center',
    marginVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.subtle,
  },
  toLatest: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.round,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: colors.raisedShadow,
  },
}));
