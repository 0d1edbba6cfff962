import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonTexts } from '@/constants/texts/common';
import { SPACE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useOnline } from '@/hooks/useOnline';
import { makeStyles } from '@/hooks/useTheme';
import { useAppDispatch } from '@/store/hooks';
import { probeServer } from '@/store/refresh';

export function OfflineBanner() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const largeText = useLargeText();
  if (useOnline()) return null;
  return (
    <Row aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size={18} tone="warning" />
      <Text variant="label" tone="warning" style={styles.title}>
        {commonTexts.offline}
      </Text>
      <Text variant="caption" tone="warning" style={styles.detail}>
        {largeText ? null : commonTexts.offlineDetail}
      </Text>
      <Touchable onPress={() => dispatch(probeServer())}>
        <Text variant="label" tone="warning" centered style={styles.retry}>
          {commonTexts.retry}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: { paddingHorizontal: SPACE.lg, backgroundColor: colors.tones.warning.fill },
  title: { flexShrink: 0 },
  detail: { flex: 1 },
  retry: { textDecorationLine: 'underline' },
}));
