import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '@/server/context';

const REQUESTS_PER_MINUTE = 1200;
const LOOPBACK = /^(127\.|::1$|::ffff:127\.)/;

export function isUnlimited({ settings }: Context, { ip }: FastifyRequest): boolean {
  return settings.mode === 'demo' && LOOPBACK.test(ip);
}

export async function limitRates(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    allowList: (request) => isUnlimited(ctx, request),
  });
}
