// Phones draw pins fastest from images. Run `npx tsx scripts/render-map-pins.mts` after changing their shape or colours.
import sharp from 'sharp';

import { MAP_TONES, pinSvg, SELECTED_PIN_SCALE } from '@/core/maps/pinShape';

for (const tone of MAP_TONES) {
  for (const [variant, scale] of Object.entries({ '': 1, '-selected': SELECTED_PIN_SCALE })) {
    await sharp(Buffer.from(pinSvg(tone, 3 * scale)))
      .png({ palette: true })
      .toFile(`assets/map/pin-${tone}${variant}@3x.png`);
  }
}
