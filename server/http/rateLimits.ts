import rateLimit, { normalizeIP, type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { requestCode, verifyCode, type User } from '@/core/api/accounts';
import { MINUTE_MS } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { sharedCounts } from '@/server/http/sharedCounts';

export const RATE_LIMITS = {
  user: { max: 1200, windowMs: MINUTE_MS },
  // Maps fetch tiles with no token, and a mobile carrier puts many phones behind one address.
  address: { max: 6000, windowMs: MINUTE_MS },
  codeRequests: { max: 30, windowMs: 10 * MINUTE_MS },
  codeGuesses: { max: 60, windowMs: 10 * MINUTE_MS },
};

const LOOPBACK = /^(127\.|::1$|::ffff:127\.)/;
const MAX_ADDRESS_LENGTH = 45;

export function isUnlimited({ settings }: Context, { ip }: FastifyRequest): boolean {
  return settings.mode === 'demo' && LOOPBACK.test(ip);
}

export async function limitRates(app: FastifyInstance, ctx: Context): Promise<void> {
  const counts = sharedCounts(ctx);
  app.addHook('onClose', async () => counts.stop());

  class SharedStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, answer, windowMs) =>
      answer(null, counts.hit(key, windowMs));
    child = () => this;
  }

  await app.register(rateLimit, {
    store: SharedStore,
    keyGenerator: (request) => `${limitOn(request)} ${userOf(request)?.id ?? addressOf(request)}`,
    max: (request) => RATE_LIMITS[limitOn(request)].max,
    timeWindow: (request) => RATE_LIMITS[limitOn(request)].windowMs,
    allowList: (request) => isUnlimited(ctx, request),
  });
}

function limitOn(request: FastifyRequest): keyof typeof RATE_LIMITS {
  const { url } = request.routeOptions;
  if (url === requestCode.path) return 'codeRequests';
  if (url === verifyCode.path) return 'codeGuesses';
  return userOf(request) ? 'user' : 'address';
}

function userOf(request: FastifyRequest): User | undefined {
  return request.getDecorator('user');
}

/** A caller that has already hung up has no address. */
function addressOf({ ip = '' }: FastifyRequest): string {
  return normalizeIP(ip).slice(0, MAX_ADDRESS_LENGTH);
}
