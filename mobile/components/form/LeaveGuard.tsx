import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { commonTexts } from '@/constants/texts/common';

/**
 * Asks before leaving with unsaved changes. Pass `isDirty && !isSubmitting`, so that a save can itself
 * leave the screen.
 */
export function LeaveGuard({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (!when || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [when]);

  const discard = () => {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  };
  return (
    <ConfirmSheet
      visible={leaving !== null}
      title={commonTexts.discardTitle}
      text={commonTexts.discardBody}
      confirm={{ label: commonTexts.discard, variant: 'danger', onPress: discard }}
      cancelLabel={commonTexts.keepEditing}
      onClose={() => setLeaving(null)}
    />
  );
}
