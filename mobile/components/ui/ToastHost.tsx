import { useEffect } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { CONTENT_WIDTH, RADIUS, SPACE, TARGET, type Tone } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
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

/** The room that a button takes at each end of the header. */
const HEADER_BUTTON = TARGET + SPACE.lg;

type Params = ToastConfigParams<{ tone: Tone; onPress?: () => void }>;

function ToastBody({ text1, isVisible, props: { tone, onPress } }: Params) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { width } = useWindowDimensions();
  const margin = useLargeText() ? SPACE.sm : HEADER_BUTTON;
  if (!isVisible) return null;
  return (
    <Pressable
      role="alert"
      aria-live="polite"
      style={[
        styles.toast,
        { width: width - 2 * margin, backgroundColor: tones[tone].fill, borderColor: tones[tone].ink },
      ]}
      onPress={() => {
        hideToast();
        onPress?.();
      }}
    >
      <Icon name={ICONS[tone]} tone={tone} />
      <Text variant="label" tone={tone} style={styles.text}>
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
  // Over the header's title, the one place where it hides no control.
  return <Toast config={config} topOffset={top + 6} />;
}

const useStyles = makeStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: CONTENT_WIDTH,
    minHeight: TARGET + SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    boxShadow: colors.raisedShadow,
  },
  text: { lineHeight: 18 },
}));
