import { Icon } from './Icon';

const ICONS = {
  green: 'checkmark-circle-outline',
  amber: 'time-outline',
  red: 'alert-circle-outline',
  grey: 'remove-circle-outline',
} as const;

export function Status({ tint, children }: { tint: keyof typeof ICONS; children: string }) {
  return (
    <span className={`status ${tint}`}>
      <Icon name={ICONS[tint]} /> {children}
    </span>
  );
}
