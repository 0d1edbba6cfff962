import type { FavoritedBy } from '@job-scouting/contract/favorites';
import { useEffect, useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useWatching } from '@/hooks/useWatching';
import { useCountsQuery } from '@/store/api/account';
import { useMarkFavoritesSeenMutation } from '@/store/api/favorites';

/**
 * Tells the server once new favorites are on screen, which clears the badges on every device. Returns
 * their companies' ids until the seeker looks away, or the "New" marks would go before they were read.
 */
export function useNewFavorites(favorites: readonly FavoritedBy[]): readonly string[] {
  const watching = useWatching();
  const online = useOnline();
  const [markSeen] = useMarkFavoritesSeenMutation();
  const [marked, setMarked] = useState<readonly string[]>([]);

  // Later pages arrive after the server was told, so only the count says how far down the new ones reach.
  const count = useCountsQuery().data?.newFavorites ?? 0;
  const [depth, setDepth] = useState(0);
  if (watching && favorites.at(-1)?.isNew && count > depth) setDepth(count);
  if (!watching && depth > 0) setDepth(0);

  const arrived = favorites
    .filter(({ answer }) => !answer)
    .filter(({ isNew }, index) => isNew || index < depth)
    .map(({ company }) => company.id)
    .filter((id) => !marked.includes(id));
  if (watching && arrived.length > 0) setMarked([...marked, ...arrived]);
  if (!watching && marked.length > 0) setMarked([]);

  // The list may be a saved copy, so whatever came after its newest favorite stays new.
  const newest = favorites.find(({ isNew }) => isNew)?.createdAt;
  useEffect(() => {
    if (watching && online && newest) void markSeen({ until: newest });
  }, [watching, online, newest, markSeen]);

  return marked;
}
