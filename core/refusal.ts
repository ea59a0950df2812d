/** A rule said no. The server answers it as a 4xx, and clients throw it again on their side. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** Missing and forbidden records look the same, so that ids reveal nothing. */
export function found<T>(record: T | null | undefined, what: string): T {
  if (record === null || record === undefined) {
    throw new Refusal(404, 'notFound', `${what} not found`);
  }
  return record;
}

export function isRefusal(error: unknown, code?: string): error is Refusal {
  return error instanceof Refusal && (code === undefined || error.code === code);
}

/** Signed out, timed out or too fast: no rule has spoken, so the call is worth making again. */
const PASSING_STATUSES = [401, 408, 429];

export function isLastingRefusal(error: unknown): error is Refusal {
  return isRefusal(error) && !PASSING_STATUSES.includes(error.status);
}
