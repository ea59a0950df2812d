import type { Feature } from '@/server/feature';

export const badges: Feature = { routes: [] };
