import { type ReactNode, useEffect, useId, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { onAddressChange } from '../address';
import { Button } from '../components/Button';
import { dialogDismissed } from './state';

interface Props {
  title: string;
  children: ReactNode;
  actions: ReactNode;
  closeLabel?: string;
  /** It stays open until its request is answered, so that a refusal is seen. */
  busy?: boolean;
  problem?: string;
}

/** Open while it is rendered. The browser traps the focus in it, and Escape or Back closes it. */
export function Dialog({ title, children, actions, closeLabel = 'Cancel', busy, problem }: Props) {
  const dispatch = useDispatch();
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => dialog.current?.showModal(), []);
  useEffect(() => onAddressChange(() => busy || dialog.current?.close()), [busy]);

  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      // Safari lacks `closedby`, and Chrome lets a second Escape past `onCancel`.
      closedby={busy ? 'none' : undefined}
      onCancel={(event) => busy && event.preventDefault()}
      onClose={() => dispatch(dialogDismissed())}
    >
      <h2 id={titleId}>{title}</h2>
      {children}
      <footer>
        {problem && <p role="alert">{problem}</p>}
        <div className="actions">
          <Button busy={busy} onClick={() => dialog.current?.close()}>
            {closeLabel}
          </Button>
          {actions}
        </div>
      </footer>
    </dialog>
  );
}
