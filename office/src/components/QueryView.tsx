import type { ReactNode } from 'react';
import { type Problem, problemText, refusalIn } from '../api/base';
import { Button } from './Button';

export interface Query<Data> {
  /** Never `data`, which keeps the answer to the previous filter. */
  currentData?: Data;
  error?: Problem;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Query<Data>;
  /** What to say when the server knows no such thing. */
  missing?: string;
  children: (data: Data) => ReactNode;
}

/** Something from the server: loading, failed or there. */
export function QueryView<Data>({
  query: { currentData, error, isFetching, refetch },
  missing,
  children,
}: Props<Data>) {
  if (!currentData && (isFetching || !error)) return <p className="card empty">Loading…</p>;
  if (missing && refusalIn(error)?.code === 'NOT_FOUND') return <p className="card empty">{missing}</p>;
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
