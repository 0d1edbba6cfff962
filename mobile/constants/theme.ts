export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

const NAVY = '#091E60';
const WHITE = '#FFFFFF';

const light = {
  dark: false,
  page: '#F8FAFC',
  card: WHITE,
  /** Tags, icon discs and pressed rows. */
  subtle: '#F1F5F9',
  border: '#E5E7EB',
  /** The outline of something that can be typed in or chosen. */
  outline: '#858E9E',
  heading: NAVY,
  body: '#374151',
  secondary: '#636B78',
  action: '#0E8030',
  onAction: WHITE,
  link: '#1D4ED8',
  danger: '#B91C1C',
  onDanger: WHITE,
  heart: '#DC2626',
  /** Google and Apple allow their sign-in buttons in black on white, whatever the theme. */
  provider: WHITE,
  onProvider: '#000000',
  header: NAVY,
  /** Text and icons on the header and on the hero. */
  onBrand: WHITE,
  onBrandMuted: '#E8EFFE',
  brandGlass: 'rgba(255, 255, 255, 0.16)',
  avatar: '#0E8030',
  hero: [NAVY, '#1D55D0'] as readonly [string, string],
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: '0 2px 8px rgba(15, 23, 42, 0.06)',
  raisedShadow: '0 6px 20px rgba(15, 23, 42, 0.22)',
  tones: {
    neutral: { fill: '#F3F4F6', ink: '#4B5563' },
    info: { fill: '#E5EEFE', ink: '#1E40AF' },
    success: { fill: '#D1FAE5', ink: '#065F46' },
    warning: { fill: '#FEF3C7', ink: '#92400E' },
    danger: { fill: '#FEE2E2', ink: '#991B1B' },
  } satisfies Record<Tone, { fill: string; ink: string }>,
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  dark: true,
  page: '#121212',
  card: '#1F1F1F',
  subtle: '#2A2D33',
  border: '#374151',
  outline: '#727B8A',
  heading: '#F3F4F6',
  body: '#E5E7EB',
  secondary: '#9CA3AF',
  action: '#4CAF50',
  onAction: '#07140A',
  link: '#8AB4F8',
  danger: '#F98080',
  onDanger: '#1F0707',
  heart: '#F87171',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  raisedShadow: '0 6px 20px rgba(0, 0, 0, 0.6)',
  tones: {
    neutral: { fill: '#2F333A', ink: '#D1D5DB' },
    info: { fill: '#172B57', ink: '#BFD7FE' },
    success: { fill: '#0F3D2A', ink: '#A7F3D0' },
    warning: { fill: '#45300B', ink: '#FDE68A' },
    danger: { fill: '#4C1717', ink: '#FECACA' },
  },
};

export const PALETTES = { light, dark };

/** The palette's colours for text and icons. */
export type Ink = keyof Pick<
  Palette,
  | 'heading'
  | 'body'
  | 'secondary'
  | 'action'
  | 'onAction'
  | 'link'
  | 'danger'
  | 'heart'
  | 'onBrand'
  | 'onBrandMuted'
  | 'outline'
  | 'onDanger'
  | 'onProvider'
>;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 20, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;
/** A chat, a sheet and a toast are at most this wide. */
export const CONTENT_WIDTH = 640;
/** A page of cards is at most this wide. */
export const PAGE_WIDTH = 880;
/** From this width the tabs are a side rail, and a list can stand beside what it opens. */
export const WIDE = { from: 1000, rail: 96, list: 440 } as const;

/** The system's text size at most doubles running text. */
export const MOST_TEXT_SCALE = 2;

export const TYPE = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;
