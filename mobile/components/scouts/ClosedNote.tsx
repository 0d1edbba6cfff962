import type { CloseReason, Side } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import { View } from 'react-native';
import { IconDisc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { chatTexts } from '@/constants/texts/chat';
import { scoutTexts } from '@/constants/texts/scouts';
import { useSide } from '@/hooks/useSide';
import { useUser } from '@/hooks/useUser';
import { formatDateTime } from '@/utils/dates';

function causeOf(
  { closedBy, closedAt }: Scout,
  reason: CloseReason,
  side: Side,
  deletionRequestedAt?: string | null,
) {
  if (reason === 'finished' && closedBy) return chatTexts.finishedBy[side][closedBy];
  // The server gives a block and a deletion one reason, but the seeker knows which it was.
  const isOwnDeletion =
    side === 'seeker' && deletionRequestedAt && closedAt && closedAt >= deletionRequestedAt;
  return reason === 'ended' && isOwnDeletion
    ? chatTexts.closedByOwnDeletion
    : chatTexts.closeReasons[side][reason];
}

/** Who or what closed a thread, and when. The thread can know its `reason` a moment before the scout knows the rest. */
export function ClosedNote({ scout, reason }: { scout: Scout; reason: CloseReason }) {
  const side = useSide();
  const { declineReason } = scout;
  const deletionRequestedAt = useUser()?.deletionRequestedAt;
  const closedAt = reason === 'expired' ? scout.expiresAt : scout.closedAt;
  return (
    <Row gap="md" aria-live="polite">
      <IconDisc name="lock-closed" square />
      <View style={{ flex: 1 }}>
        <Text variant="label">{chatTexts.closed}</Text>
        <Text variant="small" color="body">
          {causeOf(scout, reason, side, deletionRequestedAt)}
        </Text>
        {declineReason && (
          <Text variant="small" color="body">
            {scoutTexts.reasonGiven(scoutTexts.declineReasons[declineReason])}
          </Text>
        )}
        {closedAt ? <Text variant="caption">{formatDateTime(closedAt)}</Text> : null}
      </View>
    </Row>
  );
}
