import type { Scout } from '@job-scouting/contract/scouts';
import { useState } from 'react';
import { ConfirmWriteSheet } from '@/components/ui/ConfirmWriteSheet';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { scoutTexts } from '@/constants/texts/scouts';
import { useSide } from '@/hooks/useSide';
import { useEndConversationMutation } from '@/store/api/scouts';

/** Ends an accepted scout's conversation. Once it is closed, what is left is to take the name back. */
export function EndSheet({ scout, onClose }: { scout: Scout; onClose: () => void }) {
  const side = useSide();
  const [endConversation] = useEndConversationMutation();
  // As it was when the sheet opened, so that the question cannot change under the finger.
  const [wasClosed] = useState(scout.closeReason !== null);
  const [hideName, setHideName] = useState(wasClosed);
  const { end, takeNameBack } = scoutTexts;
  const { title, text, label } = wasClosed ? takeNameBack : { ...end, text: end.text[side] };

  return (
    <ConfirmWriteSheet
      texts={{ title, text, confirm: label, done: hideName ? takeNameBack.done : end.done }}
      act={() => endConversation({ id: scout.id, hideName })}
      allowed={hideName ? 'whileSuspended' : undefined}
      onClose={onClose}
    >
      {!wasClosed && side === 'seeker' && scout.seeker?.fullName !== undefined && (
        <SettingsGroup note={takeNameBack.text}>
          <SettingsRow
            icon="lock-closed-outline"
            title={end.alsoTakeName}
            checked={hideName}
            onPress={() => setHideName(!hideName)}
          />
        </SettingsGroup>
      )}
    </ConfirmWriteSheet>
  );
}
