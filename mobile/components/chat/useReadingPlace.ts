import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { ViewToken } from 'react-native';
import { useThreadState } from '@/hooks/useThread';
import { useWatching } from '@/hooks/useWatching';
import type { Thread } from '@/utils/chat/thread';
import type { Item, ListRef } from './timeline';

/** Further than this from the latest message, the reader has scrolled away. */
export const AWAY_OFFSET = 40;
/** Wholly on screen, or long enough to fill this much of it. */
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 40 };
const STEP_TIME = 100;
const MOST_STEPS = 30;

/** Tells the thread what is on screen, and opens a backlog at its first message. Returns props for the list. */
export function useReadingPlace(thread: Thread, items: Item[], list: ListRef) {
  const seeking = useThreadState(thread, 'reading').seeking;
  const watching = useWatching();
  const [onScreen, setOnScreen] = useState<{ seq: number; dividerKey?: string }>({ seq: 0 });

  useEffect(() => {
    if (watching && !seeking) thread.see(onScreen.seq);
  }, [thread, watching, seeking, onScreen.seq]);
  useEffect(() => () => thread.forgetPlace(), [thread]);

  // Rows are drawn and measured only near the screen, so a far one takes several steps to reach.
  const stepToDivider = useEffectEvent((steps: number) => {
    const index = items.findIndex(({ isDivider }) => isDivider);
    const { history, reading } = thread.state;
    const isWhole = (history?.firstSeq ?? 1) <= (reading.newAfter ?? 0) + 1;
    if (index < 0 || steps > MOST_STEPS) return thread.stopSeeking();
    if (!isWhole) return void thread.loadOlder();
    list.current?.scrollToIndex({ index, viewPosition: 0.95, animated: false });
    if (onScreen.dividerKey === items[index]?._id) thread.stopSeeking();
  });
  useEffect(() => {
    if (!seeking) return;
    let steps = 0;
    const timer = setInterval(() => stepToDivider(++steps), STEP_TIME);
    return () => clearInterval(timer);
  }, [seeking]);

  return {
    viewabilityConfig: VIEWABILITY,
    onViewableItemsChanged: useCallback(({ viewableItems }: { viewableItems: ViewToken<Item>[] }) => {
      setOnScreen({
        seq: Math.max(0, ...viewableItems.map(({ item }) => item.row?.seq ?? 0)),
        dividerKey: viewableItems.find(({ item }) => item.isDivider)?.key,
      });
    }, []),
    onScroll: ({ contentOffset }: { contentOffset: { y: number } }) =>
      thread.setScrolledAway(contentOffset.y > AWAY_OFFSET),
    onScrollToIndexFailed: ({ index, averageItemLength }: { index: number; averageItemLength: number }) =>
      list.current.scrollToOffset({ offset: index * averageItemLength, animated: false }),
  };
}
