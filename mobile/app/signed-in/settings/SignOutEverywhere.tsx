import { useState } from 'react';
import { ConfirmWriteSheet } from '@/components/ui/ConfirmWriteSheet';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { settingsTexts } from '@/constants/texts/settings';
import { useEndSessionsMutation } from '@/store/api/account';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/session';

const texts = settingsTexts.everywhere;

/** Unlike a plain sign-out it waits for the server, since leaving this device proves nothing of the others. */
export function SignOutEverywhere() {
  const dispatch = useAppDispatch();
  const [endSessions] = useEndSessionsMutation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SettingsRow
        icon="laptop-outline"
        title={texts.action}
        subtitle={texts.hint}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmWriteSheet
          texts={texts}
          act={() => endSessions({ everywhere: true })}
          allowed="whileDeleting"
          onDone={() => dispatch(signedOut())}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
