import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { LineIcon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

/** A tinted note. By default it is the lock that marks something as private. */
export function Callout({ text, title, tone = 'info', icon = 'lock-closed', children }: Props) {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <Row
      gap="md"
      style={{ backgroundColor, alignItems: 'flex-start', padding: SPACE.md, borderRadius: RADIUS.md }}
    >
      <LineIcon name={icon} size={18} tone={tone} />
      <Column gap="xs" grow>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" tone={tone}>
          {text}
        </Text>
        {children ? <View style={{ marginTop: SPACE.xs }}>{children}</View> : null}
      </Column>
    </Row>
  );
}
