import type { FastifyReply } from 'fastify';
import { lookup } from 'mrmime';
import parseRange from 'range-parser';

import { found, Refusal } from '@/core/refusal';
import type { Context } from '@/server/context';

/** Streams a stored file, or the one range asked for: players seek with a request each time. */
export async function sendMedia(
  ctx: Context,
  key: string,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const size = found(await ctx.media.sizeOf(key), 'File');
  const ranges = parseRange(size, reply.request.headers.range ?? '');
  if (ranges === -1) {
    reply.header('content-range', `bytes */${size}`);
    throw new Refusal(416, 'badRange', 'The range lies outside the file');
  }
  const range = ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
  const content = await ctx.media.read(key, range);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .type(lookup(key) ?? 'application/octet-stream')
    .header('accept-ranges', 'bytes')
    .header('content-length', range ? range.end - range.start + 1 : size)
    .send(content);
}
