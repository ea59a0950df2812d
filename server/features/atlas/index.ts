import type { Feature } from '@/server/feature';

export const atlas: Feature = { routes: [] };
