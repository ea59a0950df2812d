import type { Feature } from '@/server/feature';

export const leaderboards: Feature = { routes: [] };
