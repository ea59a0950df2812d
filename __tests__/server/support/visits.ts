import { randomUUID } from 'node:crypto';

import { createCheckIn, type NewCheckIn } from '@/core/api/checkIns';
import type { WineryRow } from '@/server/db/schema/catalogue';

import type { TestUser } from './testServer';

/** A check-in body from the winery's own position. */
export function visitTo(
  winery: WineryRow,
  at: string,
  fields: Partial<NewCheckIn> = {},
): NewCheckIn {
  const { id: wineryId, lat, lng } = winery;
  return { id: randomUUID(), wineryId, at, lat, lng, accuracyM: 10, ...fields };
}

export function checkIn(user: TestUser, ...visit: Parameters<typeof visitTo>) {
  return user.call(createCheckIn, { body: visitTo(...visit) });
}
