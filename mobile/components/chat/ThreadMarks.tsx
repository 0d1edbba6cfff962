import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { chatTexts } from '@/constants/texts/chat';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { useUnseenCount } from '@/hooks/useThread';
import type { Thread } from '@/utils/chat/thread';

export const DaySeparator = memo(function DaySeparator({ label }: { label: string }) {
  return (
    <Text variant="badge" color="secondary" style={useStyles().mark}>
      {label}
    </Text>
  );
});

/** Something that happened between two messages. */
export function ThreadNote({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Text variant="small" tone="warning" centered style={[styles.mark, styles.note]}>
      {text}
    </Text>
  );
}

export function NewMessagesDivider() {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="badge" color="action">
        {chatTexts.newMessages}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

/** The face of the button that Gifted Chat shows once the reader has scrolled away. It counts what waits below. */
export function ToLatest({ thread }: { thread: Thread }) {
  const styles = useStyles();
  const count = useUnseenCount(thread);
  const label = count > 0 ? chatTexts.newCount(count) : chatTexts.toLatest;
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={label}
      style={[styles.toLatest, count > 0 && styles.news]}
    >
      {count > 0 && (
        <Text variant="label" color="onAction">
          {label}
        </Text>
      )}
      <Icon name="chevron-down" size={22} color={count > 0 ? 'onAction' : 'heading'} />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  mark: {
    alignSelf: 'center',
    marginVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.subtle,
  },
  note: { paddingVertical: SPACE.sm, backgroundColor: colors.tones.warning.fill },
  divider: { paddingVertical: SPACE.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.action },
  toLatest: {
    justifyContent: 'center',
    minWidth: TARGET,
    minHeight: TARGET,
    borderRadius: RADIUS.round,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: colors.raisedShadow,
  },
  news: { paddingLeft: SPACE.lg, paddingRight: SPACE.md, borderWidth: 0, backgroundColor: colors.action },
}));
