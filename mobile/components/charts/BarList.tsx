import { View } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, type Ink } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';

interface Props {
  rows: { label: string; value: number; color?: Ink }[];
}

/** Labelled bars, of which the longest fills the width. */
export function BarList({ rows }: Props) {
  const styles = useStyles();
  const colors = useTheme();
  const most = Math.max(1, ...rows.map(({ value }) => value));
  return (
    <Column>
      {rows.map(({ label, value, color = 'link' }) => (
        <Column key={label} gap="xs" accessible role="img" aria-label={`${label}: ${value}`}>
          <Row spread>
            <Text variant="small" color="body">
              {label}
            </Text>
            <Text variant="label" color="heading">
              {value}
            </Text>
          </Row>
          <View style={styles.track}>
            <View
              style={[styles.bar, { width: `${(100 * value) / most}%`, backgroundColor: colors[color] }]}
            />
          </View>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.round, backgroundColor: colors.subtle },
  bar: { height: '100%', borderRadius: RADIUS.round },
}));
