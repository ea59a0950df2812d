import type { Feature } from '@/server/feature';

export const friends: Feature = { routes: [] };
