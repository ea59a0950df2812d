import type { Feature } from '@/server/feature';

export const checkIns: Feature = { routes: [] };
