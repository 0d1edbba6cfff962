import { useEffect } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { CONTENT_WIDTH, RADIUS, SPACE, TARGET, type Tone } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { handOverToast, hideToast } from '@/utils/toast';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'notifications',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

type Params = ToastConfigParams<{ tone: Tone; onPress?: () => void }>;

function ToastBody({ text1, isVisible, props: { tone, onPress } }: Params) {
  const styles = useStyles();
  const { tones } = useTheme();
  if (!isVisible) return null;
  return (
    <Pressable
      role="alert"
      aria-live="polite"
      style={[styles.toast, { backgroundColor: tones[tone].fill, borderColor: tones[tone].ink }]}
      onPress={() => {
        hideToast();
        onPress?.();
      }}
    >
      <Icon name={ICONS[tone]} tone={tone} size={24} />
      <Text variant="label" tone={tone}>
        {text1}
      </Text>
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
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    boxShadow: colors.raisedShadow,
  },
}));
