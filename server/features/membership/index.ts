import type { Feature } from '@/server/feature';

export const membership: Feature = { routes: [] };
