import type { ButtonProps } from '@/components/ui/Button';

/**
 * ARTWORK SLOT: Google and Apple require their own logo files, which each publisher downloads under their terms.
 * Import each file here in place of its `null`, as docs/phone-builds.md describes. Until then the icon shows.
 */
export const BRANDS: Record<string, Pick<ButtonProps, 'icon' | 'artwork'>> = {
  google: { icon: 'logo-google', artwork: null },
  apple: { icon: 'logo-apple', artwork: null },
  line: { icon: 'chatbubble', artwork: null },
  linkedin: { icon: 'logo-linkedin', artwork: null },
};
