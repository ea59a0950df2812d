import { Platform, type TextStyle } from 'react-native';

import { palette } from '@/core/look/palette';

const isAndroid = Platform.OS === 'android';

export const colors = palette;
export type ColorName = keyof typeof colors;

export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  card: 14,
  gutter: 16,
  lg: 20,
  section: 22,
  xl: 32,
} as const;

export const radius = {
  sm: 8,
  md: 12,
  button: 14,
  card: 16,
  sheet: 18,
  hero: 26,
  pill: 999,
} as const;

export const size = {
  touch: isAndroid ? 48 : 44,
  control: 50,
  row: 52,
  header: 53,
  thumbnail: 64,
  tabBar: 62,
  /** The phone-width column in a browser. */
  column: 460,
} as const;

export const floatingShadow = `0 4px 18px ${colors.shadow}`;

// Android paints the same font file thinner.
const serif = isAndroid ? 'SerifBold' : 'SerifSemiBold';
const bodySize = isAndroid ? 16 : 17;

export const typeStyles = {
  figure: { fontFamily: serif, fontSize: 40, lineHeight: 46, fontVariant: ['tabular-nums'] },
  tabTitle: { fontFamily: serif, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: serif, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: serif, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: serif, fontSize: 20, lineHeight: 26 },
  name: { fontFamily: serif, fontSize: 17, lineHeight: 22 },
  quote: { fontFamily: 'SerifItalic', fontSize: 18, lineHeight: 26 },
  body: { fontSize: bodySize, lineHeight: 24 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: bodySize - 2, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  capitals: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 11, lineHeight: 13, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeStyles;

/** A text colour with the wash that it may sit on. */
export const tones = {
  brand: { ink: 'brand', wash: 'brandWash' },
  gold: { ink: 'goldText', wash: 'goldWash' },
  wine: { ink: 'wine', wash: 'wineWash' },
  good: { ink: 'good', wash: 'brandWash' },
  caution: { ink: 'caution', wash: 'cautionWash' },
  danger: { ink: 'danger', wash: 'dangerWash' },
  neutral: { ink: 'textSoft', wash: 'pressed' },
} as const satisfies Record<string, { ink: ColorName; wash: ColorName }>;

export type Tone = keyof typeof tones;
