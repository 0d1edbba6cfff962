import type { CompanySummary } from '@job-scouting/contract/companies';
import type { FavoritedBy } from '@job-scouting/contract/favorites';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BlockCompanySheet } from '@/components/BlockCompanySheet';
import { PagedList } from '@/components/data/PagedList';
import { Callout } from '@/components/ui/Callout';
import { myAreaTexts as texts } from '@/constants/texts/myArea';
import { useFavoritedByInfiniteQuery } from '@/store/api/favorites';
import { FavoritedByCard } from './FavoritedByCard';
import { useNewFavorites } from './useNewFavorites';

const byCompany = (favorite: FavoritedBy) => favorite.company.id;

export function FavoritedByList() {
  const navigation = useNavigation();
  const query = useFavoritedByInfiniteQuery();
  const favorites = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const newIds = useNewFavorites(favorites);
  const [blocking, setBlocking] = useState<CompanySummary | null>(null);
  const renderFavorite = useCallback(
    (favorite: FavoritedBy) => (
      <FavoritedByCard
        favorite={favorite}
        isNew={newIds.includes(favorite.company.id)}
        onBlock={setBlocking}
      />
    ),
    [newIds],
  );
  return (
    <>
      <PagedList
        query={query}
        renderItem={renderFavorite}
        keyOf={byCompany}
        header={favorites.length > 0 && <Callout text={texts.privacy} />}
        empty={{
          icon: 'heart-outline',
          title: texts.noFavoritesTitle,
          text: texts.noFavorites,
          action: { label: texts.editProfile, onPress: () => navigation.navigate('Profile') },
        }}
      />
      <BlockCompanySheet company={blocking} onClose={() => setBlocking(null)} />
    </>
  );
}
