import { useState } from 'react';

/** The record, or what it was before it went, so that an open editor outlives a colleague's deletion. */
export function useLastKnown<Stored>(record: Stored | undefined): Stored | undefined {
  const [last, setLast] = useState(record);
  if (record && record !== last) setLast(record);
  return record ?? last;
}
