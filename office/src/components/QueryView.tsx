import type { ReactNode } from 'react';
import { type Problem, problemText, refusalIn } from '../api/base';
import { Button } from './Button';
import { Empty, type EmptyProps } from './Empty';

export interface Query<Data> {
  /** Never `data`, which keeps the answer to the previous filter. */
  currentData?: Data;
  error?: Problem;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Query<Data>;
  /** What to say when the address names no such thing. */
  missing?: EmptyProps;
  children: (data: Data) => ReactNode;
}

/** Something from the server: loading, failed or there. */
export function QueryView<Data>({
  query: { currentData, error, isFetching, refetch },
  missing,
  children,
}: Props<Data>) {
  if (!currentData && (isFetching || !error)) return <p className="card empty">Loading…</p>;
  const code = refusalIn(error)?.code;
  if (missing && (code === 'NOT_FOUND' || code === 'VALIDATION')) return <Empty {...missing} />;
  return (
    <>
      {error && (
        <div role="alert">
          {problemText(error)}
          <Button busy={isFetching} onClick={() => refetch()}>
            Try again
          </Button>
        </div>
      )}
      {currentData && children(currentData)}
    </>
  );
}
