import { useState } from 'react';
import { showToast } from '@/utils/toast';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface Props extends Omit<ButtonProps, 'onPress'> {
  /** The sheet's question, its explanation and its two answers, then the toast of success. */
  texts: { title: string; text: string; confirm: string; keep?: string; done: string };
  /** A mutation's trigger. Its failure has a toast already. */
  act: () => Promise<{ error?: unknown }>;
  onDone?: () => void;
}

/** A button that asks before a write that cannot be undone. */
export function ConfirmButton({ texts, act, onDone, ...button }: Props) {
  const [step, setStep] = useState<'idle' | 'asking' | 'acting'>('idle');

  async function confirm() {
    setStep('acting');
    const { error } = await act();
    setStep('idle');
    if (error) return;
    showToast('success', texts.done);
    onDone?.();
  }
  return (
    <>
      <Button variant="dangerOutline" needsConnection {...button} onPress={() => setStep('asking')} />
      <ConfirmSheet
        visible={step !== 'idle'}
        title={texts.title}
        text={texts.text}
        confirm={{
          label: texts.confirm,
          variant: 'danger',
          busy: step === 'acting',
          needsConnection: true,
          allowed: button.allowed,
          onPress: confirm,
        }}
        cancelLabel={texts.keep}
        onClose={() => setStep('idle')}
      />
    </>
  );
}
