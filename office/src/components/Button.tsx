import type { ComponentProps } from 'react';
import { Icon, type IconName } from './Icon';

export interface ButtonProps extends ComponentProps<'button'> {
  look?: 'main' | 'danger' | 'plain';
  icon?: IconName;
  /** Ignores presses like `disabled`, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({ look = 'plain', icon, busy, children, onClick, ...rest }: ButtonProps) {
  return (
    <button
      type="button"
      className={`button ${look}`}
      aria-disabled={busy}
      onClick={busy ? (event) => event.preventDefault() : onClick}
      {...rest}
    >
      {icon && <Icon name={icon} />}
      {children}
    </button>
  );
}
