import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialsOf } from '@/components/ui/Avatars';
import { Icon } from '@/components/ui/Icon';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { navigationTexts as texts } from '@/constants/texts/navigation';
import { RADIUS } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/signOut';
import type { MenuEntry } from '../navigation/tables';

const FOR_EVERYONE: MenuEntry[] = [
  { screen: 'QrScan', icon: 'qr-code-outline' },
  { screen: 'Settings', icon: 'settings-outline' },
];

/** The header's avatar, and the menu that it opens. */
export function AccountMenu({ name, entries = [] }: { name?: string; entries?: MenuEntry[] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const go = ({ screen }: MenuEntry) => {
    setOpen(false);
    navigation.navigate(screen);
  };
  return (
    <>
      <View>
        <Touchable aria-label={texts.accountMenu} onPress={() => setOpen(true)} style={styles.avatar}>
          {name ? null : <Icon name="person" color="onBrand" />}
        </Touchable>
        {/* A picture over the button, not its text: voice control would take initials for its name. */}
        {name ? (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.initials]}>
            <Text variant="strong" color="onBrand" allowFontScaling={false}>
              {initialsOf(name)}
            </Text>
          </View>
        ) : null}
      </View>
      <Sheet visible={open} title={name || texts.account} onClose={() => setOpen(false)}>
        <SettingsGroup>
          {[...entries, ...FOR_EVERYONE].map((entry) => (
            <SettingsRow
              key={entry.screen}
              icon={entry.icon}
              title={texts.titles[entry.screen]}
              onPress={() => go(entry)}
            />
          ))}
          <SettingsRow
            icon="log-out-outline"
            tone="danger"
            title={texts.signOut}
            onPress={() => dispatch(signOut())}
          />
        </SettingsGroup>
      </Sheet>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  initials: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  avatar: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.onBrand,
    backgroundColor: colors.avatar,
  },
}));
