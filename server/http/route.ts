import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import type { User } from '@/core/api/accounts';
import type { Answer, Endpoint } from '@/core/api/endpoint';
import type { Context } from '@/server/context';

type Parsed<E, Name extends string> =
  E extends Record<Name, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type Upload = { fileName: string; bytes: Buffer };

/** A request that has passed its endpoint's access rule and schemas. */
export type Call<E extends Endpoint> = {
  params: Parsed<E, 'params'>;
  query: Parsed<E, 'query'>;
  body: Parsed<E, 'body'>;
  upload: E extends { uploadMaxBytes: number } ? Upload : undefined;
  user: E['access'] extends 'public' | 'signature' ? undefined : User;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Result<E extends Endpoint> = E['answer'] extends 'file' ? unknown : Answer<E>;

export type Route = {
  endpoint: Endpoint;
  handle(ctx: Context, call: Record<keyof Call<Endpoint>, unknown>): unknown;
};

/** Fields that the endpoint's answer does not name are stripped, so rows can be returned whole. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (ctx: Context, call: Call<E>) => Promise<Result<E>> | Result<E>,
): Route {
  return { endpoint, handle };
}
