import { type ReactNode, useEffect, useId, useRef } from 'react';
import { Button } from './Button';

interface Props {
  title: string;
  children: ReactNode;
  actions: ReactNode;
  closeLabel?: string;
  onClose: () => void;
}

/** Open while it is rendered. The browser traps the focus in it, and Escape closes it. */
export function Dialog({ title, children, actions, closeLabel = 'Cancel', onClose }: Props) {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog ref={dialog} aria-labelledby={titleId} onClose={onClose}>
      <h2 id={titleId}>{title}</h2>
      {children}
      <div className="actions">
        <Button onClick={() => dialog.current?.close()}>{closeLabel}</Button>
        {actions}
      </div>
    </dialog>
  );
}
