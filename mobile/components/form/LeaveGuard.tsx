import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { commonTexts } from '@/constants/texts/common';
import { showToast } from '@/utils/toast';

interface GuardedForm {
  saving: boolean;
  formState: { isDirty: boolean };
  discard: () => void;
}

/** Leaving asks if anything is unsaved. During a save it waits, and is called off if the save fails. */
export function LeaveGuard({ form: { saving, formState, discard } }: { form: GuardedForm }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<{ action: NavigationAction; waits: boolean } | null>(null);
  const holds = formState.isDirty || saving;
  if (leaving?.waits && holds && !saving) setLeaving(null);
  usePreventRemove(holds, ({ data }) => {
    setLeaving({ action: data.action, waits: saving });
    if (saving) showToast('info', commonTexts.waitingForSave);
  });

  useEffect(() => {
    if (leaving && !holds) navigation.dispatch(leaving.action);
  }, [holds, leaving, navigation]);

  useEffect(() => {
    if (!holds || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [holds]);

  return (
    <ConfirmSheet
      visible={leaving !== null && holds && !saving}
      title={commonTexts.discardTitle}
      text={commonTexts.discardBody}
      confirm={{
        label: commonTexts.discard,
        variant: 'danger',
        onPress: discard,
      }}
      cancelLabel={commonTexts.keepEditing}
      onClose={() => setLeaving(null)}
    />
  );
}
