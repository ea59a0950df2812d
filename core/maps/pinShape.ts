import { palette } from '@/core/look/palette';

export const MAP_TONES = ['wine', 'brand', 'gold', 'outline'] as const;
export const PIN_SIZE = { width: 30, height: 38 };
export const SELECTED_PIN_SCALE = 1.4;

export type MapTone = (typeof MAP_TONES)[number];

/** A drop that holds a wine glass. Its tip, at the bottom centre, is the place. */
export function pinSvg(tone: MapTone, scale: number): string {
  const { width, height } = PIN_SIZE;
  const glass = tone === 'gold' ? palette.text : palette.raised;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">
  <ellipse cx="15" cy="36" rx="5" ry="1.8" fill="${palette.shadow}"/>
  <path d="M15 36C11 29.5 2.5 23.5 2.5 14.5a12.5 12.5 0 0 1 25 0C27.5 23.5 19 29.5 15 36Z" fill="${palette[tone]}" stroke="${palette.raised}" stroke-width="1.8" stroke-linejoin="round"/>
  <path d="M11.3 8h7.4c.9 4.5.3 8-3.7 8.5-4-.5-4.6-4-3.7-8.5ZM15 16.5v4.5M12.2 21.4h5.6" fill="none" stroke="${glass}" stroke-width="1.3" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M11 12h8c-.2 2.6-1.4 4.2-4 4.5-2.6-.3-3.8-1.9-4-4.5Z" fill="${glass}"/>
</svg>`;
}
