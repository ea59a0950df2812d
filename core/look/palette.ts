const GREEN = '36, 78, 57';
const INK = '35, 32, 26';

/** Colours by role, shared by app, console and maps. Text colours pass WCAG AA on page and card. */
export const palette = {
  brand: '#244E39',
  brandWash: `rgba(${GREEN}, 0.1)`,
  onBrand: '#FFFFFF',
  onBrandSoft: '#CFDDD2',
  page: '#F5EEDD',
  card: '#ECE3CF',
  raised: '#FBF7EC',
  text: '#23201A',
  textSoft: '#5E594E',
  gold: '#D9A227',
  goldText: '#765306',
  goldWash: 'rgba(217, 162, 39, 0.18)',
  wine: '#7B1E3A',
  wineWash: 'rgba(123, 30, 58, 0.1)',
  good: '#23643A',
  caution: '#84470A',
  cautionWash: 'rgba(219, 133, 46, 0.16)',
  danger: '#9E2C29',
  dangerWash: 'rgba(199, 71, 66, 0.12)',
  outline: '#857E6E',
  hairline: `rgba(${INK}, 0.1)`,
  pressed: `rgba(${INK}, 0.07)`,
  shadow: `rgba(${INK}, 0.18)`,
  scrim: `rgba(${INK}, 0.42)`,
  clear: 'transparent',
} as const;

export type PaletteColor = keyof typeof palette;
