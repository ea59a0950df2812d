import type { ImageRequireSource } from 'react-native';

import type { MapTone } from '@/core/maps/pinShape';

const IMAGES: Record<MapTone, [plain: ImageRequireSource, selected: ImageRequireSource]> = {
  wine: [require('@/assets/map/pin-wine.png'), require('@/assets/map/pin-wine-selected.png')],
  brand: [require('@/assets/map/pin-brand.png'), require('@/assets/map/pin-brand-selected.png')],
  gold: [require('@/assets/map/pin-gold.png'), require('@/assets/map/pin-gold-selected.png')],
  outline: [
    require('@/assets/map/pin-outline.png'),
    require('@/assets/map/pin-outline-selected.png'),
  ],
};

export function pinImage(tone: MapTone = 'wine', isSelected = false): ImageRequireSource {
  return IMAGES[tone][isSelected ? 1 : 0];
}
