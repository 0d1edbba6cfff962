import type { Page } from '@job-scouting/contract/fields';
import { memo, useCallback, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, InteractionManager, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loading, type EmptyStateProps } from '@/components/ui/EmptyState';
import { pageStyles } from '@/components/ui/Screen';
import { commonTexts } from '@/constants/texts/common';
import { SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useOnline } from '@/hooks/useOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { ListRow } from './ListRow';
import { Missing, shownData, type QueryState } from './QueryView';

// Without a deadline, a list on the web draws more rows only in idle time, and a turning wheel leaves none.
if (Platform.OS === 'web') InteractionManager.setDeadline(16);

interface PagedQuery<Item> extends QueryState<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface Props<Item> {
  query: PagedQuery<Item>;
  /** Define both outside the component, or memoise them: a row is then drawn again only when its item changes. */
  renderItem: (item: Item) => ReactElement;
  keyOf: (item: Item) => string;
  empty: EmptyStateProps;
  /** Scrolls with the list, and stays through its loading and empty states. */
  header?: ReactNode;
  footer?: ReactNode;
}

function PlainRow<Item>({
  item,
  renderItem,
  keyOf,
}: { item: Item } & Pick<Props<Item>, 'renderItem' | 'keyOf'>) {
  return <ListRow rowKey={keyOf(item)}>{renderItem(item)}</ListRow>;
}
const Row = memo(PlainRow) as typeof PlainRow;

export const byId = (item: { id: string }) => item.id;

/** A list reports its end only once, so an end that is reached during a refresh waits for its turn. */
function useNextPage({ currentData, isFetching, error, fetchNextPage }: PagedQuery<unknown>) {
  const cursor = currentData?.pages.at(-1)?.nextCursor;
  const [wanted, setWanted] = useState<typeof cursor>();
  const due = !!cursor && cursor === wanted && !isFetching && !error;
  useEffect(() => {
    if (due) fetchNextPage();
  }, [due, fetchNextPage]);
  return () => setWanted(cursor);
}

/** Every list: loading, empty, failed and offline states, pull to refresh and endless paging. */
export function PagedList<Item>({ query, renderItem, keyOf, empty, header, footer }: Props<Item>) {
  const bottom = useBottomInset();
  const pages = shownData(query)?.pages;
  const onEndReached = useNextPage(query);
  // A row that moved between two fetches can arrive on two pages.
  const items = useMemo(
    () => [...new Map(pages?.flatMap((page) => page.items).map((item) => [keyOf(item), item])).values()],
    [pages, keyOf],
  );
  const renderRow = useCallback(
    ({ item }: { item: Item }) => <Row item={item} renderItem={renderItem} keyOf={keyOf} />,
    [renderItem, keyOf],
  );

  return (
    <FlatList
      data={items}
      renderItem={renderRow}
      keyExtractor={keyOf}
      // Each row that is drawn downloads its picture.
      initialNumToRender={6}
      windowSize={5}
      // With no row to take the keyboard's focus, arrow keys could not scroll it.
      tabIndex={items.length === 0 && Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      // A browser would also dismiss it when new results move the list.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      automaticallyAdjustKeyboardInsets
      refreshControl={usePullToRefresh(query.refetch)}
      onEndReachedThreshold={1.5}
      onEndReached={onEndReached}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={pages ? <EmptyState {...empty} /> : <Missing query={query} />}
      ListFooterComponent={
        <>
          <ListEnd query={query} />
          {footer}
        </>
      }
      contentContainerStyle={[pageStyles.page, styles.list, { paddingBottom: SPACE.md + bottom }]}
    />
  );
}

/** The button covers a page that failed, and serves people who do not scroll by touch. */
function ListEnd({ query }: { query: PagedQuery<unknown> }) {
  const online = useOnline();
  if (query.isFetchingNextPage) return <Loading />;
  if (!query.hasNextPage || !shownData(query)) return null;
  const label = query.isFetchNextPageError ? commonTexts.retry : commonTexts.showMore;
  return <Button variant="link" label={label} onPress={query.fetchNextPage} disabled={!online} />;
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: SPACE.md, paddingBottom: SPACE.lg },
});
