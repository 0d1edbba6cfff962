import { completeness, type CompletenessPart } from '@job-scouting/contract/completeness';
import type { Reach, ReachCounts } from '@job-scouting/contract/favorites';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { reachTexts as texts } from '@/constants/texts/reach';
import type { Ink } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useRestriction } from '@/hooks/useWriteObstacle';
import { useReachQuery } from '@/store/api/favorites';
import { useProfileQuery } from '@/store/api/profile';
import { formatDate } from '@/utils/dates';
import { Lead } from './Lead';

const MEASURES: [keyof ReachCounts, Ink][] = [
  ['companiesViewed', 'link'],
  ['favorites', 'heart'],
  ['scouts', 'action'],
];

/** How many companies noticed the seeker, week by week. It never says which of them looked. */
export function ReachCard() {
  const reach = useReachQuery().data;
  if (!reach) return null;
  return (
    <Card>
      <Row spread wrap gap="xs">
        <Text variant="title" role="heading">
          {texts.title}
        </Text>
        <Text variant="caption">{texts.subtitle}</Text>
      </Row>
      <Measures reach={reach} />
      <NextStep />
    </Card>
  );
}

function Measures({ reach }: { reach: Reach }) {
  const flexBasis = useLargeText() ? '100%' : 0;
  const most = Math.max(...reach.weeks.flatMap((week) => MEASURES.map(([measure]) => week[measure])));
  return (
    <Row wrap gap="md" style={styles.measures}>
      {MEASURES.map(([measure, color]) => {
        const weeks = reach.weeks.map((week) => texts.week(formatDate(week.startsAt), week[measure]));
        const spoken = [`${texts.spokenMeasures[measure]}: ${reach[measure]}`, ...weeks].join('. ');
        return (
          <Column
            key={measure}
            gap="xs"
            accessible
            role="img"
            aria-label={spoken}
            style={{ flexGrow: 1, flexBasis }}
          >
            <Row wrap gap="xs" style={styles.total}>
              <Text variant="title">{reach[measure]}</Text>
              <Text variant="caption">{texts.measures[measure]}</Text>
            </Row>
            <ColumnChart values={reach.weeks.map((week) => week[measure])} most={most} color={color} />
          </Column>
        );
      })}
    </Row>
  );
}

function NextStep() {
  const navigation = useNavigation();
  const profile = useProfileQuery().data;
  const restricted = useRestriction();
  const missing = profile ? completeness({ ...profile, hasPhoto: profile.photoUrl !== null }).missing : [];
  const step = (Object.keys(texts.steps) as CompletenessPart[]).find((part) => missing.includes(part));
  if (!step || restricted) return null;
  return (
    <Lead icon="bulb" title={texts.steps[step]} onPress={() => navigation.navigate('Profile')}>
      <Text variant="caption">{texts.nextStep}</Text>
    </Lead>
  );
}

const styles = StyleSheet.create({
  measures: { alignItems: 'stretch' },
  total: { alignItems: 'baseline', rowGap: 0 },
});
