import { Icon, IconDisc, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  chosen: boolean;
  onPress: () => void;
}

export function RoleOption({ icon, title, text, chosen, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={title}
      accessibilityHint={text}
      onPress={onPress}
      style={[styles.option, chosen && styles.chosen]}
    >
      <IconDisc name={icon} size={48} tone={chosen ? 'success' : 'info'} />
      <Column gap="xs" grow>
        <Text variant="title">{title}</Text>
        <Text variant="small">{text}</Text>
      </Column>
      <Icon
        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={chosen ? 'action' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.action },
}));
