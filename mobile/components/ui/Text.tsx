import { Text as NativeText, type TextProps } from 'react-native';
import { MOST_TEXT_SCALE, TYPE, type Ink, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type Variant = keyof typeof TYPE;

interface Props extends TextProps {
  variant?: Variant;
  color?: Ink;
  /** For text that lies on this tone's fill. */
  tone?: Tone;
  centered?: boolean;
}

const INKS: Record<Variant, Ink> = {
  display: 'heading',
  figure: 'heading',
  section: 'heading',
  title: 'heading',
  strong: 'heading',
  body: 'body',
  label: 'body',
  small: 'secondary',
  badge: 'body',
  caption: 'secondary',
};

/** Headings start larger and grow less, so that their words fit a line. */
const LARGEST_SIZE = 34;

export function Text({ variant = 'body', color = INKS[variant], tone, centered, style, ...props }: Props) {
  const colors = useTheme();
  // The limits make a long word or address wrap where it would otherwise overflow.
  const ink = {
    color: tone ? colors.tones[tone].ink : colors[color],
    flexShrink: variant === 'figure' ? 0 : 1,
    minWidth: 0,
    maxWidth: '100%',
  } as const;
  const mostScale = Math.min(MOST_TEXT_SCALE, LARGEST_SIZE / TYPE[variant].fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale}
      {...props}
      style={[TYPE[variant], ink, centered && { textAlign: 'center' }, style]}
    />
  );
}
