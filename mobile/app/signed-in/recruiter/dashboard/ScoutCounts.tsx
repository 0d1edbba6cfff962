import type { Dashboard } from '@job-scouting/contract/home';
import { SCOUT_STATUSES, type ScoutStatus } from '@job-scouting/contract/scout-states';
import { StyleSheet } from 'react-native';
import { SCOUT_LOOKS } from '@/components/scouts/ScoutStatusPill';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { scoutTexts } from '@/constants/texts/scouts';
import { SPACE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';

interface Props {
  counts: Dashboard['scouts'];
  onOpen: (status: ScoutStatus) => void;
}

/** The company's scouts by state, three to a line. */
export function ScoutCounts({ counts, onOpen }: Props) {
  const flexBasis = useLargeText() ? '100%' : '30%';
  return (
    <Card>
      <Row wrap style={styles.grid}>
        {SCOUT_STATUSES.map((status) => (
          <Touchable key={status} onPress={() => onOpen(status)} style={[styles.cell, { flexBasis }]}>
            <Row wrap>
              <IconDisc name={SCOUT_LOOKS[status].icon} tone={SCOUT_LOOKS[status].tone} size={32} />
              <Text variant="section">{counts[status]}</Text>
            </Row>
            <Text variant="small">{scoutTexts.statuses.company[status]}</Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ grid: { rowGap: SPACE.lg }, cell: { flexGrow: 1, gap: SPACE.xs } });
