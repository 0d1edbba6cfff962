import { View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...props }: Props) {
  return <View {...props} style={[{ gap: SPACE[gap] }, grow && { flex: 1 }, style]} />;
}

export function Row({ wrap, spread, style, ...props }: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      {...props}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
