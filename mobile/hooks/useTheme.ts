import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from '@/constants/theme';

export const PaletteContext = createContext(PALETTES.light);

export function useTheme(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook that gives the current theme's styles. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const light = StyleSheet.create(build(PALETTES.light));
  const dark = StyleSheet.create(build(PALETTES.dark));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
