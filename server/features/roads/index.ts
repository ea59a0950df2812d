import type { Feature } from '@/server/feature';

export const roads: Feature = { routes: [] };
