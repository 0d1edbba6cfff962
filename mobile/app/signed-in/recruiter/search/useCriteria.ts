import type { SavedSearch } from '@job-scouting/contract/search';
import { NO_CRITERIA } from '@job-scouting/contract/search-criteria';
import { useState } from 'react';
import { useDebounced } from '@/hooks/useDebounced';

/** What is searched for. Filters count at once, keywords once the typing pauses, and `opened` replaces both. */
export function useCriteria(opened: SavedSearch | undefined) {
  const [chosen, setChosen] = useState(NO_CRITERIA);
  const [typed, setTyped] = useState<string>();
  const settled = useDebounced(typed);

  /** Unlike `setCriteria`, it also takes the place of what was typed. */
  function replace(query: SavedSearch['query']) {
    setChosen({ ...NO_CRITERIA, ...query });
    setTyped(undefined);
  }

  const [lastOpened, setLastOpened] = useState<string>();
  if (opened?.id !== lastOpened) {
    setLastOpened(opened?.id);
    // In newest order, the new matches are the first cards.
    if (opened) replace(opened.newCount > 0 ? { ...opened.query, sort: 'newest' } : opened.query);
  }

  const q = typed === undefined ? chosen.q : (settled ?? chosen.q);
  return {
    criteria: { ...chosen, q: q.trim() },
    setCriteria: setChosen,
    typed: typed ?? chosen.q,
    setTyped,
    replace,
  };
}
