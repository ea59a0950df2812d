import type { Feature } from '@/server/feature';

export const podcasts: Feature = { routes: [] };
