import type { Scout } from '@job-scouting/contract/scouts';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { scoutTexts } from '@/constants/texts/scouts';
import { useSide } from '@/hooks/useSide';
import { useEndConversationMutation } from '@/store/api/scouts';
import { showToast } from '@/utils/toast';

/** Ends an accepted scout's conversation. Once it is closed, what is left is to take the name back. */
export function EndSheet({ scout, onClose }: { scout: Scout; onClose: () => void }) {
  const side = useSide();
  const [endConversation, { isLoading }] = useEndConversationMutation();
  // As it was when the sheet opened, so that the question cannot change under the finger.
  const [wasClosed] = useState(scout.closeReason !== null);
  const [hideName, setHideName] = useState(wasClosed);
  const { end, takeNameBack } = scoutTexts;
  const texts = wasClosed ? takeNameBack : end;

  async function confirm() {
    if ((await endConversation({ id: scout.id, hideName })).error) return;
    showToast('success', hideName ? takeNameBack.done : end.done);
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={texts.title}
      text={wasClosed ? takeNameBack.text : end.text[side]}
      onClose={onClose}
      confirm={{
        label: texts.label,
        variant: 'danger',
        busy: isLoading,
        needsConnection: true,
        allowed: hideName ? 'whileSuspended' : undefined,
        onPress: confirm,
      }}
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
    </ConfirmSheet>
  );
}
