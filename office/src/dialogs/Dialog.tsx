import { type ReactNode, useEffect, useId, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../components/Button';
import { dialogClosed } from './state';

interface Props {
  title: string;
  children: ReactNode;
  actions: ReactNode;
  closeLabel?: string;
  /** It stays open until its request is answered, so that a refusal is seen. */
  busy?: boolean;
}

/** Open while it is rendered. The browser traps the focus in it, and Escape closes it. */
export function Dialog({ title, children, actions, closeLabel = 'Cancel', busy }: Props) {
  const dispatch = useDispatch();
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      onCancel={(event) => busy && event.preventDefault()}
      onClose={() => dispatch(dialogClosed())}
    >
      <h2 id={titleId}>{title}</h2>
      {children}
      <div className="actions">
        <Button busy={busy} onClick={() => dialog.current?.close()}>
          {closeLabel}
        </Button>
        {actions}
      </div>
    </dialog>
  );
}
