import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';

/** The palette for the theme in Settings. The platform is told too, for its keyboard, pickers and scroll bars. */
export function useChosenPalette(): Palette {
  const system = useColorScheme();
  const choice = useAppSelector((state) => state.preferences.theme);
  useEffect(() => {
    if (Platform.OS === 'web')
      document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
    else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
  return (choice === 'system' ? system : choice) === 'dark' ? PALETTES.dark : PALETTES.light;
}
