import type { Favorite } from '@job-scouting/contract/favorites';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ScoutButton } from '@/components/seekers/ScoutButton';
import { seekerName } from '@/components/seekers/seekerName';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Headings';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { companyFavoriteTexts as texts } from '@/constants/texts/companyFavorites';
import { SPACE } from '@/constants/theme';
import { useCatalog } from '@/hooks/useCatalog';

/** The favorites who answered "Interested" and have had no scout since. */
export function InterestedSeekers({ favorites }: { favorites: Favorite[] }) {
  const navigation = useNavigation();
  if (favorites.length === 0) return null;
  return (
    <Column>
      <SectionTitle
        title={texts.interested}
        onSeeAll={() =>
          navigation.navigate('Tabs', { screen: 'Favorites', params: { filter: 'interested' } })
        }
      />
      <Card edge="action">
        {favorites.map((favorite) => (
          <InterestedRow key={favorite.seeker.publicCode} favorite={favorite} />
        ))}
      </Card>
    </Column>
  );
}

function InterestedRow({ favorite }: { favorite: Favorite }) {
  const navigation = useNavigation();
  const { label } = useCatalog();
  const { seeker } = favorite;
  const summary = [...seeker.jobTypes.slice(0, 1).map((id) => label('jobTypes', id)), ...seeker.skills];
  return (
    <Row wrap>
      <Touchable
        style={styles.person}
        onPress={() => navigation.navigate('SeekerCard', { publicCode: seeker.publicCode })}
      >
        <Text variant="strong" numberOfLines={1}>
          {seekerName(seeker)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {summary.join(' · ')}
        </Text>
      </Touchable>
      <Column style={styles.action}>
        <ScoutButton compact {...favorite} />
      </Column>
    </Row>
  );
}

// The button takes the whole width only when it has a line to itself.
const styles = StyleSheet.create({
  person: { flexGrow: 100, flexBasis: 104, gap: SPACE.xs },
  action: { flexGrow: 1 },
});
