import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { RADIUS, SPACE } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { useWide } from '@/hooks/useWide';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FaceProps {
  label: string;
  active?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A pill's look alone, for a control that handles the press itself. */
export function PillFace({ label, active, icon, trailingIcon }: FaceProps) {
  const styles = useStyles();
  const ink = active ? 'onAction' : 'body';
  return (
    <View style={[styles.pill, active && styles.active]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="label" color={ink} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
    </View>
  );
}

export function FilterPill({ onPress, ...face }: FaceProps & { onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={!!face.active}
      aria-label={face.label}
      onPress={onPress}
      style={styles.target}
    >
      <PillFace {...face} />
    </Touchable>
  );
}

/** A chosen value, removed by a tap. */
export function Chip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={commonTexts.remove(label)} onPress={onRemove} style={styles.target}>
      <View style={[styles.pill, styles.chip]}>
        <Text variant="label" tone="success" numberOfLines={1}>
          {label}
        </Text>
        <Icon name="close" size={16} tone="success" />
      </View>
    </Touchable>
  );
}

/** One line of pills that scrolls sideways to the screen's edges. */
export function PillRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const wide = useWide();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, wide && styles.wrapped]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  active: { backgroundColor: colors.action, borderColor: colors.action },
  chip: { backgroundColor: colors.tones.success.fill, borderWidth: 0, paddingRight: 10 },
  // A mouse cannot drag a row sideways.
  wrapped: { width: '100%', flexWrap: 'wrap' },
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  row: { columnGap: SPACE.sm, paddingHorizontal: SPACE.lg, alignItems: 'center' },
}));
