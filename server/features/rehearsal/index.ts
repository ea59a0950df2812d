import type { Feature } from '@/server/feature';

export const rehearsal: Feature = { routes: [] };
