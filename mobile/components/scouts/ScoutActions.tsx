import { isOpen } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Layout';
import { scoutTexts } from '@/constants/texts/scouts';
import { useScoutStatus } from '@/hooks/useScoutStatus';
import { useSide } from '@/hooks/useSide';
import { useMoveScoutMutation } from '@/store/api/scouts';
import { AcceptSheet } from './AcceptSheet';
import { DeclineSheet } from './DeclineSheet';

/** The chat, and the moves that this side can still make. */
export function ScoutActions({ scout }: { scout: Scout }) {
  const navigation = useNavigation();
  const open = isOpen(useScoutStatus(scout));
  const answers = useSide() === 'seeker' && open;
  return (
    <>
      <Row wrap>
        {open && (answers ? <DeclineButton scout={scout} /> : <WithdrawButton id={scout.id} />)}
        <Button
          label={scout.unreadCount ? scoutTexts.chatWithUnread(scout.unreadCount) : scoutTexts.chat}
          icon="chatbubbles-outline"
          variant={answers || scout.closeReason ? 'secondary' : 'primary'}
          style={styles.share}
          onPress={() => navigation.navigate('Chat', { id: scout.id }, { pop: true })}
        />
      </Row>
      {answers && <AcceptButton scout={scout} />}
    </>
  );
}

function AcceptButton({ scout }: { scout: Scout }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={scoutTexts.accept}
        icon="checkmark-circle"
        disabled={!scout.company.verified}
        needsConnection
        onPress={() => setAsking(true)}
      />
      {asking && <AcceptSheet scout={scout} onClose={() => setAsking(false)} />}
    </>
  );
}

function DeclineButton({ scout }: { scout: Scout }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={scoutTexts.decline.label}
        variant="dangerOutline"
        style={styles.share}
        needsConnection
        onPress={() => setAsking(true)}
      />
      {asking && <DeclineSheet scout={scout} onClose={() => setAsking(false)} />}
    </>
  );
}

function WithdrawButton({ id }: { id: string }) {
  const [moveScout] = useMoveScoutMutation();
  return (
    <ConfirmButton
      label={scoutTexts.withdraw.label}
      texts={scoutTexts.withdraw}
      style={styles.share}
      act={() => moveScout({ id, move: 'withdraw' })}
    />
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, flexShrink: 1 } });
