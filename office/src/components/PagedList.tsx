import type { Page } from '@job-scouting/contract/fields';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { Empty, type EmptyProps } from './Empty';
import { type Query, QueryView } from './QueryView';

export interface PagedListProps<Item> {
  list: Query<{ pages: Page<Item>[] }> & { hasNextPage: boolean; fetchNextPage: () => unknown };
  /** One line is for a list among others. */
  empty: EmptyProps | string;
  children: (items: Item[]) => ReactNode;
}

/** A list from the server: loading, failed, empty, or items with more to fetch. */
export function PagedList<Item>({ list, empty, children }: PagedListProps<Item>) {
  function show(items: Item[]) {
    if (items.length === 0)
      return typeof empty === 'string' ? <p className="card nothing">{empty}</p> : <Empty {...empty} />;
    return (
      <>
        {children(items)}
        {list.hasNextPage && (
          <Button busy={list.isFetching} onClick={() => list.fetchNextPage()}>
            Show more
          </Button>
        )}
      </>
    );
  }
  return (
    <div className="list" aria-busy={list.isFetching}>
      <QueryView query={list}>{({ pages }) => show(pages.flatMap((page) => page.items))}</QueryView>
    </div>
  );
}
