import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { Refusal } from '@/core/refusal';
import { sqlStateOf } from '@/server/db/database';

const DATA_EXCEPTION_CLASS = '22';
const CODES_BY_STATUS: Record<number, string> = {
  404: 'notFound',
  413: 'tooLarge',
  429: 'tooManyRequests',
};

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  reply.type('application/json; charset=utf-8');
  if (!refusal) {
    request.log.error(
      { err: withoutValues(error), route: request.routeOptions.url },
      'request failed',
    );
    return reply
      .code(500)
      .send({ code: 'serverFault', message: 'Something went wrong on our side' });
  }
  const { status, code, message, details } = refusal;
  return reply
    .code(status)
    .send({ code, message, ...(Object.keys(details).length > 0 && { details }) });
}

/** A failed query quotes its parameters, which may be positions or private text. */
export function withoutValues(error: unknown): unknown {
  if (!(error instanceof DrizzleQueryError)) return error;
  return new Error(`Query failed (${sqlStateOf(error)} ${error.cause?.message}): ${error.query}`);
}

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation.slice(0, 5).map((problem) => {
      const field = problem.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
      return `${field}: ${problem.message}`;
    });
    return new Refusal(400, 'invalidInput', problems.join('; '));
  }
  if (sqlStateOf(error)?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new Refusal(
      400,
      'invalidInput',
      'A number, date or text is outside the range that can be stored',
    );
  }
  return statusCode < 500
    ? new Refusal(statusCode, CODES_BY_STATUS[statusCode] ?? 'invalidInput', message)
    : undefined;
}
