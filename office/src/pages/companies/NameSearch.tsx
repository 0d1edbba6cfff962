import { LIMITS } from '@job-scouting/contract/limits';
import { useEffect, useState } from 'react';
import { setFilter, useAddress } from '../../address';

const TYPING_PAUSE = 300;

export function NameSearch() {
  const { q = '' } = useAddress().filters;
  const [unsent, setUnsent] = useState<string>();

  useEffect(() => {
    if (unsent === undefined) return;
    const timer = setTimeout(() => {
      setFilter('q', unsent);
      setUnsent((latest) => (latest === unsent ? undefined : latest));
    }, TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [unsent]);

  return (
    <input
      type="search"
      aria-label="Search by name"
      placeholder="Search by name"
      maxLength={LIMITS.searchText}
      value={unsent ?? q}
      onChange={(event) => setUnsent(event.target.value)}
    />
  );
}
