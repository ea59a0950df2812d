import type { Position } from '@/core/geo/distance';
import { DEFAULT_TRIGGER_RADIUS_M, type TourMode } from '@/core/tours/rules';

export function triggerOf(clip: { triggerLat: number; triggerLng: number }): Position {
  return { lat: clip.triggerLat, lng: clip.triggerLng };
}

export function triggerRadiusOf(clip: { triggerRadiusM: number | null }, mode: TourMode): number {
  return clip.triggerRadiusM ?? DEFAULT_TRIGGER_RADIUS_M[mode];
}
