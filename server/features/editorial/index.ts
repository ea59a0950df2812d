import type { Feature } from '@/server/feature';

export const editorial: Feature = { routes: [] };
