import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { eventEditorTexts as texts } from '@/constants/texts/eventEditor';
import { useCancelEventMutation } from '@/store/api/events';
import { showToast } from '@/utils/toast';

export function CancelEventButton({ id, onCancelled }: { id: string; onCancelled: () => void }) {
  const [cancelEvent, { isLoading }] = useCancelEventMutation();
  const [asking, setAsking] = useState(false);
  const confirm = async () => {
    if ((await cancelEvent(id)).error) return setAsking(false);
    showToast('success', texts.cancelled);
    onCancelled();
  };
  return (
    <>
      <Button label={texts.cancel} variant="dangerOutline" needsConnection onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={texts.cancelTitle}
        text={texts.cancelText}
        confirm={{
          label: texts.cancel,
          variant: 'danger',
          busy: isLoading,
          needsConnection: true,
          onPress: confirm,
        }}
        cancelLabel={texts.keep}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
