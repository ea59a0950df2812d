import { createHmac, timingSafeEqual } from 'node:crypto';

import type { Context } from '@/server/context';

/** A keyed hash. The first part names the purpose, so that one hash cannot stand in for another. */
export function seal({ settings }: Context, ...parts: (string | number)[]): string {
  return createHmac('sha256', settings.secret).update(JSON.stringify(parts)).digest('base64url');
}

export function isSameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
