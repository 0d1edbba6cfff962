import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { makeStyles } from '@/hooks/useTheme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable, type WriteProps } from './Touchable';

const PAST_ICON = 68;

interface Props extends WriteProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress?: () => void;
  /** Makes the row a switch, which `onPress` flips. */
  checked?: boolean;
  disabled?: boolean;
}

export function SettingsRow({ icon, title, subtitle, tone = 'info', onPress, checked, ...control }: Props) {
  const styles = useStyles();
  const largeText = useLargeText();
  const isSwitch = checked !== undefined;
  const content = (
    <>
      {!largeText && <IconDisc name={icon} tone={tone} square />}
      <View style={styles.words}>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'heading'}>
          {title}
        </Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      // A browser has no hints, so a row with a subtitle is named by all of its text.
      aria-label={subtitle ? undefined : title}
      {...control}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {isSwitch ? <Toggle on={checked} /> : <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

export function GroupTitle({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <Text variant="badge" color="secondary" role="heading" style={styles.title}>
      {title}
    </Text>
  );
}

export function SettingsGroup({
  title,
  note,
  children,
}: {
  title?: string;
  note?: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  const marginLeft = useLargeText() ? SPACE.lg : PAST_ICON;
  return (
    <Column>
      {title ? <GroupTitle title={title} /> : null}
      <View style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.divider, { marginLeft }]} />}
            {row}
          </Fragment>
        ))}
      </View>
      {note ? (
        <Text variant="caption" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1 },
  title: {
    textTransform: 'uppercase',
    letterSpacing: 0.8,
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.xs,
  },
  note: { paddingHorizontal: SPACE.xs },
  group: {
    borderRadius: RADIUS.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
