import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useNarrow } from '@/hooks/useNarrow';
import { makeStyles } from '@/hooks/useTheme';
import { shortCount } from './Badges';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Id> {
  /** `hasNews` adds a dot beside the count. */
  tabs: readonly { id: Id; label: string; count?: number; hasNews?: boolean }[];
  value: Id;
  onChange: (id: Id) => void;
}

export function SegmentedTabs<Id extends string>({ tabs, value, onChange }: Props<Id>) {
  const styles = useStyles();
  const largeText = useLargeText();
  const smallLabels = useNarrow() && !largeText;
  return (
    <View role="tablist" style={styles.tray}>
      {tabs.map(({ id, label, count, hasNews }) => {
        const selected = id === value;
        return (
          <Touchable
            key={id}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(id)}
            style={[styles.tab, largeText && styles.equal, selected && styles.selected]}
          >
            <Text
              variant={smallLabels ? 'badge' : 'label'}
              color={selected ? 'onAction' : 'body'}
              centered
              maxFontSizeMultiplier={1.25}
            >
              {label}
            </Text>
            <Row gap="xs">
              {count !== undefined && (
                <Text variant="badge" maxFontSizeMultiplier={1.4} color={selected ? 'onAction' : 'secondary'}>
                  {shortCount(count)}
                </Text>
              )}
              {hasNews && !selected && <View style={styles.dot} />}
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tray: {
    flexDirection: 'row',
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', padding: SPACE.xs, borderRadius: RADIUS.sm },
  /** Tabs that shrank in proportion would break a short label's one word. */
  equal: { flexBasis: 0, paddingHorizontal: 0 },
  selected: { backgroundColor: colors.action },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.action },
}));
