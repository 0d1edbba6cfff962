import { memo } from 'react';
import { StyleSheet, Text as Span, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row as Line } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { chatTexts } from '@/constants/texts/chat';
import { commonTexts } from '@/constants/texts/common';
import { RADIUS, SPACE } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import type { Delivery, Row } from '@/utils/chat/rows';
import { formatTime } from '@/utils/dates';
import { splitAtLinks } from '@/utils/links';

const ICONS: Record<Delivery, IconName> = {
  sending: 'time-outline',
  unconfirmed: 'sync',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
};

interface Props extends Pick<Row, 'id' | 'text' | 'sentAt' | 'delivery'> {
  writer: string | undefined;
  onOpen: (id: string) => void;
  /** For a message that is stuck, and may yet go. */
  onRetry?: () => void;
}

/** Its props are plain values and stable functions, so it draws again only when its own message changes. */
export const MessageRow = memo(function MessageRow({
  id,
  text,
  sentAt,
  delivery,
  writer,
  onOpen,
  onRetry,
}: Props) {
  const styles = useStyles();
  const failed = delivery === 'failed';
  const tone = failed ? 'danger' : undefined;
  const stamp = [formatTime(sentAt), delivery && chatTexts.deliveries[delivery]].filter(Boolean).join(' · ');
  const stampColor = delivery ? 'onBrandMuted' : 'secondary';
  return (
    <View testID="message" style={[styles.row, delivery && styles.ownRow]}>
      {writer ? (
        <Text variant="badge" color="secondary" numberOfLines={1} style={styles.writer}>
          {writer}
        </Text>
      ) : null}
      <Touchable
        onPress={() => onOpen(id)}
        onLongPress={() => onOpen(id)}
        style={[styles.bubble, delivery ? styles.own : styles.theirs, failed && styles.failed]}
      >
        <Text color={delivery ? 'onBrand' : 'body'} tone={tone} style={!text && styles.removed}>
          {splitAtLinks(text || chatTexts.removed).map((piece, index) =>
            piece.url ? (
              <Span key={index} style={styles.link}>
                {piece.text}
              </Span>
            ) : (
              piece.text
            ),
          )}
        </Text>
        <Line gap="xs" style={styles.stamp}>
          <Text variant="caption" color={stampColor} tone={tone}>
            {stamp}
          </Text>
          {delivery && <Icon name={ICONS[delivery]} size={14} color={stampColor} tone={tone} />}
        </Line>
      </Touchable>
      {onRetry && (
        <Button
          variant="link"
          compact
          icon="refresh"
          label={commonTexts.retry}
          aria-label={chatTexts.resend}
          onPress={onRetry}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { alignItems: 'flex-start', paddingVertical: 3 },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '84%',
    gap: 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  own: { backgroundColor: colors.hero[colors.dark ? 1 : 0], borderBottomRightRadius: SPACE.xs },
  theirs: {
    backgroundColor: colors.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderBottomLeftRadius: SPACE.xs,
  },
  failed: { backgroundColor: colors.tones.danger.fill },
  writer: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs, paddingBottom: 2 },
  link: { textDecorationLine: 'underline' },
  removed: { fontStyle: 'italic' },
  stamp: { alignSelf: 'flex-end' },
}));
