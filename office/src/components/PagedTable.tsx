import type { Page } from '@job-scouting/contract/fields';
import type { ReactNode } from 'react';
import { type Problem, problemText } from '../api/base';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface Props<Item> {
  list: {
    data?: { pages: Page<Item>[] };
    error?: Problem;
    isFetching: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  /** Each cell by its column's heading. */
  columns: Record<string, (item: Item) => ReactNode>;
  keyOf: (item: Item) => string;
  empty: { icon: IconName; title: string; hint: string };
}

/** A list from the server: loading, failed, empty, or rows with more to fetch. */
export function PagedTable<Item>({ list, columns, keyOf, empty }: Props<Item>) {
  const items = list.data?.pages.flatMap((page) => page.items);
  return (
    <div className="list" aria-busy={list.isFetching}>
      {list.error && (
        <div role="alert">
          {problemText(list.error)} <Button onClick={() => list.refetch()}>Try again</Button>
        </div>
      )}
      {!items && !list.error && <p className="card empty">Loading…</p>}
      {items?.length === 0 && (
        <div className="card empty">
          <Icon name={empty.icon} />
          <h2>{empty.title}</h2>
          <p>{empty.hint}</p>
        </div>
      )}
      {!!items?.length && (
        <div className="card">
          <table>
            <thead>
              <tr>
                {Object.keys(columns).map((heading) => (
                  <th key={heading} scope="col">
                    {heading}
                  </th>
                ))}
              </tr>
            </thead>
            <tbody>
              {items.map((item) => (
                <tr key={keyOf(item)}>
                  {Object.entries(columns).map(([heading, cell]) => (
                    <td key={heading} data-heading={heading}>
                      {cell(item)}
                    </td>
                  ))}
                </tr>
              ))}
            </tbody>
          </table>
        </div>
      )}
      {list.hasNextPage && (
        <Button busy={list.isFetching} onClick={() => list.fetchNextPage()}>
          Show more
        </Button>
      )}
    </div>
  );
}
