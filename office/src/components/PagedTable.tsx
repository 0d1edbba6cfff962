import type { ReactNode } from 'react';
import { PagedList, type PagedListProps } from './PagedList';

interface Props<Item> extends Omit<PagedListProps<Item>, 'children'> {
  /** Each cell by its column's heading. */
  columns: Record<string, (item: Item) => ReactNode>;
  keyOf: (item: Item) => string;
}

export function PagedTable<Item>({ columns, keyOf, ...list }: Props<Item>) {
  return (
    <PagedList {...list}>
      {(items) => (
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
    </PagedList>
  );
}
