import type { Feature } from '@/server/feature';

export const basemap: Feature = { routes: [] };
