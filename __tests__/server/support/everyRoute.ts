import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { InjectOptions } from 'fastify';

import { urlFor, type Endpoint, type RequestParts } from '@/core/api/endpoint';
import { RATE_LIMITS } from '@/server/http/rateLimits';

import { sampleOf, type Flavour } from './sampleInput';
import type { TestServer } from './testServer';

const CONTRACT_DIR = join(import.meta.dirname, '../../../core/api');

const contracts: Record<string, Partial<Endpoint> | undefined>[] = await Promise.all(
  readdirSync(CONTRACT_DIR).map((file) => import(join(CONTRACT_DIR, file))),
);

/** Every endpoint that the contract declares. */
export const ENDPOINTS = contracts
  .flatMap((exported) => Object.values(exported))
  .flatMap((value) => (value?.method ? [value] : Object.values(value ?? {})))
  .filter((value): value is Endpoint => Boolean(value?.method && value.path));

/** A walk makes thousands of calls, and a 429 would hide the answers that it is after. */
export function liftRateLimits(): void {
  for (const limit of Object.values(RATE_LIMITS)) limit.max = Number.MAX_SAFE_INTEGER;
}

export const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;

export function sampleRequest(
  endpoint: Endpoint,
  flavour: Flavour,
  known: Record<string, unknown> = {},
) {
  const [params, query, body] = [endpoint.params, endpoint.query, endpoint.body].map((schema) =>
    sampleOf(schema, flavour, known),
  );
  return { params, query, body } as RequestParts;
}

/** Sends whatever it is given, with none of a client's checks. */
export function send(
  server: TestServer,
  endpoint: Endpoint,
  token: string | undefined,
  parts: RequestParts,
  raw: InjectOptions = {},
) {
  // Half a surrogate pair cannot be written in an address.
  const params = JSON.parse(JSON.stringify(parts.params ?? {}).replaceAll('\\ud800', ''));
  return server.app.inject({
    method: endpoint.method,
    url: urlFor(endpoint, { ...parts, params }),
    payload: parts.body as object | undefined,
    ...raw,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...raw.headers },
  });
}
