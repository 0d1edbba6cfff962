import { View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { CountPill } from './Badges';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ListHeading({
  title,
  subtitle,
  count,
}: {
  title: string;
  subtitle?: string;
  count?: number;
}) {
  return (
    <Column gap="xs">
      <Row gap="md">
        <Text variant="display" role="heading">
          {title}
        </Text>
        <CountPill count={count} />
      </Row>
      {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
    </Column>
  );
}

export function SectionTitle({ title, onSeeAll }: { title: string; onSeeAll?: () => void }) {
  const styles = useStyles();
  return (
    <Row spread wrap style={styles.section}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {onSeeAll && (
        <Touchable aria-label={commonTexts.seeAllOf(title)} onPress={onSeeAll}>
          <View style={styles.seeAll}>
            <Text variant="label" tone="info">
              {commonTexts.seeAll}
            </Text>
          </View>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  section: { minHeight: TARGET, alignContent: 'center' },
  seeAll: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.tones.info.fill,
  },
}));
