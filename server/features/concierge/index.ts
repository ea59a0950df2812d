import type { Feature } from '@/server/feature';

export const concierge: Feature = { routes: [] };
