import type { FavoritedBy } from '@job-scouting/contract/favorites';
import { useCallback, useState } from 'react';
import { PagedList } from '@/components/data/PagedList';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Headings';
import { Row } from '@/components/ui/Layout';
import { myAreaTexts as texts } from '@/constants/texts/myArea';
import { useEditedRows } from '@/hooks/useEditedRows';
import { useCountsQuery } from '@/store/api/account';
import { useFavoritedByInfiniteQuery } from '@/store/api/favorites';
import { FavoritedByCard } from './FavoritedByCard';
import { ReachCard } from './ReachCard';
import { useNewFavorites } from './useNewFavorites';

const byCompany = (favorite: FavoritedBy) => favorite.company.id;

export function FavoritedByList() {
  const [dismissed, setDismissed] = useState(false);
  const listed = useFavoritedByInfiniteQuery(dismissed ? { dismissed } : undefined);
  const { query, rows, edit } = useEditedRows(listed, byCompany);
  const newIds = useNewFavorites(rows);
  const dismissedCount = useCountsQuery().data?.dismissedFavorites ?? 0;
  const renderFavorite = useCallback(
    (favorite: FavoritedBy) => (
      <FavoritedByCard favorite={favorite} isNew={newIds.includes(favorite.company.id)} onEdit={edit} />
    ),
    [edit, newIds],
  );
  const noneOpen = dismissedCount > 0 ? texts.allDismissed : texts.noFavorites;
  return (
    <PagedList
      // The other list starts at its top.
      key={String(dismissed)}
      query={query}
      renderItem={renderFavorite}
      keyOf={byCompany}
      empty={
        dismissed
          ? { icon: 'archive-outline', ...texts.noneDismissed }
          : { icon: 'heart-outline', ...noneOpen }
      }
      header={
        dismissed ? (
          <Row spread wrap>
            <SectionTitle title={texts.putAway} />
            <Button
              compact
              variant="link"
              label={texts.backToFavorites}
              onPress={() => setDismissed(false)}
            />
          </Row>
        ) : (
          <ReachCard />
        )
      }
      footer={
        !dismissed &&
        dismissedCount > 0 && (
          <Button
            compact
            variant="link"
            icon="archive-outline"
            label={texts.dismissed(dismissedCount)}
            onPress={() => setDismissed(true)}
          />
        )
      }
    />
  );
}
