import type { Fix } from '@/core/engine/types';

type Reading = {
  coords: { latitude: number; longitude: number; accuracy: number | null; speed: number | null };
  timestamp: number;
};

export function toFix({ coords, timestamp }: Reading): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    at: timestamp,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}
