import { RADIUS, type Ink } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: Ink;
  /** The palette colour of the disc behind the icon. */
  fill?: 'subtle' | 'action' | 'brandGlass';
}

export function IconButton({ icon, label, color = 'heading', fill, style, ...props }: Props) {
  const colors = useTheme();
  const disc = {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: fill && colors[fill],
  } as const;
  return (
    <Touchable aria-label={label} {...props} style={[disc, style]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
