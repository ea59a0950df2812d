import type { Feature } from '@/server/feature';

export const tours: Feature = { routes: [] };
