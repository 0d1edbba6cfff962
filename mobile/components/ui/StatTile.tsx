import type { Tone } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  value: number | string;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

/** Two fit on a line of `<Row wrap gap="md" style={{ alignItems: 'stretch' }}>`. */
export function StatTile({ icon, value, label, tone, onPress }: Props) {
  const flexBasis = useLargeText() ? '100%' : '40%';
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, flexBasis }}>
      <Row gap="md">
        <IconDisc name={icon} tone={tone} />
        <Text variant="figure">{value}</Text>
      </Row>
      <Text variant="small">{label}</Text>
    </Card>
  );
}
