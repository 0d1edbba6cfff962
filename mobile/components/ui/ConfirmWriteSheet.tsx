import { useState, type ReactNode } from 'react';
import { showToast } from '@/utils/toast';
import { ConfirmSheet } from './ConfirmSheet';
import type { WriteProps } from './Touchable';

export interface ConfirmedWrite extends Pick<WriteProps, 'allowed'> {
  /** The sheet's question, its explanation and its two answers, then the toast of success. */
  texts: { title: string; text: string; confirm: string; keep?: string; done: string };
  /** A mutation's trigger. Its failure has a toast already. */
  act: () => Promise<{ error?: unknown }>;
  onDone?: () => void;
}

interface Props extends ConfirmedWrite {
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before a write that cannot be undone, and makes it. After a failure it stays open for another try. */
export function ConfirmWriteSheet({ texts, act, onDone, allowed, onClose, children }: Props) {
  const [busy, setBusy] = useState(false);

  async function onPress() {
    setBusy(true);
    const { error } = await act();
    setBusy(false);
    if (error) return;
    onClose();
    onDone?.();
    showToast('success', texts.done);
  }
  return (
    <ConfirmSheet
      visible
      title={texts.title}
      text={texts.text}
      confirm={{ label: texts.confirm, variant: 'danger', busy, needsConnection: true, allowed, onPress }}
      cancelLabel={texts.keep}
      onClose={onClose}
    >
      {children}
    </ConfirmSheet>
  );
}
