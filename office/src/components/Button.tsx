import type { ComponentProps, MouseEvent } from 'react';
import { Icon, type IconName } from './Icon';

export interface ButtonProps extends ComponentProps<'button'> {
  look?: 'main' | 'danger' | 'plain';
  icon?: IconName;
  /** Ignores presses like `disabled`, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({ look = 'plain', icon, busy, children, onClick, ...rest }: ButtonProps) {
  function press(event: MouseEvent<HTMLButtonElement>) {
    // The second half of a double click can land on a dialog that the first half opened.
    if (busy || event.detail > 1) event.preventDefault();
    else onClick?.(event);
  }

  return (
    <button type="button" className={`button ${look}`} aria-disabled={busy} onClick={press} {...rest}>
      {icon && <Icon name={icon} />}
      {children}
    </button>
  );
}
