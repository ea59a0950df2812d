import { colorsTuple, createTheme, type CSSVariablesResolver } from '@mantine/core';

import { palette } from '@/core/look/palette';

/** The colours that components may name, each with the wash of its `light` variant. */
const TONES = {
  brand: [palette.brand, palette.brandWash],
  gold: [palette.goldText, palette.goldWash],
  wine: [palette.wine, palette.wineWash],
  caution: [palette.caution, palette.cautionWash],
  danger: [palette.danger, palette.dangerWash],
  neutral: [palette.textSoft, palette.pressed],
} as const;

const tones = Object.entries(TONES);

export const theme = createTheme({
  colors: Object.fromEntries(tones.map(([name, [ink]]) => [name, colorsTuple(ink)])),
  primaryColor: 'brand',
  black: palette.text,
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  headings: { fontFamily: '"Source Serif 4", Georgia, serif', fontWeight: '600' },
  components: {
    Card: { defaultProps: { bg: palette.raised, withBorder: true, radius: 'lg' } },
    SegmentedControl: {
      defaultProps: { color: 'brand', bg: palette.pressed, withItemsBorders: false },
    },
    Badge: { defaultProps: { variant: 'light' } },
    Table: {
      defaultProps: {
        verticalSpacing: 'sm',
        borderColor: palette.hairline,
        highlightOnHoverColor: palette.pressed,
      },
    },
  },
});

export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  dark: {},
  light: {
    '--mantine-color-body': palette.page,
    '--mantine-color-dimmed': palette.textSoft,
    '--mantine-color-placeholder': palette.textSoft,
    '--mantine-color-disabled': palette.pressed,
    '--mantine-color-disabled-color': palette.outline,
    '--mantine-color-error': palette.danger,
    ...Object.fromEntries(
      tones.flatMap(([name, [ink, wash]]) => [
        [`--mantine-color-${name}-light`, wash],
        [`--mantine-color-${name}-light-hover`, wash],
        [`--mantine-color-${name}-light-color`, ink],
      ]),
    ),
  },
});
