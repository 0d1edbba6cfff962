import { useEffect } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { CONTENT_WIDTH, RADIUS, SPACE, TARGET, type Tone } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { handOverToast, hideToast } from '@/utils/toast';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information',
  info: 'notifications',
  success: 'checkmark',
  warning: 'warning',
  danger: 'alert',
};

type Params = ToastConfigParams<{ tone: Tone; onPress?: () => void }>;

function ToastBody({ text1, isVisible, props: { tone, onPress } }: Params) {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Pressable
      role="alert"
      aria-live="polite"
      style={styles.toast}
      onPress={() => {
        hideToast();
        onPress?.();
      }}
    >
      <IconDisc name={ICONS[tone]} tone={tone} size={32} />
      <Text variant="label">{text1}</Text>
    </Pressable>
  );
}

const config = { app: (params: Params) => <ToastBody {...params} /> };

/** One for the app, and one in each open sheet, which would otherwise cover it. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const since = Date.now();
    return () => handOverToast(since);
  }, []);
  // Below the header, whose buttons stay within reach.
  return <Toast config={config} topOffset={top + 68} />;
}

const useStyles = makeStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    width: '92%',
    maxWidth: CONTENT_WIDTH,
    minHeight: TARGET,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: colors.raisedShadow,
  },
}));
