import {
  ActivityIndicator,
  Image,
  type ImageSourcePropType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADIUS, SPACE, TARGET, type Ink } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type WriteProps } from './Touchable';

const INKS = {
  primary: 'onAction',
  secondary: 'heading',
  danger: 'onDanger',
  dangerOutline: 'danger',
  link: 'action',
  provider: 'onProvider',
} as const satisfies Record<string, Ink>;

export interface ButtonProps extends WriteProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** A brand's own picture, in place of the icon. */
  artwork?: ImageSourcePropType | null;
  /** A 44-point pill for use inside a card. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  artwork,
  compact,
  busy,
  disabled,
  style,
  'aria-label': spoken = label,
  ...write
}: ButtonProps) {
  const styles = useStyles();
  const colors = useTheme();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-label={spoken}
      aria-busy={busy}
      disabled={disabled || busy}
      {...write}
      onPress={() => onPress()}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : artwork ? (
        <Image aria-hidden source={artwork} resizeMode="contain" style={styles.artwork} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  artwork: { width: 20, height: 20 },
  compact: { minHeight: TARGET, borderRadius: RADIUS.round },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.danger },
  provider: { backgroundColor: colors.provider, borderWidth: 1, borderColor: colors.outline },
  link: { minHeight: TARGET, paddingHorizontal: SPACE.sm },
}));
