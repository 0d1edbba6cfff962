import type { ReactNode } from 'react';
import { Icon, IconDisc, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface Props {
  icon: IconName;
  title: string;
  onPress: () => void;
  children: ReactNode;
}

/** A line in a card that leads to another screen. */
export function Lead({ icon, title, onPress, children }: Props) {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <IconDisc name={icon} size={36} tone="info" square />
        <Column gap="xs" grow>
          <Text variant="label" color="heading" numberOfLines={3}>
            {title}
          </Text>
          {children}
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}
