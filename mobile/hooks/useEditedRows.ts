import type { Page } from '@job-scouting/contract/fields';
import { useCallback, useMemo, useState } from 'react';
import { useInView } from './useInView';

interface Edit<Row> {
  /** As the server last listed it. */
  row: Row;
  /** Laid over the row until the server agrees. */
  values: Partial<Row> | null;
  keysAbove: string[];
  /** The list's arguments when it was made. */
  filter: string;
}

type Edits<Row> = Record<string, Edit<Row>>;

const agrees = <Row>(row: Row, values: Partial<Row>) =>
  Object.entries(values).every(([field, value]) => row[field as keyof Row] === value);

function applyEdits<Row>(listed: Row[], edits: Edits<Row>, keyOf: (row: Row) => string): Row[] {
  const rows = listed.filter((row) => !edits[keyOf(row)]);
  const topFirst = Object.entries(edits).sort(([, a], [, b]) => a.keysAbove.length - b.keysAbove.length);
  for (const [key, { row, values, keysAbove }] of topFirst) {
    const above = new Set(keysAbove);
    const place = rows.findLastIndex((other) => above.has(keyOf(other))) + 1;
    rows.splice(place, 0, { ...(listed.find((fresh) => keyOf(fresh) === key) ?? row), ...values });
  }
  return rows;
}

interface ListQuery<Row> {
  currentData?: { pages: Page<Row>[] };
  originalArgs?: unknown;
}

/**
 * Shows an edit of a list's row at once, and holds that row in its place until the screen is left, even
 * when the server stops listing it. So nothing slides under a finger, and the edit can be undone.
 */
export function useEditedRows<Row, Query extends ListQuery<Row>>(query: Query, keyOf: (row: Row) => string) {
  const [allEdits, setEdits] = useState<Edits<Row>>({});
  const inView = useInView();
  const filter = JSON.stringify(query.originalArgs ?? {});
  const edits = useMemo(
    () => Object.fromEntries(Object.entries(allEdits).filter(([, edit]) => edit.filter === filter)),
    [allEdits, filter],
  );

  const pages = query.currentData?.pages;
  const listed = useMemo(() => pages?.flatMap(({ items }) => items) ?? [], [pages]);
  const confirmed = listed.flatMap((row) => {
    const edit = edits[keyOf(row)];
    return edit?.values && agrees(row, edit.values)
      ? [[keyOf(row), { ...edit, row, values: null }] as const]
      : [];
  });
  if (!inView && Object.keys(allEdits).length > 0) setEdits({});
  else if (confirmed.length > 0) setEdits({ ...allEdits, ...Object.fromEntries(confirmed) });

  const rows = useMemo(() => applyEdits(listed, edits, keyOf), [listed, edits, keyOf]);
  const currentData = useMemo(
    () => pages && { pages: [{ items: rows, nextCursor: pages.at(-1)?.nextCursor ?? null }] },
    [pages, rows],
  );

  const edit = useCallback(
    (key: string, values: Partial<Row>) => {
      const index = rows.findIndex((row) => keyOf(row) === key);
      const row = rows[index];
      const keysAbove = rows.slice(0, index).map(keyOf);
      if (row) setEdits((all) => ({ ...all, [key]: { row, values, keysAbove, filter } }));
    },
    [filter, keyOf, rows],
  );

  return { query: { ...query, currentData }, rows, edit };
}
