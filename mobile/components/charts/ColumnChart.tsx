import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACE, type Ink } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';

const TALLEST = 24;
/** Even a zero has a stub, so that every column can be seen. */
const SHORTEST = 3;

interface Props {
  values: number[];
  /** The value that fills the height. Charts that stand side by side share one. */
  most: number;
  color: Ink;
}

/** A few small columns, each under its number. Its parent says the same in words. */
export function ColumnChart({ values, most, color }: Props) {
  const styles = useStyles();
  const colors = useTheme();
  return (
    <View aria-hidden style={styles.chart}>
      {values.map((value, index) => (
        <View key={index} style={styles.slot}>
          {value > 0 && (
            <Text variant="caption" centered allowFontScaling={false} numberOfLines={1}>
              {value}
            </Text>
          )}
          <View
            style={[
              styles.column,
              value > 0 && {
                height: SHORTEST + ((TALLEST - SHORTEST) * value) / most,
                backgroundColor: colors[color],
              },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: { flexDirection: 'row', flexGrow: 1, alignItems: 'flex-end' },
  slot: { flex: 1, maxWidth: 36 },
  column: { height: SHORTEST, marginHorizontal: 2, borderRadius: SPACE.xs, backgroundColor: colors.border },
}));
