import { View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';

/** The picture of a switch. The whole row around it is the control, which makes a larger target. */
export function Toggle({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: colors.onBrand },
}));
