import type { Feature } from '@/server/feature';

export const catalogue: Feature = { routes: [] };
