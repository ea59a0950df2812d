import type { Feature } from '@/server/feature';

export const journal: Feature = { routes: [] };
