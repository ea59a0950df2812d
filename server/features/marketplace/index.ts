import type { Feature } from '@/server/feature';

export const marketplace: Feature = { routes: [] };
