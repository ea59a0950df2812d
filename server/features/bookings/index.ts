import type { Feature } from '@/server/feature';

export const bookings: Feature = { routes: [] };
