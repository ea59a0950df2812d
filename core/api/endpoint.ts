import type { z } from 'zod';

import type { StaffRole } from '@/core/accounts/roles';

/**
 * Who may call: anyone, whoever holds a signature that the handler verifies, any signed-in user,
 * or the listed staff roles.
 */
export type Access = 'public' | 'signature' | 'user' | readonly StaffRole[];

/** One HTTP call. Server routes, both clients and the OpenAPI document are all made from these. */
export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart, with one file of at most this size. */
  uploadMaxBytes?: number;
  /** `'file'` when the handler sends something other than JSON. */
  answer: z.ZodType | 'file';
};

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type Part<E, Name extends string> =
  E extends Record<Name, infer Schema extends z.ZodType>
    ? object extends z.input<Schema>
      ? Partial<Record<Name, z.input<Schema>>>
      : Record<Name, z.input<Schema>>
    : unknown;

/** What a client passes. */
export type Input<E extends Endpoint> = Part<E, 'params'> &
  Part<E, 'query'> &
  Part<E, 'body'> &
  (E extends { uploadMaxBytes: number } ? { form: FormData } : unknown) &
  object;

/** The input as an argument list: optional where the endpoint needs nothing. */
export type InputArgs<E extends Endpoint, Rest extends unknown[] = []> =
  object extends Input<E> ? [input?: Input<E>, ...Rest] : [input: Input<E>, ...Rest];

export type Answer<E extends Endpoint> = E['answer'] extends z.ZodType
  ? z.output<E['answer']>
  : string;

export type RequestParts = {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  form?: FormData;
};

export function urlFor({ path }: Endpoint, { params = {}, query = {} }: RequestParts = {}): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]): [string, string][] =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  ).toString();
  return search ? `${filled}?${search}` : filled;
}
