import type { MapArea, MapInsets } from '@/components/map/mapTypes';
import { palette } from '@/core/look/palette';
import { PIN_SIZE } from '@/core/maps/pinShape';
import { mapColors } from '@/core/maps/style';

/** Pins closer than `radius` points fold together, until the map is closer than `maxZoom`. */
export const CLUSTERING = { radius: 34, maxZoom: 14 };
export const CIRCLE_STRENGTH = 0.2;
export const ROUTE_WIDTH = 4;
export const STOP_RADIUS = 13;
export const TRAVELLER_RADIUS = 8;
export const CAMERA_MS = 600;

/** Room for its name between the selected pin and what covers the map. */
export const PIN_CLEARANCE = 48;

/** A pin's name hangs below it and reaches to each side. */
const NAME_MARGIN = { side: 56, below: 62 };
const MOST_OF_HEIGHT = 0.8;

/** An area with no tone is wine country, in leaf green. */
export function areaLook({ tone, strength = 0.2 }: MapArea) {
  return {
    fill: tone ? palette[tone] : mapColors.wineCountry,
    edge: palette[tone ?? 'brand'],
    strength,
  };
}

/** Keeps what is in focus clear of the edges and of what covers them, as far as `height` allows. */
export function focusPadding(height: number, { top = 0, bottom = 0 }: MapInsets = {}) {
  // A pin stands above its place.
  const [above, below] = [top + PIN_SIZE.height + 10, bottom + NAME_MARGIN.below];
  const squeeze = Math.min(1, (MOST_OF_HEIGHT * height) / (above + below));
  return {
    top: Math.round(above * squeeze),
    bottom: Math.round(below * squeeze),
    left: NAME_MARGIN.side,
    right: NAME_MARGIN.side,
  };
}
