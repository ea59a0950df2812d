import { Refusal } from '@/core/refusal';
import { HOUR_MS } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { isSameSecret, seal } from '@/server/secrets';

const LINK_LIFE_HOURS = 6;

/**
 * A path that serves a stored file to whoever holds it, for some hours. The expiry is rounded to
 * the hour so that repeated answers give the same link, which clients can cache.
 */
export function signedLink(ctx: Context, key: string): string {
  const expires = (Math.ceil(Date.parse(ctx.now()) / HOUR_MS) + LINK_LIFE_HOURS) * HOUR_MS;
  return `/files/${key}?expires=${expires}&signature=${seal(ctx, 'file', key, expires)}`;
}

/** Refuses with 403, never 401: a stale link must not sign anyone out. */
export function checkLink(
  ctx: Context,
  key: string,
  link: { expires: number; signature: string },
): void {
  if (!isSameSecret(link.signature, seal(ctx, 'file', key, link.expires))) {
    throw new Refusal(403, 'badLink', 'This link is not valid');
  }
  if (link.expires <= Date.parse(ctx.now()))
    throw new Refusal(403, 'linkExpired', 'This link has expired');
}
