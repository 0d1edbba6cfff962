import type { Favorite } from '@job-scouting/contract/favorites';
import type { FavoritesFilter, ScreenProps } from '@/app/navigation/routes';
import { PagedList } from '@/components/data/PagedList';
import { HeartListener } from '@/components/seekers/FavoriteHeart';
import { ScoutButton } from '@/components/seekers/ScoutButton';
import { byPublicCode, SeekerRow } from '@/components/seekers/SeekerRow';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ListHeading } from '@/components/ui/Headings';
import { Column, Row } from '@/components/ui/Layout';
import { FilterPill, PillRow } from '@/components/ui/Pills';
import { Text } from '@/components/ui/Text';
import { companyFavoriteTexts as texts } from '@/constants/texts/companyFavorites';
import { useEditedRows } from '@/hooks/useEditedRows';
import { useClearHiddenFavoritesMutation, useFavoritesInfiniteQuery } from '@/store/api/favorites';
import { formatDate } from '@/utils/dates';

const QUERIES = { all: {}, interested: { interested: true }, unscouted: { scouted: false } };
const FILTERS = Object.keys(QUERIES) as FavoritesFilter[];

const renderFavorite = ({ createdAt, ...row }: Favorite) => (
  <SeekerRow
    {...row}
    footer={
      <Row wrap>
        <Column grow style={{ minWidth: 96 }}>
          <Text variant="caption">{row.favorite ? texts.since(formatDate(createdAt)) : texts.removed}</Text>
        </Column>
        <ScoutButton compact {...row} />
      </Row>
    }
  />
);

/** The company's favorites. A row whose heart is removed stays until the screen is left. */
export default function FavoritesScreen({ route, navigation }: ScreenProps<'Favorites'>) {
  // A link can name a filter that does not exist.
  const filter = FILTERS.find((id) => id === route.params?.filter) ?? 'all';
  const listed = useFavoritesInfiniteQuery(QUERIES[filter]);
  const { query, edit } = useEditedRows<Favorite, typeof listed>(listed, byPublicCode);
  const [clearHidden] = useClearHiddenFavoritesMutation();
  return (
    <HeartListener value={edit}>
      <PagedList
        query={query}
        renderItem={renderFavorite}
        keyOf={byPublicCode}
        empty={{
          icon: 'heart-outline',
          ...texts.empty[filter],
          action: { label: texts.search, onPress: () => navigation.navigate('Search') },
        }}
        footer={
          <ConfirmButton
            compact
            variant="link"
            icon="eye-off-outline"
            label={texts.clearHidden}
            texts={texts.clearing}
            act={clearHidden}
          />
        }
        header={
          <>
            <ListHeading title={texts.title} subtitle={texts.subtitle} />
            <PillRow>
              {FILTERS.map((id) => (
                <FilterPill
                  key={id}
                  label={texts.filters[id]}
                  active={id === filter}
                  onPress={() =>
                    navigation.setParams({ filter: id === filter || id === 'all' ? undefined : id })
                  }
                />
              ))}
            </PillRow>
          </>
        }
      />
    </HeartListener>
  );
}
