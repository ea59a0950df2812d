import type { MapInsets } from '@/components/map/mapTypes';

/** Pins closer than `radius` points fold together, until the map is closer than `maxZoom`. */
export const CLUSTERING = { radius: 30, maxZoom: 13, minPoints: 3 };
export const AREA_STRENGTH = 0.06;
export const CIRCLE_STRENGTH = 0.2;
export const ROUTE_WIDTH = 4;
export const STOP_RADIUS = 13;
export const TRAVELLER_RADIUS = 8;
export const CAMERA_MS = 600;

const FOCUS_MARGIN = 36;

/** Keeps what is in focus clear of the edges and of whatever covers them. */
export function focusPadding({ top = 0, bottom = 0 }: MapInsets = {}) {
  return {
    // A pin stands above its place.
    top: top + FOCUS_MARGIN + 12,
    bottom: bottom + FOCUS_MARGIN,
    left: FOCUS_MARGIN,
    right: FOCUS_MARGIN,
  };
}
