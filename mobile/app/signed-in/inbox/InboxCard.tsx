import type { InboxKind, InboxMessage } from '@job-scouting/contract/inbox';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, IconDisc, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { inboxTexts as texts } from '@/constants/texts/inbox';
import { RADIUS, type Tone } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { formatAgo } from '@/utils/dates';
import { useOpenNotice } from './useOpenNotice';

const LOOKS: Record<InboxKind, { icon: IconName; tone: Tone }> = {
  qrLink: { icon: 'qr-code', tone: 'info' },
  scout: { icon: 'paper-plane', tone: 'success' },
  favorite: { icon: 'heart', tone: 'danger' },
  eventReminder: { icon: 'alarm', tone: 'warning' },
  system: { icon: 'information-circle', tone: 'neutral' },
};

function lookOf({ kind, target }: InboxMessage): { icon: IconName; tone: Tone; label: string } {
  if (target === 'chat') return { icon: 'chatbubble', tone: 'info', label: texts.chat };
  if (target === 'event' && kind === 'system')
    return { icon: 'calendar', tone: 'warning', label: texts.event };
  return { ...LOOKS[kind], label: texts.kinds[kind] };
}

export function InboxCard({ message }: { message: InboxMessage }) {
  const styles = useStyles();
  const open = useOpenNotice();
  const { title, read, url, target, createdAt } = message;
  const [headline, ...details] = title.split('\n');
  const { icon, tone, label } = lookOf(message);
  return (
    <Card edge={read ? undefined : 'action'} onPress={() => open(message)}>
      <Row gap="md">
        <IconDisc name={icon} tone={tone} />
        <Column gap="xs" grow>
          <Text variant={read ? 'body' : 'strong'}>{headline}</Text>
          {details.length > 0 && <Text selectable>{details.join('\n')}</Text>}
          {url ? (
            <Text variant="small" color="link" numberOfLines={1}>
              {url}
            </Text>
          ) : null}
          <Text variant="caption">{`${label} · ${formatAgo(createdAt)}`}</Text>
        </Column>
        {!read && <View role="img" aria-label={texts.unread} style={styles.dot} />}
        {read && (url || target) ? <Icon name="chevron-forward" size={18} /> : null}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  dot: { width: 10, height: 10, margin: 4, borderRadius: RADIUS.round, backgroundColor: colors.action },
}));
