import type { Feature } from '@/server/feature';

export const deletion: Feature = { routes: [] };
