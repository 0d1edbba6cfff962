import Ionicons from '@expo/vector-icons/Ionicons';
import { useWindowDimensions, View } from 'react-native';
import { MOST_TEXT_SCALE, RADIUS, TYPE, type Ink, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: Ink;
  tone?: Tone;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color = 'secondary', tone }: Props) {
  const colors = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? colors.tones[tone].ink : colors[color]} />
  );
}

/** An icon level with the first line of the small text beside it, at any text size. */
export function LineIcon(props: Props) {
  const height = TYPE.small.lineHeight * Math.min(useWindowDimensions().fontScale, MOST_TEXT_SCALE);
  return (
    <View style={{ height, justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
  );
}

/** An icon on a tinted disc or rounded square. */
export function IconDisc({
  name,
  size = 40,
  tone = 'neutral',
  square,
}: Omit<Props, 'color'> & { square?: boolean }) {
  const backgroundColor = useTheme().tones[tone].fill;
  const shape = { width: size, height: size, borderRadius: square ? RADIUS.md : RADIUS.round };
  return (
    <View style={[shape, { backgroundColor, alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
