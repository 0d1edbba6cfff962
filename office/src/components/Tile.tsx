import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  count: number;
  label: string;
  href?: string;
  children?: ReactNode;
}

export function Tile({ icon, count, label, href, children }: Props) {
  const Box = href ? 'a' : 'div';
  return (
    <Box className="card tile" href={href}>
      <Icon name={icon} />
      <div>
        <strong>{count.toLocaleString()}</strong> <small>{label}</small>
      </div>
      {children}
    </Box>
  );
}
