import { View } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, type Ink } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { makeStyles, useTheme } from '@/hooks/useTheme';

interface Props {
  rows: { label: string; value: number; color?: Ink }[];
}

/** Labelled bars, of which the longest fills the width. */
export function BarList({ rows }: Props) {
  const styles = useStyles();
  const colors = useTheme();
  const labelWidth = useLargeText() ? '100%' : 108;
  const most = Math.max(1, ...rows.map(({ value }) => value));
  return (
    <Column>
      {rows.map(({ label, value, color = 'link' }) => (
        <Row key={label} wrap accessible role="img" aria-label={`${label}: ${value}`} style={styles.row}>
          <Text variant="small" color="body" style={{ width: labelWidth }}>
            {label}
          </Text>
          <View style={styles.track}>
            <View
              style={[styles.bar, { width: `${(100 * value) / most}%`, backgroundColor: colors[color] }]}
            />
          </View>
          <Text variant="label" color="heading" style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { rowGap: 0 },
  value: { minWidth: 28, textAlign: 'right' },
  track: { flex: 1, height: 8, borderRadius: RADIUS.round, backgroundColor: colors.subtle },
  bar: { height: '100%', borderRadius: RADIUS.round },
}));
