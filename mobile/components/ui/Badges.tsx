import { View } from 'react-native';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A fact on a card. Skills are `outlined`. */
export function Tag({ label, icon, outlined }: { label: string; icon?: IconName; outlined?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, outlined ? styles.outlined : styles.tag]}>
      {icon && <Icon name={icon} size={12} />}
      <Text variant="caption" color="body" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function StatusPill({ label, icon, tone }: { label: string; icon: IconName; tone: Tone }) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="badge" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export const shortCount = (count: number) => (count > 99 ? '99+' : String(count));

/** A green number. Shows nothing for 0. */
export function CountPill({ count }: { count: number | undefined }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={styles.count}>
      <Text variant="badge" color="onAction" maxFontSizeMultiplier={1.3}>
        {shortCount(count)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.xl,
  },
  tag: { borderRadius: RADIUS.sm, backgroundColor: colors.subtle },
  outlined: { borderWidth: 1, borderColor: colors.border, paddingVertical: 4 },
  count: {
    alignItems: 'center',
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.action,
  },
}));
