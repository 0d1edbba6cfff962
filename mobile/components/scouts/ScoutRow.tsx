import type { Scout } from '@job-scouting/contract/scouts';
import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';
import { HiringTags } from '@/components/hiring/HiringTags';
import { PayLine } from '@/components/terms/PayLine';
import { CountPill } from '@/components/ui/Badges';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { chatTexts } from '@/constants/texts/chat';
import { scoutTexts } from '@/constants/texts/scouts';
import { useScoutStatus } from '@/hooks/useScoutStatus';
import { useSide } from '@/hooks/useSide';
import { useUser } from '@/hooks/useUser';
import { formatDay, formatTime, now } from '@/utils/dates';
import { partyName, writerName } from './party';
import { PartyPicture } from './PartyPicture';
import { ScoutStatusLine } from './ScoutStatusPill';

/** A seeker opens the scout, to answer it. A recruiter wrote it, and goes straight to the chat. */
export function ScoutRow({ scout }: { scout: Scout }) {
  const navigation = useNavigation();
  const side = useSide();
  const user = useUser();
  const status = useScoutStatus(scout);
  const { id, position, unreadCount } = scout;
  const latest = scout.lastMessage ?? { ...scout, from: 'company' as const, text: scout.message };
  // Every scout has a message, except in a saved list, which keeps no text at all.
  const text = scout.message ? latest.text.replace(/\s+/g, ' ') || chatTexts.removed : '…';
  const writer = latest.from === side && writerName(latest, { id: user?.id, side });
  const preview = writer ? scoutTexts.writtenBy(writer, text) : text;
  const hasNews = unreadCount > 0 || (side === 'seeker' && status === 'sent');

  return (
    <Card
      edge={hasNews ? 'action' : undefined}
      onPress={() => navigation.navigate(side === 'seeker' ? 'Scout' : 'Chat', { id })}
    >
      <Row gap="md" style={styles.top}>
        <PartyPicture scout={scout} size={50} />
        <Column gap="xs" grow>
          <Row spread>
            <Text variant="strong" numberOfLines={1}>
              {partyName(scout, side)}
            </Text>
            <Text variant="caption" color={hasNews ? 'action' : 'secondary'} style={styles.time}>
              {isSameDay(latest.createdAt, now())
                ? formatTime(latest.createdAt)
                : formatDay(latest.createdAt)}
            </Text>
          </Row>
          <Text variant="small" color="body" numberOfLines={1}>
            {position}
          </Text>
          {side === 'seeker' && <PayLine terms={scout.terms} />}
          <Row spread>
            <Text variant={hasNews ? 'label' : 'small'} numberOfLines={1}>
              {preview}
            </Text>
            {unreadCount > 0 && (
              <View role="img" aria-label={scoutTexts.unread(unreadCount)}>
                <CountPill count={unreadCount} />
              </View>
            )}
          </Row>
          <ScoutStatusLine scout={scout} />
          {scout.hiring && <HiringTags hiring={scout.hiring} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' }, time: { flexShrink: 0 } });
