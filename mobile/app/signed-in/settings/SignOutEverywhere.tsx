import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { settingsTexts } from '@/constants/texts/settings';
import { useEndSessionsMutation } from '@/store/api/account';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/session';
import { showToast } from '@/utils/toast';

const texts = settingsTexts.everywhere;

/** Unlike a plain sign-out it waits for the server, since leaving this device proves nothing of the others. */
export function SignOutEverywhere() {
  const dispatch = useAppDispatch();
  const [endSessions, { isLoading }] = useEndSessionsMutation();
  const [asking, setAsking] = useState(false);

  async function confirm() {
    if ((await endSessions({ everywhere: true })).error) return;
    dispatch(signedOut());
    showToast('success', texts.done);
  }

  return (
    <>
      <SettingsRow
        icon="laptop-outline"
        title={texts.action}
        subtitle={texts.hint}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={texts.title}
        text={texts.text}
        confirm={{
          label: texts.action,
          variant: 'danger',
          busy: isLoading,
          needsConnection: true,
          allowed: 'whileDeleting',
          onPress: confirm,
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
