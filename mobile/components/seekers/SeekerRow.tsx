import type { Match, SeekerResult } from '@job-scouting/contract/search';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InterestedPill } from '@/components/favorites/InterestedPill';
import { SCOUT_LOOKS } from '@/components/scouts/ScoutStatusPill';
import { SeekerPhoto } from '@/components/ui/Avatars';
import { StatusPill } from '@/components/ui/Badges';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { seekerTexts } from '@/constants/texts/seekers';
import { RADIUS, TARGET } from '@/constants/theme';
import { useCatalog } from '@/hooks/useCatalog';
import { useLargeText } from '@/hooks/useLargeText';
import { useScoutStatus } from '@/hooks/useScoutStatus';
import { makeStyles } from '@/hooks/useTheme';
import { FavoriteHeart } from './FavoriteHeart';
import { seekerName } from './seekerName';
import { SeekerMatch } from './SeekerMatch';

interface Props extends Pick<SeekerResult, 'seeker' | 'favorite' | 'scout' | 'interested'> {
  seen?: boolean;
  match?: Match;
  /** A button beside the heart. */
  action?: ReactNode;
  footer?: ReactNode;
}

export const byPublicCode = ({ seeker }: Pick<SeekerResult, 'seeker'>) => seeker.publicCode;

function Portrait({ seeker }: Pick<Props, 'seeker'>) {
  const styles = useStyles();
  return (
    <View>
      <SeekerPhoto photoUrl={seeker.photoUrl} size={40} />
      {seeker.fullName === undefined && (
        <View role="img" aria-label={seekerTexts.nameWithheld} style={styles.lock}>
          <Icon name="lock-closed" size={11} />
        </View>
      )}
    </View>
  );
}

function ScoutedPill({ scout }: { scout: NonNullable<Props['scout']> }) {
  const status = useScoutStatus(scout);
  return <StatusPill label={seekerTexts.scouted(status)} {...SCOUT_LOOKS[status]} />;
}

/** A seeker in a recruiter's list, with the company's own marks on them. */
export function SeekerRow({ seeker, favorite, scout, interested, seen, match, action, footer }: Props) {
  const navigation = useNavigation();
  const { label } = useCatalog();
  const largeText = useLargeText();
  const facts = [
    seeker.jobTypes.map((id) => label('jobTypes', id)).join(', '),
    seeker.areas.map((id) => label('areas', id)).join(', '),
    seeker.gradYear,
    seeker.schoolOrEmployer,
  ].filter(Boolean);

  return (
    <Card
      testID={`seeker-${seeker.publicCode}`}
      corner={
        <Row style={{ gap: 0 }}>
          {action}
          <FavoriteHeart seeker={seeker} saved={favorite} />
        </Row>
      }
      footer={footer}
      onPress={() => navigation.navigate('SeekerCard', { publicCode: seeker.publicCode })}
    >
      <Column style={{ gap: 6 }}>
        <Row style={{ paddingRight: action ? 2 * TARGET : TARGET }}>
          {!largeText && <Portrait seeker={seeker} />}
          <Column grow style={{ gap: 0 }}>
            <Row wrap gap="xs" style={{ rowGap: 0 }}>
              <Text variant="strong" color={seen ? 'secondary' : 'heading'} numberOfLines={largeText ? 2 : 1}>
                {seekerName(seeker)}
              </Text>
              {seen && <Text variant="caption">{seekerTexts.seen}</Text>}
            </Row>
            <Text variant="caption" color="body" numberOfLines={largeText ? 3 : 1}>
              {facts.join(' · ') || seekerTexts.emptyProfile}
            </Text>
          </Column>
        </Row>
        <SeekerMatch seeker={seeker} match={match} />
        {(interested || scout) && (
          <Row wrap>
            {interested && <InterestedPill />}
            {scout && <ScoutedPill scout={scout} />}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  lock: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
}));
