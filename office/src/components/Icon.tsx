import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

export type IconName = keyof typeof glyphs;

/** The phone app's Ionicons. Decorative: a word always stands beside it. */
export function Icon({ name }: { name: IconName }) {
  return <span className="icon" aria-hidden data-glyph={String.fromCodePoint(glyphs[name])} />;
}
