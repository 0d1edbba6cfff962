import type { Ink } from '@/constants/theme';
import { LineIcon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  children: string;
  iconColor?: Ink;
  color?: Ink;
  numberOfLines?: number;
}

export function IconText({ icon, children, iconColor, color = 'body', numberOfLines }: Props) {
  return (
    <Row style={{ alignItems: 'flex-start', flexShrink: 1 }}>
      <LineIcon name={icon} size={16} color={iconColor} />
      <Text variant="small" color={color} numberOfLines={numberOfLines}>
        {children}
      </Text>
    </Row>
  );
}
