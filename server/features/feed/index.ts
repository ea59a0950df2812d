import type { Feature } from '@/server/feature';

export const feed: Feature = { routes: [] };
