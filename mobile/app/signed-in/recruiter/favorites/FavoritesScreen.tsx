import type { Favorite } from '@job-scouting/contract/favorites';
import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { PagedList } from '@/components/data/PagedList';
import { ScoutButton } from '@/components/seekers/ScoutButton';
import { byPublicCode, SeekerRow } from '@/components/seekers/SeekerRow';
import { ListHeading } from '@/components/ui/Headings';
import { Row } from '@/components/ui/Layout';
import { FilterPill, PillRow } from '@/components/ui/Pills';
import { Text } from '@/components/ui/Text';
import { companyFavoriteTexts as texts } from '@/constants/texts/companyFavorites';
import { seekerTexts } from '@/constants/texts/seekers';
import { useFavoritesInfiniteQuery } from '@/store/api/favorites';
import { formatDate } from '@/utils/dates';

const renderFavorite = ({ seeker, scout, createdAt }: Favorite) => (
  <SeekerRow
    favorite
    seeker={seeker}
    scout={scout}
    footer={
      <Row spread wrap>
        <Text variant="caption">{texts.since(formatDate(createdAt))}</Text>
        <ScoutButton compact seeker={seeker} scout={scout} />
      </Row>
    }
  />
);

export default function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>) {
  const [unscoutedOnly, setUnscoutedOnly] = useState(false);
  return (
    <PagedList
      query={useFavoritesInfiniteQuery(unscoutedOnly ? { scouted: false } : {})}
      renderItem={renderFavorite}
      keyOf={byPublicCode}
      empty={{
        icon: 'heart-outline',
        ...(unscoutedOnly ? texts.noneLeft : texts.none),
        action: { label: texts.search, onPress: () => navigation.navigate('Search') },
      }}
      header={
        <>
          <ListHeading title={texts.title} subtitle={texts.subtitle} />
          <PillRow>
            <FilterPill label={texts.all} active={!unscoutedOnly} onPress={() => setUnscoutedOnly(false)} />
            <FilterPill
              label={seekerTexts.notScouted}
              active={unscoutedOnly}
              onPress={() => setUnscoutedOnly(!unscoutedOnly)}
            />
          </PillRow>
        </>
      }
    />
  );
}
