import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonTexts } from '@/constants/texts/common';
import { SPACE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useOnline } from '@/hooks/useOnline';
import { makeStyles } from '@/hooks/useTheme';
import { useRestriction } from '@/hooks/useWriteObstacle';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { retryAsked } from '@/store/live/failedRefreshes';
import { probeServer } from '@/store/refresh';

/** Under the header: why what is shown may be old, and why nothing can be changed. */
export function Banners() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const refreshFailed = useAppSelector((state) => state.failedRefreshes.onScreen > 0);
  const restriction = useRestriction();
  return (
    <>
      {!online && (
        <SavedDataBanner
          icon="cloud-offline"
          title={commonTexts.offline}
          detail={commonTexts.offlineDetail}
          onRetry={() => dispatch(probeServer())}
        />
      )}
      {online && refreshFailed && (
        <SavedDataBanner
          icon="alert-circle"
          title={commonTexts.notRefreshed}
          onRetry={() => dispatch(retryAsked())}
        />
      )}
      {restriction ? (
        <Row aria-live="polite" style={[styles.banner, styles.restriction]}>
          <Icon name="hand-left" size={18} tone="danger" />
          <Text variant="small" tone="danger" maxFontSizeMultiplier={1.3} style={styles.detail}>
            {restriction}
          </Text>
        </Row>
      ) : null}
    </>
  );
}

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  onRetry: () => unknown;
}

function SavedDataBanner({ icon, title, detail, onRetry }: Props) {
  const styles = useStyles();
  return (
    <Row aria-live="polite" style={styles.banner}>
      <Icon name={icon} size={18} tone="warning" />
      <Text variant="label" tone="warning">
        {title}
      </Text>
      <Text variant="caption" tone="warning" style={styles.detail}>
        {useLargeText() ? null : detail}
      </Text>
      <Touchable onPress={onRetry}>
        <Text variant="label" tone="warning" centered style={styles.retry}>
          {commonTexts.retry}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: { paddingHorizontal: SPACE.lg, backgroundColor: colors.tones.warning.fill },
  restriction: { paddingVertical: SPACE.sm, backgroundColor: colors.tones.danger.fill },
  detail: { flex: 1 },
  retry: { textDecorationLine: 'underline' },
}));
