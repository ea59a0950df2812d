import { expect, it } from 'vitest';

import { palette, type PaletteColor } from '@/core/look/palette';

const WCAG_AA = 4.5;

function channelsOf(name: PaletteColor): number[] {
  const color = palette[name];
  return color.startsWith('#')
    ? [...Buffer.from(color.slice(1), 'hex'), 1]
    : (color.match(/[\d.]+/g) ?? []).map(Number);
}

/** Of the colours laid one over another, bottom first. */
function luminance(...layers: PaletteColor[]): number {
  const mixed = layers
    .map(channelsOf)
    .reduce((under, [...over]) =>
      under.map((value, channel) => value + ((over[channel] ?? 0) - value) * (over[3] ?? 1)),
    );
  const linear = (value: number) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  return [0.2126, 0.7152, 0.0722].reduce(
    (sum, weight, channel) => sum + weight * linear((mixed[channel] ?? 0) / 255),
    0,
  );
}

function contrast(ink: PaletteColor, ...ground: PaletteColor[]): number {
  const [a, b] = [luminance(ink) + 0.05, luminance(...ground) + 0.05];
  return Math.max(a, b) / Math.min(a, b);
}

it.each([
  ['text', 'goldWash'],
  ['textSoft', 'pressed'],
  ['brand', 'brandWash'],
  ['good', 'brandWash'],
  ['goldText', 'goldWash'],
  ['wine', 'wineWash'],
  ['caution', 'cautionWash'],
  ['danger', 'dangerWash'],
] as const)('%s is readable on every surface, bare or under %s', (ink, wash) => {
  for (const surface of ['page', 'card', 'raised'] as const) {
    expect(contrast(ink, surface)).toBeGreaterThanOrEqual(WCAG_AA);
    expect(contrast(ink, surface, wash)).toBeGreaterThanOrEqual(WCAG_AA);
  }
});

it.each([
  ['onBrand', 'brand'],
  ['onBrandSoft', 'brand'],
  ['onBrand', 'wine'],
  ['text', 'gold'],
  ['gold', 'text'],
] as const)('%s is readable on %s', (ink, fill) => {
  expect(contrast(ink, fill)).toBeGreaterThanOrEqual(WCAG_AA);
});
