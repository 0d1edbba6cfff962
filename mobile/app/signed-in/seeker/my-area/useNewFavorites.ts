import type { FavoritedBy } from '@job-scouting/contract/favorites';
import { useEffect, useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useWatching } from '@/hooks/useWatching';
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
  const unseen = favorites.filter(({ isNew }) => isNew);

  const arrived = unseen.map(({ company }) => company.id).filter((id) => !marked.includes(id));
  if (watching && arrived.length > 0) setMarked([...marked, ...arrived]);
  if (!watching && marked.length > 0) setMarked([]);

  // The list may be a saved copy, so whatever came after its newest favorite stays new.
  const newest = unseen[0]?.createdAt;
  useEffect(() => {
    if (watching && online && newest) void markSeen(newest);
  }, [watching, online, newest, markSeen]);

  return marked;
}
