// Phones draw pins fastest from images. After changing their shape or colours, run:
// npx tsx scripts/render-map-pins.ts
import sharp from 'sharp';

import { MAP_TONES, pinSvg, SELECTED_PIN_SCALE } from '@/core/maps/pinShape';

const VARIANTS = {
  '': 1,
  '@3x': 3,
  '-selected': SELECTED_PIN_SCALE,
  '-selected@3x': 3 * SELECTED_PIN_SCALE,
};

for (const tone of MAP_TONES) {
  for (const [suffix, scale] of Object.entries(VARIANTS)) {
    await sharp(Buffer.from(pinSvg(tone, scale)))
      .png({ palette: true })
      .toFile(`assets/map/pin-${tone}${suffix}.png`);
  }
}
